import { useId } from 'react'
import {
    type UseMutationOptions,
    type UseMutationResult,
    useMutation,
    useQueryClient,
} from '@tanstack/react-query'

/** A mutation whose `mutate` is ignored while it runs, so that a double tap has one effect. */
export function useExclusiveMutation<Result, Input = void>(
    options: UseMutationOptions<Result, Error, Input>,
): UseMutationResult<Result, Error, Input> {
    const queryClient = useQueryClient()
    const mutationKey = [useId()]
    const mutation = useMutation({ ...options, mutationKey })
    return {
        ...mutation,
        mutate(...parameters) {
            // `mutation.isPending` changes only with the next render, which a second tap can precede.
            if (queryClient.isMutating({ mutationKey }) === 0) {
                mutation.mutate(...parameters)
            }
        },
    }
}
