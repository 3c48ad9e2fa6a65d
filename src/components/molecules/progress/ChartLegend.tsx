import { AppIcon } from '../../atoms/AppIcon'
import { AppPressable } from '../../atoms/AppPressable'
import { AppText } from '../../atoms/AppText'
import type { ColorName } from '../../../theme/colors'
import type { ReactElement } from 'react'
import { useAppTheme } from '../../../hooks/use-app-theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../../theme/metrics'

export interface LegendEntry {
    label: string
    value: number
    color: ColorName
}

interface ChartLegendProps {
    entries: LegendEntry[]
    dateText: string
    onDatePress: () => void
}

/** Names the lines of a chart and shows their values on the selected day. */
export function ChartLegend({
    entries,
    dateText,
    onDatePress,
}: ChartLegendProps): ReactElement {
    const { t } = useTranslation()
    const { colors } = useAppTheme()

    return (
        <View style={styles.row}>
            <View aria-hidden style={styles.entries}>
                {entries.map(({ label, value, color }) => (
                    <View key={label} style={[styles.row, styles.entry]}>
                        <View
                            style={[
                                styles.marker,
                                { backgroundColor: colors[color] },
                            ]}
                        />
                        <AppText preset="caption" color="onSurfaceVariant">
                            {label}
                        </AppText>
                        <AppText preset="captionStrong">{value}</AppText>
                    </View>
                ))}
            </View>
            <AppPressable
                accessibilityLabel={`${t('progress.chart.openDay')}: ${dateText}`}
                onPress={onDatePress}
                style={[styles.row, styles.dateButton]}>
                <AppText preset="captionStrong" color="primary">
                    {dateText}
                </AppText>
                <AppIcon name="chevron-right" size={18} />
            </AppPressable>
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    entries: {
        flex: 1,
        minWidth: '50%',
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: spacing.md,
    },
    entry: { maxWidth: '100%', columnGap: spacing.xs },
    marker: { width: 8, height: 8, borderRadius: radius.pill },
    dateButton: { alignContent: 'center', marginRight: -spacing.xs },
})
