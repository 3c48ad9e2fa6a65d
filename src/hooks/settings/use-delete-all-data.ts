import { deleteAllData } from '../../services/data/stored-history'
import { useSnackbar } from '../use-snackbar'
import { useStoredMutation } from '../use-stored-mutation'
import { useTranslation } from 'react-i18next'

/** A failure offers no retry, so that every deletion follows its own confirmation. */
export function useDeleteAllData(): () => void {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const { mutate } = useStoredMutation(services =>
        deleteAllData(services).then(
            () => t('settings.data.deleted'),
            () => t('settings.data.deleteFailed'),
        ),
    )
    return () => mutate(undefined, text => showSnackbar({ text }))
}
