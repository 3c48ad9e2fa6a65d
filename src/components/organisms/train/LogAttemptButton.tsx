import { AttemptFormDialog } from './AttemptFormDialog'
import type { AttemptResult } from '../../../models/attempt'
import { DayStepper } from '../../molecules/train/DayStepper'
import { LinkButton } from '../../atoms/LinkButton'
import type { PropId } from '../../../models/prop'
import { useLogAttempt } from '../../../hooks/train/use-log-attempt'
import { useToday } from '../../../hooks/use-today'
import { useTranslation } from 'react-i18next'
import { type ReactElement, useState } from 'react'

interface LogAttemptButtonProps {
    trickId: string
    propId: PropId
    onLogged: (sessionId: string) => void
}

/** Opens the dialog that logs an attempt without the microphone. */
export function LogAttemptButton({
    trickId,
    propId,
    onLogged,
}: LogAttemptButtonProps): ReactElement {
    const { t } = useTranslation()
    const today = useToday()
    const logAttempt = useLogAttempt()
    // Null while the dialog is closed.
    const [dialogDate, setDialogDate] = useState<string | null>(null)

    function saveAttempt(localDate: string, result: AttemptResult): void {
        logAttempt.mutate({ trickId, propId, localDate, result }, sessionId => {
            setDialogDate(null)
            onLogged(sessionId)
        })
    }

    return (
        <>
            <LinkButton
                label={t('train.logAttempt')}
                onPress={() => setDialogDate(today)}
            />
            {dialogDate !== null && (
                <AttemptFormDialog
                    title={t('train.attemptForm.logTitle')}
                    onSave={result => saveAttempt(dialogDate, result)}
                    onCancel={() => setDialogDate(null)}>
                    <DayStepper
                        localDate={dialogDate}
                        onChange={setDialogDate}
                    />
                </AttemptFormDialog>
            )}
        </>
    )
}
