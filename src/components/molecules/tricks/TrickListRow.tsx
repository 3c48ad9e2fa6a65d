import { AppIcon } from '../../atoms/AppIcon'
import { AppPressable } from '../../atoms/AppPressable'
import { AppText } from '../../atoms/AppText'
import type { TrickListItem } from '../../../catalogue/trick-sections'
import { TrickMetadata } from '../TrickMetadata'
import { TrickThumbnail } from '../patterns/TrickThumbnail'
import { spacing } from '../../../theme/metrics'
import { useTranslation } from 'react-i18next'
import { useTrickName } from '../../../hooks/use-trick-name'
import { type ReactElement, memo } from 'react'
import { StyleSheet, View } from 'react-native'

interface TrickListRowProps extends TrickListItem {
    /** True for the trick that Train shows. */
    isSelected: boolean
    onPress: (trickId: string) => void
}

function TrickListRowContent({
    trick,
    recordCatches,
    isSelected,
    onPress,
}: TrickListRowProps): ReactElement {
    const { t } = useTranslation()
    const getTrickName = useTrickName()
    const name = getTrickName(trick)
    const hasRecord = recordCatches !== null
    const spokenDetails = [
        trick.siteswap && `${t('tricks.list.siteswap')} ${trick.siteswap}`,
        t('common.propCount', { count: trick.propCount }),
        hasRecord
            ? `${t('common.record')}: ${t('common.catchCount', { count: recordCatches })}`
            : t('tricks.list.noRecord'),
    ]

    return (
        <AppPressable
            accessibilityLabel={name}
            aria-valuetext={spokenDetails.filter(Boolean).join(', ')}
            aria-selected={isSelected}
            onPress={() => onPress(trick.id)}
            style={styles.row}>
            <TrickThumbnail trick={trick} />
            <View style={styles.texts}>
                {isSelected && (
                    <View style={styles.iconLine}>
                        <AppIcon name="check-circle" size={14} />
                        <AppText preset="label" color="primary">
                            {t('tricks.list.selected')}
                        </AppText>
                    </View>
                )}
                <AppText preset="bodyStrong" numberOfLines={3}>
                    {name}
                </AppText>
                <TrickMetadata trick={trick} hasDifficulty={false} />
            </View>
            <View style={styles.iconLine}>
                <AppIcon
                    name={hasRecord ? 'trophy' : 'trophy-outline'}
                    color={hasRecord ? 'primary' : 'outline'}
                    size={16}
                />
                <AppText
                    preset="smallFigure"
                    color={hasRecord ? 'onSurface' : 'onSurfaceVariant'}>
                    {recordCatches ?? '–'}
                </AppText>
            </View>
        </AppPressable>
    )
}

/** Memoized, so that typing in the search field renders only the rows that appear. */
export const TrickListRow = memo(TrickListRowContent)

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.md,
    },
    texts: { flex: 1, gap: 2 },
    iconLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
