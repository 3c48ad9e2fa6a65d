import { AboutSettings } from '../../components/organisms/settings/AboutSettings'
import { AppearanceSettings } from '../../components/organisms/settings/AppearanceSettings'
import { CountingSettings } from '../../components/organisms/settings/CountingSettings'
import { DataSettings } from '../../components/organisms/settings/DataSettings'
import { PrivacyNote } from '../../components/molecules/settings/PrivacyNote'
import type { ReactElement } from 'react'
import { ReminderSettings } from '../../components/organisms/settings/ReminderSettings'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'
import type { TabScreenProps } from '../../types/navigation'
import { useTranslation } from 'react-i18next'

export function SettingsScreen({
    navigation,
}: TabScreenProps<'Settings'>): ReactElement {
    const { t } = useTranslation()
    return (
        <ScreenLayout title={t('common.tabs.Settings')}>
            <ReminderSettings />
            <CountingSettings />
            <AppearanceSettings />
            <DataSettings onImport={() => navigation.navigate('Import')} />
            <AboutSettings />
            <PrivacyNote
                icon="microphone-outline"
                text={t('settings.about.audioPrivacy')}
            />
            <PrivacyNote
                icon="shield-check-outline"
                text={t('settings.about.historyPrivacy')}
            />
        </ScreenLayout>
    )
}
