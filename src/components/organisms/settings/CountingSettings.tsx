import { AppIcon } from '../../atoms/AppIcon'
import { CalibrationRow } from './CalibrationRow'
import { ChipGroup } from '../../molecules/ChipGroup'
import { LinkButton } from '../../atoms/LinkButton'
import { LoadingView } from '../../molecules/LoadingView'
import type { ReactElement } from 'react'
import { RowContent } from '../../molecules/settings/RowContent'
import { RowSection } from '../../molecules/settings/RowSection'
import { SwitchRow } from '../../molecules/settings/SwitchRow'
import { settingsSchema } from '../../../models/settings'
import { spacing } from '../../../theme/metrics'
import { useProps } from '../../../hooks/use-props'
import { useSettings } from '../../../hooks/use-settings'
import { useTranslation } from 'react-i18next'
import { useUpdateSettings } from '../../../hooks/use-update-settings'
import { StyleSheet, View } from 'react-native'

export function CountingSettings(): ReactElement {
    const { t } = useTranslation()
    const settings = useSettings()
    const propsQuery = useProps()
    const { mutate: updateSettings } = useUpdateSettings()

    return (
        <RowSection title={t('settings.counting.section')}>
            {propsQuery.isPending && <LoadingView />}
            {propsQuery.isError && (
                <RowContent
                    icon={<AppIcon name="alert-circle-outline" color="error" />}
                    label={t('settings.counting.loadFailed')}>
                    <LinkButton
                        label={t('common.retry')}
                        onPress={propsQuery.refetch}
                    />
                </RowContent>
            )}
            {propsQuery.isSuccess &&
                propsQuery.data.map(prop => (
                    <CalibrationRow key={prop.id} prop={prop} />
                ))}
            <View>
                <RowContent
                    icon={<AppIcon name="tune-variant" />}
                    label={t('settings.counting.sensitivity')}
                    hint={t('settings.counting.sensitivityHint')}
                />
                <ChipGroup
                    accessibilityLabel={t('settings.counting.sensitivity')}
                    options={settingsSchema.shape.sensitivity.options.map(
                        value => ({
                            value,
                            label: t(
                                `settings.counting.sensitivities.${value}`,
                            ),
                        }),
                    )}
                    value={settings.sensitivity}
                    onChange={sensitivity => updateSettings({ sensitivity })}
                    style={styles.sensitivityChips}
                />
            </View>
            <SwitchRow
                icon="vibrate"
                label={t('settings.counting.haptics')}
                hint={t('settings.counting.hapticsHint')}
                isOn={settings.hapticsOn}
                onChange={hapticsOn => updateSettings({ hapticsOn })}
            />
        </RowSection>
    )
}

const styles = StyleSheet.create({
    sensitivityChips: {
        justifyContent: 'flex-end',
        marginTop: -spacing.sm,
        marginBottom: spacing.sm,
    },
})
