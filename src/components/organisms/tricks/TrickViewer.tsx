import { AppText } from '../../atoms/AppText'
import { ChipGroup } from '../../molecules/ChipGroup'
import { ChoiceChip } from '../../atoms/ChoiceChip'
import { IconAction } from '../../atoms/IconAction'
import { OutlinedCard } from '../../atoms/OutlinedCard'
import { canAnimateSiteswap } from '../../../siteswap/can-animate'
import { spacing } from '../../../theme/metrics'
import { useReducedMotion } from 'react-native-reanimated'
import { useTranslation } from 'react-i18next'
import { type PicturedTrick, TrickPicture } from '../patterns/TrickPicture'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

/** Leaves the start of the description in view on a small phone. */
const WINDOW_HEIGHT_FRACTION = 0.33
const HALF_SPEED = 0.5

interface TrickViewerProps {
    trick: PicturedTrick
}

/** The picture of a trick, with the controls of its animation. */
export function TrickViewer({ trick }: TrickViewerProps): ReactElement {
    const { t } = useTranslation()
    const { height: windowHeight } = useWindowDimensions()
    const isMotionReduced = useReducedMotion()
    const [isDiagramPreferred, setIsDiagramPreferred] = useState(false)
    const [isPaused, setIsPaused] = useState(false)
    const [isHalfSpeed, setIsHalfSpeed] = useState(false)
    const hasPattern = canAnimateSiteswap(trick.siteswap)
    const hasAnimation = hasPattern && trick.hasAnimation
    const isAnimationShown = hasAnimation && !isDiagramPreferred

    function getCaption(): string {
        if (hasPattern) {
            return t('tricks.viewer.diagramLegend')
        }
        return trick.siteswap
            ? t('tricks.viewer.unsupportedSiteswap')
            : t('tricks.viewer.noSiteswap')
    }

    return (
        <OutlinedCard style={styles.card}>
            {hasAnimation && (
                <View style={styles.controls}>
                    <ChipGroup
                        accessibilityLabel={t('tricks.viewer.view')}
                        options={[
                            {
                                value: false,
                                label: t('tricks.viewer.animation'),
                            },
                            { value: true, label: t('tricks.viewer.diagram') },
                        ]}
                        value={isDiagramPreferred}
                        onChange={setIsDiagramPreferred}
                        style={styles.viewChips}
                    />
                    {isAnimationShown && !isMotionReduced && (
                        <>
                            <ChoiceChip
                                role="checkbox"
                                label={t('tricks.viewer.halfSpeedFactor')}
                                accessibilityLabel={t(
                                    'tricks.viewer.halfSpeed',
                                )}
                                isSelected={isHalfSpeed}
                                onPress={() => setIsHalfSpeed(!isHalfSpeed)}
                            />
                            <IconAction
                                icon={isPaused ? 'play-circle' : 'pause-circle'}
                                size={36}
                                accessibilityLabel={
                                    isPaused
                                        ? t('tricks.viewer.play')
                                        : t('tricks.viewer.pause')
                                }
                                onPress={() => setIsPaused(!isPaused)}
                            />
                        </>
                    )}
                </View>
            )}
            <View
                style={[
                    styles.figure,
                    { minHeight: windowHeight * WINDOW_HEIGHT_FRACTION },
                ]}>
                <View style={styles.picture}>
                    <TrickPicture
                        trick={trick}
                        isDiagramPreferred={isDiagramPreferred}
                        isPaused={isPaused}
                        speed={isHalfSpeed ? HALF_SPEED : 1}
                    />
                </View>
                {!isAnimationShown && (
                    <AppText
                        preset="caption"
                        color="onSurfaceVariant"
                        align="center">
                        {getCaption()}
                    </AppText>
                )}
            </View>
        </OutlinedCard>
    )
}

const styles = StyleSheet.create({
    card: { padding: spacing.xs },
    controls: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        paddingTop: spacing.xs,
        paddingLeft: spacing.sm,
    },
    // The narrow gap fits all four controls on one line at a width of 320.
    viewChips: { flex: 1, columnGap: spacing.xs },
    figure: { gap: spacing.xs, padding: spacing.sm },
    picture: { flexGrow: 1, minHeight: 160 },
})
