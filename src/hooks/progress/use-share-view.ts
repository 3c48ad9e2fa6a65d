import type { View } from 'react-native'
import { useExclusiveMutation } from '../use-exclusive-mutation'
import { useServices } from '../use-services'
import { useSnackbar } from '../use-snackbar'
import { useTranslation } from 'react-i18next'
import { type RefObject, useRef } from 'react'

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
    const showSnackbar = useSnackbar()
    const viewRef = useRef<View>(null)
    const mutation = useExclusiveMutation({
        mutationFn: (fileName: string) =>
            shareService.shareView(viewRef, fileName),
        onError: () => showSnackbar({ text: t('progress.share.failed') }),
    })

    return {
        viewRef,
        shareView: mutation.mutate,
        isSharing: mutation.isPending,
    }
}
