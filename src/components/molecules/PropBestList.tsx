import { AppIcon } from '../atoms/AppIcon'
import { AppPressable } from '../atoms/AppPressable'
import { AppText } from '../atoms/AppText'
import { PropIcon } from '../atoms/PropIcon'
import type { ReactElement } from 'react'
import type { TrickResults } from '../../models/statistics'
import { spacing } from '../../theme/metrics'
import { useAppTheme } from '../../hooks/use-app-theme'
import { useDayFormatter } from '../../hooks/use-day-formatter'
import { useOpenSession } from '../../hooks/use-open-session'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface PropBestListProps {
    propResults: TrickResults[]
    /** Separates the list from the content above it in the same card. */
    hasTopDivider?: boolean
}

/** The highest count with each prop, as rows of a card. */
export function PropBestList({
    propResults,
    hasTopDivider,
}: PropBestListProps): ReactElement[] {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const formatDay = useDayFormatter()
    const openSession = useOpenSession()

    return propResults.map(({ countRecord }, index) => {
        const { propId, catches, localDate, sessionId } = countRecord
        const dateText = formatDay(localDate)
        return (
            <AppPressable
                key={propId}
                accessibilityLabel={`${t(`progress.bestWith.${propId}`)}: ${catches}, ${dateText}`}
                onPress={() => openSession(sessionId)}
                style={[
                    styles.row,
                    (index > 0 || hasTopDivider) && styles.divider,
                    { borderColor: colors.outlineVariant },
                ]}>
                <PropIcon propId={propId} color="onSurfaceVariant" size={20} />
                <View style={styles.texts}>
                    <AppText>{t(`common.props.${propId}`)}</AppText>
                    <AppText preset="caption" color="onSurfaceVariant">
                        {dateText}
                    </AppText>
                </View>
                <AppText
                    preset="smallFigure"
                    align="right"
                    style={styles.catches}>
                    {catches}
                </AppText>
                <AppIcon
                    name="chevron-right"
                    color="onSurfaceVariant"
                    size={18}
                />
            </AppPressable>
        )
    })
}

const styles = StyleSheet.create({
    row: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
    },
    divider: { borderTopWidth: 1 },
    texts: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
    catches: { minWidth: 36 },
})
