import { AppPressable } from '../atoms/AppPressable'
import { AppText } from '../atoms/AppText'
import type { ReactElement } from 'react'
import { ValueBar } from '../atoms/ValueBar'
import { spacing } from '../../theme/metrics'
import { useTranslation } from 'react-i18next'
import { AppIcon, type IconName } from '../atoms/AppIcon'
import { StyleSheet, View } from 'react-native'

interface AttemptRowProps {
    /** The 1-based position in its session. */
    ordinal?: number
    catches: number
    /** The count that fills the bar. A row that reaches it is highlighted. */
    bestCatches: number
    /** A duration or a date. */
    detail: string
    icon?: IconName
    onPress?: () => void
}

const DIGIT_WIDTH = 12

export function AttemptRow({
    ordinal,
    catches,
    bestCatches,
    detail,
    icon,
    onPress,
}: AttemptRowProps): ReactElement {
    const { t } = useTranslation()
    const isBest = catches >= bestCatches
    const description = `${t('common.catchCount', { count: catches })}, ${detail}`
    const label = ordinal
        ? `${t('common.attemptOrdinal', { ordinal })}: ${description}`
        : description
    const content = (
        <>
            {ordinal !== undefined && (
                <AppText
                    preset="caption"
                    color="onSurfaceVariant"
                    style={styles.ordinal}>
                    {ordinal}
                </AppText>
            )}
            <AppText
                preset="smallFigure"
                color={isBest ? 'primary' : 'onSurface'}
                align="right"
                style={{ minWidth: DIGIT_WIDTH * String(bestCatches).length }}>
                {catches}
            </AppText>
            <View style={styles.bar}>
                <ValueBar
                    value={catches}
                    maxValue={bestCatches}
                    color={isBest ? 'primary' : 'secondary'}
                />
            </View>
            <AppText
                preset="caption"
                color="onSurfaceVariant"
                align="right"
                style={ordinal ? styles.duration : styles.date}>
                {detail}
            </AppText>
            {icon && <AppIcon name={icon} color="onSurfaceVariant" size={18} />}
        </>
    )

    return onPress ? (
        <AppPressable
            accessibilityLabel={label}
            onPress={onPress}
            style={styles.row}>
            {content}
        </AppPressable>
    ) : (
        <View accessible accessibilityLabel={label} style={styles.row}>
            {content}
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
    },
    ordinal: { minWidth: 18 },
    bar: { flex: 1 },
    duration: { minWidth: 34, fontVariant: ['tabular-nums'] },
    date: { minWidth: 76 },
})
