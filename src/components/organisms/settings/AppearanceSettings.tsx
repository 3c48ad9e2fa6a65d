import { ChoiceRow } from '../../molecules/settings/ChoiceRow'
import type { ReactElement } from 'react'
import { RowSection } from '../../molecules/settings/RowSection'
import { settingsSchema } from '../../../models/settings'
import { useSettings } from '../../../hooks/use-settings'
import { useTranslation } from 'react-i18next'
import { useUpdateSettings } from '../../../hooks/use-update-settings'

export function AppearanceSettings(): ReactElement {
    const { t } = useTranslation()
    const settings = useSettings()
    const { mutate: updateSettings } = useUpdateSettings()

    return (
        <RowSection title={t('settings.app.section')}>
            <ChoiceRow
                icon="translate"
                label={t('settings.app.language')}
                options={settingsSchema.shape.language.options}
                value={settings.language}
                getOptionLabel={language =>
                    t(`settings.app.languages.${language}`)
                }
                onChange={language => updateSettings({ language })}
            />
            <ChoiceRow
                icon="theme-light-dark"
                label={t('settings.app.theme')}
                options={settingsSchema.shape.theme.options}
                value={settings.theme}
                getOptionLabel={theme => t(`settings.app.themes.${theme}`)}
                onChange={theme => updateSettings({ theme })}
            />
        </RowSection>
    )
}
