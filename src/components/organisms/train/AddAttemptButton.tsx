import { AttemptFormDialog } from './AttemptFormDialog'
import { LinkButton } from '../../atoms/LinkButton'
import type { Session } from '../../../models/session'
import { useAddAttempt } from '../../../hooks/train/use-add-attempt'
import { useTranslation } from 'react-i18next'
import { type ReactElement, useState } from 'react'

interface AddAttemptButtonProps {
    session: Session
}

export function AddAttemptButton({
    session,
}: AddAttemptButtonProps): ReactElement {
    const { t } = useTranslation()
    const addAttempt = useAddAttempt()
    const [isDialogOpen, setIsDialogOpen] = useState(false)
    const closeDialog = (): void => setIsDialogOpen(false)

    return (
        <>
            <LinkButton
                icon="plus"
                label={t('train.attemptForm.addTitle')}
                onPress={() => setIsDialogOpen(true)}
            />
            {isDialogOpen && (
                <AttemptFormDialog
                    title={t('train.attemptForm.addTitle')}
                    onSave={result =>
                        addAttempt.mutate({ session, result }, closeDialog)
                    }
                    onCancel={closeDialog}
                />
            )}
        </>
    )
}
