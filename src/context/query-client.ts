import { QueryClient } from '@tanstack/react-query'

export function createQueryClient(): QueryClient {
    return new QueryClient({
        // The database is local and only the app changes it, so data is fresh until a write invalidates it.
        defaultOptions: {
            queries: {
                networkMode: 'always',
                gcTime: Infinity,
                staleTime: Infinity,
                retry: false,
            },
            // A finished mutation releases its variables, which can be a whole imported history.
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    })
}
