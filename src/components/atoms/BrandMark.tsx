import { ROUND_LINE } from '../../siteswap/drawing/svg-path'
import type { ReactElement } from 'react'
import { useAppTheme } from '../../hooks/use-app-theme'
import Svg, { Circle, Path } from 'react-native-svg'

interface BrandMarkProps {
    size: number
}

/** Three balls on a throwing arc: assets/brand/mark.svg in the theme's colours. */
export function BrandMark({ size }: BrandMarkProps): ReactElement {
    const { colors } = useAppTheme()
    return (
        <Svg width={size} height={size} viewBox="27 25 54 54" aria-hidden>
            <Path
                {...ROUND_LINE}
                d="M35.5 66.5C37 50 44.5 37 54 37S71 50 72.5 66.5"
                stroke={colors.onSurfaceVariant}
                strokeWidth={1.8}
            />
            <Circle cx={35.5} cy={66.5} r={7.5} fill={colors.secondary} />
            <Circle cx={54} cy={37} r={7.5} fill={colors.primary} />
            <Circle cx={72.5} cy={66.5} r={7.5} fill={colors.tertiary} />
        </Svg>
    )
}
