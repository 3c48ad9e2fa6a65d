import type { OutputFile } from '../../types/app-services'
import { useServices } from '../use-services'
import { useSnackbar } from '../use-snackbar'
import { useTranslation } from 'react-i18next'
import { useMutation, useQueryClient } from '@tanstack/react-query'

type Destination = 'share' | 'save'

interface SendExportFile {
    /** Ignored while a system sheet is open. */
    sendFile: (file: OutputFile, destination: Destination) => void
    pendingDestination: Destination | null
    isError: boolean
}

const mutationKey = ['sendExportFile']

/** Opens the system's share or save sheet. `onSent` is not called for a cancelled save. */
export function useSendExportFile(onSent: () => void): SendExportFile {
    const { t } = useTranslation()
    const { shareService } = useServices()
    const queryClient = useQueryClient()
    const showSnackbar = useSnackbar()
    const mutation = useMutation({
        mutationKey,
        async mutationFn({
            file,
            destination,
        }: {
            file: OutputFile
            destination: Destination
        }) {
            if (destination === 'share') {
                await shareService.shareFile(file)
                onSent()
            } else if ((await shareService.saveFile(file)) === 'saved') {
                showSnackbar({ text: t('transfer.export.saved') })
                onSent()
            }
        },
    })

    return {
        sendFile(file, destination) {
            if (queryClient.isMutating({ mutationKey }) === 0) {
                mutation.mutate({ file, destination })
            }
        },
        pendingDestination: mutation.isPending
            ? mutation.variables.destination
            : null,
        isError: mutation.isError,
    }
}
