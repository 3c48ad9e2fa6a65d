import { AppSnackbar } from '../molecules/AppSnackbar'
import { DoubleTapBlocker } from '../atoms/DoubleTapBlocker'
import { Portal } from 'react-native-paper'
import { TAB_BAR_HEIGHT } from '../../theme/metrics'
import {
    OverlayContext,
    type OverlayRegistry,
} from '../../context/overlay-context'
import {
    type PropsWithChildren,
    type ReactElement,
    useMemo,
    useState,
} from 'react'
import {
    SnackbarContext,
    type SnackbarMessage,
} from '../../context/snackbar-context'
import { StyleSheet, View } from 'react-native'

/** Layers the dialogs above the screens, and the snackbar above both. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
    const [message, setMessage] = useState<SnackbarMessage | null>(null)
    const [anchor, setAnchor] = useState<{ offset: number } | null>(null)
    const [dialogCount, setDialogCount] = useState(0)
    const isDialogOpen = dialogCount > 0
    const anchorOffset = anchor?.offset ?? TAB_BAR_HEIGHT

    const registry = useMemo<OverlayRegistry>(
        () => ({
            registerDialog() {
                setDialogCount(count => count + 1)
                return () => setDialogCount(count => count - 1)
            },
            registerSnackbarAnchor(offset) {
                const newAnchor = { offset }
                setAnchor(newAnchor)
                // The next screen can register before the previous one loses focus.
                return () =>
                    setAnchor(currentAnchor =>
                        currentAnchor === newAnchor ? null : currentAnchor,
                    )
            },
        }),
        [],
    )

    return (
        <OverlayContext value={registry}>
            <SnackbarContext value={setMessage}>
                <Portal.Host>
                    <View
                        aria-hidden={isDialogOpen}
                        collapsable={false}
                        style={styles.screens}>
                        {children}
                        {!isDialogOpen && <DoubleTapBlocker />}
                    </View>
                </Portal.Host>
                {message && (
                    <AppSnackbar
                        key={message.text}
                        message={message}
                        offset={isDialogOpen ? 0 : anchorOffset}
                        onDismiss={() => setMessage(null)}
                    />
                )}
            </SnackbarContext>
        </OverlayContext>
    )
}

const styles = StyleSheet.create({
    screens: { flex: 1 },
})
