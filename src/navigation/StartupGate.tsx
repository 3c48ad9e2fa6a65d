import { AppearanceProvider } from '../context/AppearanceProvider'
import { FailureScreen } from '../screens/FailureScreen'
import { LoadingView } from '../components/molecules/LoadingView'
import { OverlayHost } from '../components/organisms/OverlayHost'
import type { ReactElement } from 'react'
import { RootStack } from './RootStack'
import { SettingsContext } from '../context/settings-context'
import { useReminderSync } from '../hooks/use-reminder-sync'
import { useSharedFileCleanup } from '../hooks/use-shared-file-cleanup'
import { useStartup } from '../hooks/use-startup'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
    return <FailureScreen failure="crash" onRetry={resetErrorBoundary} />
}

function StartedApp(): ReactElement {
    useReminderSync()
    useSharedFileCleanup()
    return <RootStack />
}

/** Shows the app once the database is ready, and the reason when it is not. */
export function StartupGate(): ReactElement {
    const { settings, failure, retry } = useStartup()

    return (
        <AppearanceProvider
            language={settings?.language}
            theme={settings?.theme}>
            {failure && <FailureScreen failure={failure} onRetry={retry} />}
            {!failure && !settings && <LoadingView />}
            {settings && (
                <SettingsContext value={settings}>
                    <ErrorBoundary FallbackComponent={CrashScreen}>
                        <OverlayHost>
                            <StartedApp />
                        </OverlayHost>
                    </ErrorBoundary>
                </SettingsContext>
            )}
        </AppearanceProvider>
    )
}
