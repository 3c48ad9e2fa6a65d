import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { SnackbarAnchor } from '../atoms/SnackbarAnchor'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native'
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/metrics'
import { type ReactElement, type ReactNode, useContext } from 'react'
import { ScreenHeader, type ScreenHeaderProps } from '../molecules/ScreenHeader'

interface ScreenLayoutProps extends ScreenHeaderProps {
    /** False leaves scrolling and padding to the children, as a virtualized list needs. */
    isScrollable?: boolean
    /** The main actions, which stay in reach below the content. */
    footer?: ReactNode
    children: ReactNode
}

/** Places a header, content and footer inside the safe area and above the keyboard. */
export function ScreenLayout({
    isScrollable = true,
    footer,
    children,
    ...headerProps
}: ScreenLayoutProps): ReactElement {
    const insets = useSafeAreaInsets()
    const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined
    const safeAreaStyle = {
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
    }

    return (
        <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the home bar, so its inset needs no space then.
            keyboardVerticalOffset={-safeAreaStyle.paddingBottom}
            style={styles.fill}>
            <View style={[styles.column, safeAreaStyle]}>
                <ScreenHeader {...headerProps} />
                {isScrollable ? (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        alwaysBounceVertical={false}
                        style={styles.fill}
                        contentContainerStyle={styles.content}>
                        {children}
                    </ScrollView>
                ) : (
                    <View style={styles.fill}>{children}</View>
                )}
                {footer && (
                    <SnackbarAnchor style={styles.footer}>
                        {footer}
                    </SnackbarAnchor>
                )}
            </View>
        </KeyboardAvoidingView>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: {
        flex: 1,
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        alignSelf: 'center',
    },
    content: {
        flexGrow: 1,
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.md,
    },
    footer: {
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: spacing.md,
    },
})
