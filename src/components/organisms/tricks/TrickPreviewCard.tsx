import { AppText } from '../../atoms/AppText'
import { IconAction } from '../../atoms/IconAction'
import { OutlinedCard } from '../../atoms/OutlinedCard'
import type { ReactElement } from 'react'
import { TrickPicture } from '../patterns/TrickPicture'
import { spacing } from '../../../theme/metrics'
import { useTranslation } from 'react-i18next'
import { MAX_PROP_COUNT, MIN_PROP_COUNT } from '../../../models/trick'
import {
    type SiteswapInput,
    getSuggestedPropCount,
    resolvePropCount,
} from '../../../models/trick-form'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

/** Lets the whole form fit a tall phone without scrolling. */
const WINDOW_HEIGHT_FRACTION = 0.23

interface TrickPreviewCardProps {
    siteswapInput: SiteswapInput
    chosenPropCount: number
    onChangePropCount: (propCount: number) => void
}

/** The picture of the trick being edited, beside the stepper for its number of props. */
export function TrickPreviewCard({
    siteswapInput,
    chosenPropCount,
    onChangePropCount,
}: TrickPreviewCardProps): ReactElement {
    const { t } = useTranslation()
    const { height: windowHeight } = useWindowDimensions()
    const propCount = resolvePropCount(siteswapInput, chosenPropCount)
    const suggestedPropCount = getSuggestedPropCount(siteswapInput)
    const isPropCountFixed = siteswapInput.status === 'valid'

    return (
        <OutlinedCard style={styles.card}>
            <View
                style={[
                    styles.picture,
                    { height: windowHeight * WINDOW_HEIGHT_FRACTION },
                ]}>
                <TrickPicture
                    trick={{
                        id: 'preview',
                        siteswap: siteswapInput.siteswap,
                        propCount,
                        hasAnimation: true,
                    }}
                />
            </View>
            <View style={styles.propCountField}>
                <AppText align="center">{t('tricks.propCount')}</AppText>
                <View style={styles.stepper}>
                    <IconAction
                        icon="minus-circle-outline"
                        size={30}
                        accessibilityLabel={t('tricks.editor.fewerProps')}
                        isDisabled={
                            isPropCountFixed || propCount <= MIN_PROP_COUNT
                        }
                        onPress={() => onChangePropCount(propCount - 1)}
                    />
                    <AppText
                        preset="figure"
                        accessibilityLiveRegion="polite"
                        accessibilityLabel={t('common.propCount', {
                            count: propCount,
                        })}>
                        {propCount}
                    </AppText>
                    <IconAction
                        icon="plus-circle-outline"
                        size={30}
                        accessibilityLabel={t('tricks.editor.moreProps')}
                        isDisabled={
                            isPropCountFixed || propCount >= MAX_PROP_COUNT
                        }
                        onPress={() => onChangePropCount(propCount + 1)}
                    />
                </View>
                {(isPropCountFixed || suggestedPropCount !== null) && (
                    <AppText
                        preset="caption"
                        color="onSurfaceVariant"
                        align="center">
                        {isPropCountFixed
                            ? t('tricks.editor.fixedPropCount')
                            : t('tricks.editor.suggestedPropCount', {
                                  propCount: suggestedPropCount,
                              })}
                    </AppText>
                )}
            </View>
        </OutlinedCard>
    )
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        padding: spacing.md,
    },
    picture: { width: '44%' },
    propCountField: { flex: 1 },
    stepper: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
    },
})
