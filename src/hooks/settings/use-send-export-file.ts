import type { OutputFile } from '../../types/app-services'
import { useExclusiveMutation } from '../use-exclusive-mutation'
import { useServices } from '../use-services'
import { useSnackbar } from '../use-snackbar'
import { useTranslation } from 'react-i18next'

type Destination = 'share' | 'save'

interface SendRequest {
    file: OutputFile
    destination: Destination
}

interface SendExportFile {
    /** Ignored while a system sheet is open. */
    sendFile: (file: OutputFile, destination: Destination) => void
    pendingDestination: Destination | null
    isError: boolean
}

/** Opens the system's share or save sheet. `onSent` is not called for a cancelled save. */
export function useSendExportFile(onSent: () => void): SendExportFile {
    const { t } = useTranslation()
    const { shareService } = useServices()
    const showSnackbar = useSnackbar()
    const mutation = useExclusiveMutation({
        async mutationFn({ file, destination }: SendRequest) {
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
        sendFile: (file, destination) => mutation.mutate({ file, destination }),
        pendingDestination: mutation.isPending
            ? mutation.variables.destination
            : null,
        isError: mutation.isError,
    }
}
