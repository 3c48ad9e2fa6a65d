import { Keyboard } from 'react-native'
import type { SnackbarMessage } from '../context/snackbar-context'
import { useSnackbar } from './use-snackbar'
import { useTranslation } from 'react-i18next'
import { useCallback, useEffect, useRef } from 'react'

interface RetrySnackbar {
    offerRetry: (onRetry: () => void) => void
    /** Leaves any other message on the screen. */
    cancelRetry: () => void
}

/** Reports a failed write. Unmounting cancels the retry, so that it cannot run from another screen. */
export function useRetrySnackbar(): RetrySnackbar {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const messageRef = useRef<SnackbarMessage | null>(null)

    const cancelRetry = useCallback(() => {
        const ownMessage = messageRef.current
        showSnackbar(message => (message === ownMessage ? null : message))
    }, [showSnackbar])

    useEffect(() => cancelRetry, [cancelRetry])

    function offerRetry(onRetry: () => void): void {
        // The keyboard would cover the snackbar.
        Keyboard.dismiss()
        messageRef.current = {
            text: t('common.writeFailed'),
            action: { label: t('common.retry'), onPress: onRetry },
        }
        showSnackbar(messageRef.current)
    }

    return { offerRetry, cancelRetry }
}
