import type { AppServices } from './types/app-services'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { QueryClientProvider } from '@tanstack/react-query'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ServicesContext } from './context/services-context'
import { StartupGate } from './navigation/StartupGate'
import { createQueryClient } from './context/query-client'
import { type ReactElement, useState } from 'react'

interface AppProps {
    services: AppServices
}

export function App({ services }: AppProps): ReactElement {
    const [queryClient] = useState(createQueryClient)

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <ServicesContext value={services}>
                    <QueryClientProvider client={queryClient}>
                        <StartupGate />
                    </QueryClientProvider>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    )
}
