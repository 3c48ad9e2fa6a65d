import { ConfirmDialog } from '../../molecules/ConfirmDialog'
import { IconAction } from '../../atoms/IconAction'
import { useDeleteSession } from '../../../hooks/train/use-delete-session'
import { useTranslation } from 'react-i18next'
import { type ReactElement, useState } from 'react'

interface DeleteSessionButtonProps {
    sessionId: string
    attemptCount: number
    onDeleted: () => void
}

export function DeleteSessionButton({
    sessionId,
    attemptCount,
    onDeleted,
}: DeleteSessionButtonProps): ReactElement {
    const { t } = useTranslation()
    const deleteSession = useDeleteSession()
    const [isDialogOpen, setIsDialogOpen] = useState(false)

    return (
        <>
            <IconAction
                icon="trash-can-outline"

                accessibilityLabel={t('train.summary.deleteSession.action')}
                onPress={() => setIsDialogOpen(true)}
            />
            {isDialogOpen && (
                <ConfirmDialog
                    title={t('train.summary.deleteSession.title')}
                    message={t('train.summary.deleteSession.message', {
                        count: attemptCount,
                    })}
                    confirmLabel={t('common.delete')}
                    onConfirm={() => deleteSession.mutate(sessionId, onDeleted)}
                    onCancel={() => setIsDialogOpen(false)}
                />
            )}
        </>
    )
}
