import { I18nextProvider } from 'react-i18next'
import { PaperProvider } from 'react-native-paper'
import type { Settings } from '../models/settings'
import { useServices } from '../hooks/use-services'
import {
    type ReactElement,
    type ReactNode,
    useEffect,
    useSyncExternalStore,
} from 'react'
import { StyleSheet, View, useColorScheme } from 'react-native'
import { darkTheme, lightTheme } from '../theme/paper-theme'
import { resolveLanguage, translators } from '../locales/translators'

interface AppearanceProviderProps {
    language?: Settings['language']
    theme?: Settings['theme']
    children: ReactNode
}

/** Provides the language and the theme. The defaults apply until the settings have loaded. */
export function AppearanceProvider({
    language = 'system',
    theme = 'dark',
    children,
}: AppearanceProviderProps): ReactElement {
    const { appLifecycle, deviceLocale, systemAppearance } = useServices()
    // The system language has no change event, so it is read again on each return to the foreground.
    const systemLanguageCode = useSyncExternalStore(
        appLifecycle.subscribe,
        deviceLocale.getLanguageCode,
    )
    const systemColorScheme = useColorScheme()
    const colorScheme = theme === 'system' ? systemColorScheme : theme
    const paperTheme = colorScheme === 'light' ? lightTheme : darkTheme

    useEffect(() => {
        systemAppearance.setTheme(theme)
    }, [systemAppearance, theme])

    return (
        <I18nextProvider
            i18n={translators[resolveLanguage(language, systemLanguageCode)]}>
            <PaperProvider theme={paperTheme}>
                <View
                    style={[
                        styles.root,
                        { backgroundColor: paperTheme.colors.background },
                    ]}>
                    {children}
                </View>
            </PaperProvider>
        </I18nextProvider>
    )
}

const styles = StyleSheet.create({
    root: { flex: 1 },
})
