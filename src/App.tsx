import type { AppServices } from './types/app-services'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { QueryClientProvider } from '@tanstack/react-query'
import { RemindersContext } from './context/reminders-context'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ServicesContext } from './context/services-context'
import { StartupGate } from './navigation/StartupGate'
import { createQueryClient } from './context/query-client'
import { createReminders } from './services/data/reminders'
import { type ReactElement, useState } from 'react'

interface AppProps {
    services: AppServices
}

export function App({ services }: AppProps): ReactElement {
    const [queryClient] = useState(createQueryClient)
    const [reminders] = useState(() => createReminders(services))

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <ServicesContext value={services}>
                    <QueryClientProvider client={queryClient}>
                        <RemindersContext value={reminders}>
                            <StartupGate />
                        </RemindersContext>
                    </QueryClientProvider>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    )
}
