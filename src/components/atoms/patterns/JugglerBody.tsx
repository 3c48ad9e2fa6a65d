import { AnimatedShape } from './AnimatedShape'
import type { JugglerPose } from '../../../siteswap/animation/poses'
import { ROUND_LINE } from '../../../siteswap/drawing/svg-path'
import { drawFace } from '../../../siteswap/drawing/draw-juggler'
import { getJugglerColors } from '../../../theme/juggler-colors'
import { useAppTheme } from '../../../hooks/use-app-theme'
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg'
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated'
import { type ReactElement, useId } from 'react'

/** Path data in centimetres, with y pointing down from the resting hands. */
const SHAPES = {
    trousers:
        'M-14.6 8H14.6Q16.6 18 16 30H1.8L0 22L-1.8 30H-16Q-16.6 18 -14.6 8Z',
    neck: 'M-3.9 -50H3.9V-45Q4.2 -43 7 -42V-36H-7V-42Q-4.2 -43 -3.9 -45Z',
    shirt: 'M-5.8 -43.6C-4.5 -37.5 4.5 -37.5 5.8 -43.6L17.4 -41.3C18 -28 14.4 -14 14.4 -4L15.4 9.5Q0 13 -15.4 9.5L-14.4 -4C-14.4 -14 -18 -28 -17.4 -41.3Z',
    collar: 'M-5.8 -43.6C-4.5 -37.5 4.5 -37.5 5.8 -43.6L7.6 -43.2C6 -35.2 -6 -35.2 -7.6 -43.2Z',
    ears: 'M-8 -57.1C-11.2 -58.5 -10.8 -52.1 -7.6 -52.1H7.6C10.8 -52.1 11.2 -58.5 8 -57.1Z',
    head: 'M0 -66.5C5.4 -66.5 8.4 -62.5 8.4 -57C8.4 -50 5 -45.1 0 -45.1C-5 -45.1 -8.4 -50 -8.4 -57C-8.4 -62.5 -5.4 -66.5 0 -66.5Z',
    hair: 'M-8.3 -55.9C-10.4 -61.5 -9.6 -66.1 -6 -66.9C-3 -70.5 4 -70.3 8.4 -68.1C8.2 -67.3 8 -66.7 7.6 -66.1C9.9 -63.9 9.6 -59.5 8.3 -55.9C7.6 -58.1 7.2 -60.1 6 -61.9C2.4 -60.5 -2.4 -60.7 -5.6 -62.5C-7 -60.5 -7.6 -58.3 -8.3 -55.9Z',
}

interface JugglerBodyProps {
    pose: DerivedValue<JugglerPose>
}

/** The juggler without arms. The legs fade out, so the figure suits any background. */
export function JugglerBody({ pose }: JugglerBodyProps): ReactElement {
    const colors = getJugglerColors(useAppTheme())
    const gradientId = useId()
    const face = useDerivedValue(() => drawFace(pose.get().gazeTarget))
    return (
        <G>
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset={0.4} stopColor={colors.trousers} />
                    <Stop
                        offset={1}
                        stopColor={colors.trousers}
                        stopOpacity={0}
                    />
                </LinearGradient>
            </Defs>
            <Path d={SHAPES.trousers} fill={`url(#${gradientId})`} />
            <Path d={SHAPES.neck} fill={colors.skinShadow} />
            <Path d={SHAPES.shirt} fill={colors.shirt} />
            <Path d={SHAPES.collar} fill={colors.shirtTrim} />
            <Path d={SHAPES.ears} fill={colors.skinShadow} />
            <Path d={SHAPES.head} fill={colors.skin} />
            <Path d={SHAPES.hair} fill={colors.hair} />
            <AnimatedShape
                paths={face}
                name="eyes"
                {...ROUND_LINE}
                stroke={colors.face}
                strokeWidth={1.5}
            />
            <AnimatedShape
                paths={face}
                name="mouth"
                {...ROUND_LINE}
                stroke={colors.face}
                strokeWidth={0.7}
            />
        </G>
    )
}
