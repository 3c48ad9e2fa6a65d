import { CalibrationScreen } from '../screens/train/CalibrationScreen'
import { DoubleTapBlocker } from '../components/atoms/DoubleTapBlocker'
import { ImportScreen } from '../screens/settings/ImportScreen'
import { LiveSessionScreen } from '../screens/train/LiveSessionScreen'
import { MainTabs } from './MainTabs'
import { MicrophoneAccessScreen } from '../screens/train/MicrophoneAccessScreen'
import { PracticeDayScreen } from '../screens/progress/PracticeDayScreen'
import { RecordsScreen } from '../screens/progress/RecordsScreen'
import { SessionSummaryScreen } from '../screens/train/SessionSummaryScreen'
import { ShareImageScreen } from '../screens/progress/ShareImageScreen'
import type { StackRoutes } from '../types/navigation'
import { TrickDetailScreen } from '../screens/tricks/TrickDetailScreen'
import { TrickEditorScreen } from '../screens/tricks/TrickEditorScreen'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { createNavigationTheme } from '../theme/navigation-theme'
import { useAppTheme } from '../hooks/use-app-theme'
import { NavigationContainer, useIsFocused } from '@react-navigation/native'
import { type PropsWithChildren, type ReactElement, useMemo } from 'react'

const Stack = createNativeStackNavigator<StackRoutes>()

/** Blocks a screen when it opens, and again when the screen above it closes. */
function FocusedScreenBlocker(): ReactElement | null {
    return useIsFocused() ? <DoubleTapBlocker /> : null
}

function renderScreen({ children }: PropsWithChildren): ReactElement {
    return (
        <>
            {children}
            <FocusedScreenBlocker />
        </>
    )
}

export function RootStack(): ReactElement {
    const appTheme = useAppTheme()
    const navigationTheme = useMemo(
        () => createNavigationTheme(appTheme),
        [appTheme],
    )

    return (
        <NavigationContainer theme={navigationTheme}>
            <Stack.Navigator
                screenLayout={renderScreen}
                screenOptions={{
                    headerShown: false,
                    // React Native's StatusBar relies on UIKit calls that iOS 27 ignores.
                    statusBarStyle: appTheme.dark ? 'light' : 'dark',
                }}>
                <Stack.Screen name="Main" component={MainTabs} />
                <Stack.Screen
                    name="MicrophoneAccess"
                    component={MicrophoneAccessScreen}
                />
                <Stack.Screen
                    name="Calibration"
                    component={CalibrationScreen}
                />
                <Stack.Screen
                    name="LiveSession"
                    component={LiveSessionScreen}
                    options={{ gestureEnabled: false }}
                />
                <Stack.Screen
                    name="SessionSummary"
                    component={SessionSummaryScreen}
                />
                <Stack.Screen
                    name="TrickDetail"
                    component={TrickDetailScreen}
                />
                <Stack.Screen
                    name="TrickEditor"
                    component={TrickEditorScreen}
                />
                <Stack.Screen
                    name="PracticeDay"
                    component={PracticeDayScreen}
                />
                <Stack.Screen name="Records" component={RecordsScreen} />
                <Stack.Screen name="ShareImage" component={ShareImageScreen} />
                <Stack.Screen name="Import" component={ImportScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    )
}
