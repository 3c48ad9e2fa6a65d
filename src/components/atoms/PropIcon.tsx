import type { ColorName } from '../../theme/colors'
import type { PropId } from '../../models/prop'
import type { ReactElement } from 'react'
import { useAppTheme } from '../../hooks/use-app-theme'
import Svg, { Circle, G, Path } from 'react-native-svg'

interface PropIconProps {
    propId: PropId
    color?: ColorName
    size?: number
}

const CLUB_PATH =
    'M10.8 -1.4h2.4c.9 2.4 2.1 5.1 2.1 7.5 0 2.8-1.7 5.2-2.2 8.2L12.7 23h-1.4l-.4-8.7c-.5-3-2.2-5.4-2.2-8.2 0-2.4 1.2-5.1 2.1-7.5z'

export function PropIcon({
    propId,
    color = 'primary',
    size = 24,
}: PropIconProps): ReactElement {
    const fill = useAppTheme().colors[color]
    return (
        <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
            {propId === 'balls' && (
                <G fill={fill}>
                    <Circle cx={12} cy={6.5} r={4.2} />
                    <Circle cx={5.8} cy={17.2} r={4.2} />
                    <Circle cx={18.2} cy={17.2} r={4.2} />
                </G>
            )}
            {propId === 'clubs' && (
                <G fill={fill} transform="rotate(40 12 12)">
                    <Path d={CLUB_PATH} />
                    <Circle cx={12} cy={23.8} r={1.7} />
                </G>
            )}
            {propId === 'rings' && (
                <Circle
                    cx={12}
                    cy={12}
                    r={8.6}
                    fill="none"
                    stroke={fill}
                    strokeWidth={3.4}
                />
            )}
        </Svg>
    )
}
