import { AppButton } from '../../atoms/AppButton'
import { AppDialog } from '../../molecules/AppDialog'
import { useAppTheme } from '../../../hooks/use-app-theme'
import { useLanguage } from '../../../hooks/use-language'
import { useServices } from '../../../hooks/use-services'
import { useTranslation } from 'react-i18next'
import { type ReactElement, useState } from 'react'

interface ReminderTimeDialogProps {
    /** HH:mm */
    initialTime: string
    onSave: (time: string) => void
    onCancel: () => void
}

export function ReminderTimeDialog({
    initialTime,
    onSave,
    onCancel,
}: ReminderTimeDialogProps): ReactElement {
    const { t } = useTranslation()
    const { TimePicker } = useServices()
    const language = useLanguage()
    const theme = useAppTheme()
    const [time, setTime] = useState(initialTime)

    return (
        <AppDialog
            title={t('settings.reminder.timeTitle')}
            onDismiss={onCancel}
            actions={
                <>
                    <AppButton
                        variant="text"
                        label={t('common.cancel')}
                        onPress={onCancel}
                    />
                    <AppButton
                        variant="text"
                        label={t('common.save')}
                        onPress={() => onSave(time)}
                    />
                </>
            }>
            <TimePicker
                time={time}
                language={language}
                isDark={theme.dark}
                accessibilityLabel={t('settings.reminder.timeTitle')}
                onChange={setTime}
            />
        </AppDialog>
    )
}
