import type { Attempt } from '../../../models/attempt'
import { AttemptFormDialog } from './AttemptFormDialog'
import { ConfirmDialog } from '../../molecules/ConfirmDialog'
import { useCorrectAttempt } from '../../../hooks/train/use-correct-attempt'
import { useDeleteAttempt } from '../../../hooks/train/use-delete-attempt'
import { useTranslation } from 'react-i18next'
import { type ReactElement, useState } from 'react'

interface EditAttemptDialogProps {
    attempt: Attempt
    isOnlyAttempt: boolean
    onClose: () => void
    onSessionDeleted: () => void
}

export function EditAttemptDialog({
    attempt,
    isOnlyAttempt,
    onClose,
    onSessionDeleted,
}: EditAttemptDialogProps): ReactElement {
    const { t } = useTranslation()
    const correctAttempt = useCorrectAttempt()
    const deleteAttempt = useDeleteAttempt()
    const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)

    return isConfirmingDeletion ? (
        <ConfirmDialog
            title={t('train.summary.deleteAttempt.title')}
            message={t(
                isOnlyAttempt
                    ? 'train.summary.deleteAttempt.lastMessage'
                    : 'train.summary.deleteAttempt.message',
            )}
            confirmLabel={t('common.delete')}
            onConfirm={() =>
                deleteAttempt.mutate(
                    attempt,
                    isOnlyAttempt ? onSessionDeleted : onClose,
                )
            }
            onCancel={onClose}
        />
    ) : (
        <AttemptFormDialog
            title={t('train.attemptForm.editTitle')}
            initialResult={attempt}
            onSave={result =>
                correctAttempt.mutate(
                    { attemptId: attempt.id, result },
                    onClose,
                )
            }
            onCancel={onClose}
            onDelete={() => setIsConfirmingDeletion(true)}
        />
    )
}
