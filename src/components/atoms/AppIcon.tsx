import type { ColorName } from '../../theme/colors'
import type { ReactElement } from 'react'
import { useAppTheme } from '../../hooks/use-app-theme'
import {
    MaterialDesignIcons,
    type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static'

export type IconName = MaterialDesignIconsIconName

interface AppIconProps {
    name: IconName
    color?: ColorName
    size?: number
}

export function AppIcon({
    name,
    color = 'primary',
    size = 24,
}: AppIconProps): ReactElement {
    const { colors } = useAppTheme()
    return (
        <MaterialDesignIcons
            aria-hidden
            name={name}
            color={colors[color]}
            size={size}
        />
    )
}
