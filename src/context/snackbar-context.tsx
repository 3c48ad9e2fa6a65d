import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTranslation } from 'react-i18next'
import {
    type Dispatch,
    type PropsWithChildren,
    type ReactElement,
    type SetStateAction,
    createContext,
    useState,
} from 'react'
import { Portal, Snackbar } from 'react-native-paper'

export interface SnackbarMessage {
    text: string
    /** A message with an action stays until the user responds. */
    action?: { label: string; onPress: () => void }
}

/** Null hides the current message. */
export type ShowSnackbar = Dispatch<SetStateAction<SnackbarMessage | null>>

export const SnackbarContext = createContext<ShowSnackbar | null>(null)
SnackbarContext.displayName = 'SnackbarContext'

const MESSAGE_DURATION_MS = 6000
/** Clears the tab bar and the buttons at the bottom of a screen. */
const BOTTOM_OFFSET = 72

export function SnackbarProvider({
    children,
}: PropsWithChildren): ReactElement {
    const { t } = useTranslation()
    const insets = useSafeAreaInsets()
    const [message, setMessage] = useState<SnackbarMessage | null>(null)

    return (
        <SnackbarContext value={setMessage}>
            {/* Dialogs render into this host, so the snackbar covers them. */}
            <Portal.Host>{children}</Portal.Host>
            {message && (
                <Snackbar
                    key={message.text}
                    visible
                    action={
                        message.action && {
                            ...message.action,
                            accessibilityLabel: message.action.label,
                        }
                    }
                    duration={message.action ? Infinity : MESSAGE_DURATION_MS}
                    iconAccessibilityLabel={t('common.close')}
                    onIconPress={() => setMessage(null)}
                    onDismiss={() => setMessage(null)}
                    wrapperStyle={[
                        styles.wrapper,
                        { bottom: insets.bottom + BOTTOM_OFFSET },
                    ]}>
                    {message.text}
                </Snackbar>
            )}
        </SnackbarContext>
    )
}

const styles = StyleSheet.create({
    wrapper: { paddingBottom: 0 },
})
