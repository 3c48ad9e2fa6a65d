import type { View } from 'react-native'
import { useServices } from '../use-services'
import { useSnackbar } from '../use-snackbar'
import { useTranslation } from 'react-i18next'
import { type RefObject, useRef } from 'react'
import { useMutation, useQueryClient } from '@tanstack/react-query'

const MUTATION_KEY = ['shareView']

interface ViewSharing {
    /** Attach to the view that becomes the image. */
    viewRef: RefObject<View | null>
    /** Ignored while a share is in progress, so that a double tap opens one sheet. */
    shareView: (fileName: string) => void
    isSharing: boolean
}

export function useShareView(): ViewSharing {
    const { t } = useTranslation()
    const { shareService } = useServices()
    const queryClient = useQueryClient()
    const showSnackbar = useSnackbar()
    const viewRef = useRef<View>(null)
    const mutation = useMutation({
        mutationKey: MUTATION_KEY,
        mutationFn: (fileName: string) =>
            shareService.shareView(viewRef, fileName),
        onError: () => showSnackbar({ text: t('progress.share.failed') }),
    })

    function shareView(fileName: string): void {
        if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) {
            mutation.mutate(fileName)
        }
    }

    return { viewRef, shareView, isSharing: mutation.isPending }
}
