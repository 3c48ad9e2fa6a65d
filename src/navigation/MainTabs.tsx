import { ProgressScreen } from '../screens/progress/ProgressScreen'
import type { ReactElement } from 'react'
import { SettingsScreen } from '../screens/settings/SettingsScreen'
import type { TabRoutes } from '../types/navigation'
import { TrainScreen } from '../screens/train/TrainScreen'
import { TricksScreen } from '../screens/tricks/TricksScreen'
import { useAppTheme } from '../hooks/use-app-theme'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTranslation } from 'react-i18next'
import { AppIcon, type IconName } from '../components/atoms/AppIcon'
import {
    type BottomTabNavigationOptions,
    createBottomTabNavigator,
} from '@react-navigation/bottom-tabs'
import { TAB_BAR_HEIGHT, spacing } from '../theme/metrics'

const Tabs = createBottomTabNavigator<TabRoutes>()

export function MainTabs(): ReactElement {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()

    function getTabOptions(
        name: keyof TabRoutes,
        icon: IconName,
    ): BottomTabNavigationOptions {
        const title = t(`common.tabs.${name}`)
        return {
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: createIconRenderer(icon),
        }
    }

    return (
        <Tabs.Navigator
            screenOptions={{
                headerShown: false,
                tabBarAllowFontScaling: false,
                tabBarInactiveTintColor: colors.onSurfaceVariant,
                tabBarLabelPosition: 'below-icon',
                tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
                tabBarStyle: {
                    height: TAB_BAR_HEIGHT + insets.bottom,
                    paddingTop: spacing.xs,
                },
            }}>
            <Tabs.Screen
                name="Train"
                component={TrainScreen}
                options={getTabOptions('Train', 'microphone')}
            />
            <Tabs.Screen
                name="Tricks"
                component={TricksScreen}
                options={getTabOptions('Tricks', 'book-open-variant')}
            />
            <Tabs.Screen
                name="Progress"
                component={ProgressScreen}
                options={getTabOptions('Progress', 'chart-line')}
            />
            <Tabs.Screen
                name="Settings"
                component={SettingsScreen}
                options={getTabOptions('Settings', 'cog')}
            />
        </Tabs.Navigator>
    )
}

function createIconRenderer(
    icon: IconName,
): BottomTabNavigationOptions['tabBarIcon'] {
    return ({ focused }) => (
        <AppIcon
            name={icon}
            size={26}
            color={focused ? 'primary' : 'onSurfaceVariant'}
        />
    )
}
