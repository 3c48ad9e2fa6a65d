import { ActionRow } from '../../molecules/settings/ActionRow'
import { ReminderTimeDialog } from './ReminderTimeDialog'
import { RowSection } from '../../molecules/settings/RowSection'
import { SwitchRow } from '../../molecules/settings/SwitchRow'
import { useEnableReminder } from '../../../hooks/use-enable-reminder'
import { useSettings } from '../../../hooks/use-settings'
import { useTranslation } from 'react-i18next'
import { useUpdateSettings } from '../../../hooks/use-update-settings'
import { type ReactElement, useState } from 'react'

export function ReminderSettings(): ReactElement {
    const { t } = useTranslation()
    const { reminderOn, reminderTime } = useSettings()
    const { mutate: updateSettings } = useUpdateSettings()
    const { enableReminder, isPending: isEnabling } = useEnableReminder()
    const [isTimeDialogOpen, setIsTimeDialogOpen] = useState(false)

    function saveTime(time: string): void {
        setIsTimeDialogOpen(false)
        updateSettings({ reminderTime: time })
    }

    return (
        <>
            <RowSection title={t('settings.reminder.section')}>
                <SwitchRow
                    icon="bell-outline"
                    label={t('settings.reminder.toggle')}
                    hint={t('settings.reminder.hint')}
                    isOn={reminderOn || isEnabling}
                    onChange={isOn =>
                        isOn
                            ? enableReminder()
                            : updateSettings({ reminderOn: false })
                    }
                />
                <ActionRow
                    icon="clock-outline"
                    label={t('settings.reminder.time')}
                    value={reminderTime}
                    onPress={() => setIsTimeDialogOpen(true)}
                />
            </RowSection>
            {isTimeDialogOpen && (
                <ReminderTimeDialog
                    initialTime={reminderTime}
                    onSave={saveTime}
                    onCancel={() => setIsTimeDialogOpen(false)}
                />
            )}
        </>
    )
}
