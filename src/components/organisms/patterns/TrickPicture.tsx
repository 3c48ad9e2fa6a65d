import { PatternAnimation } from './PatternAnimation'
import { PatternPlaceholder } from '../../molecules/patterns/PatternPlaceholder'
import type { ReactElement } from 'react'
import { SiteswapDiagram } from './SiteswapDiagram'
import type { Trick } from '../../../models/trick'
import { canAnimateSiteswap } from '../../../siteswap/can-animate'
import { useIsScreenVisible } from '../../../hooks/use-is-screen-visible'
import { useSettings } from '../../../hooks/use-settings'
import { useTranslation } from 'react-i18next'

export type PicturedTrick = Pick<
    Trick,
    'id' | 'siteswap' | 'propCount' | 'hasAnimation'
>

interface TrickPictureProps {
    trick: PicturedTrick
    isPaused?: boolean
    /** 1 is real speed. */
    speed?: number
    /** Shows the diagram even if the trick has an animation. */
    isDiagramPreferred?: boolean
}

/** Fills its parent with the animation of `trick`, its diagram, or a placeholder if it has no pattern. */
export function TrickPicture({
    trick,
    isPaused,
    speed,
    isDiagramPreferred,
}: TrickPictureProps): ReactElement {
    const { t } = useTranslation()
    const { selectedPropId } = useSettings()
    const isScreenVisible = useIsScreenVisible()
    const { siteswap } = trick

    if (!canAnimateSiteswap(siteswap)) {
        return <PatternPlaceholder propCount={trick.propCount} />
    }
    if (isDiagramPreferred || !trick.hasAnimation) {
        return (
            <SiteswapDiagram
                siteswap={siteswap}
                accessibilityLabel={t('tricks.picture.diagram', { siteswap })}
            />
        )
    }
    return (
        <PatternAnimation
            trick={trick}
            propId={selectedPropId}
            isPlaying={isScreenVisible && !isPaused}
            speed={speed}
            accessibilityLabel={t('tricks.picture.animation', { siteswap })}
        />
    )
}
