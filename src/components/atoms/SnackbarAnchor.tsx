import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { OverlayContext } from '../../context/overlay-context'
import { TAB_BAR_HEIGHT } from '../../theme/metrics'
import { useFocusEffect } from '@react-navigation/native'
import { useLayoutSize } from '../../hooks/use-layout-size'
import { useRequiredContext } from '../../hooks/use-required-context'
import { type ReactElement, useCallback, useContext } from 'react'
import { View, type ViewProps } from 'react-native'

/** A view at the bottom edge of a screen. The snackbar stays above it while that screen is focused. */
export function SnackbarAnchor(
    viewProps: Pick<ViewProps, 'children' | 'style'>,
): ReactElement {
    const { registerSnackbarAnchor } = useRequiredContext(OverlayContext)
    const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined
    const { height, onLayout } = useLayoutSize()
    const offset = hasTabBar ? height + TAB_BAR_HEIGHT : height

    useFocusEffect(
        useCallback(
            () => registerSnackbarAnchor(offset),
            [registerSnackbarAnchor, offset],
        ),
    )

    return <View onLayout={onLayout} {...viewProps} />
}
