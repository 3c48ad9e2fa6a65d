import { AppText } from './AppText'
import type { ReactElement } from 'react'
import { useAppTheme } from '../../hooks/use-app-theme'
import { StyleSheet, View } from 'react-native'

interface SiteswapBadgeProps {
    siteswap: string
    /** 0 shows the whole text. */
    numberOfLines?: number
}

export function SiteswapBadge({
    siteswap,
    numberOfLines = 1,
}: SiteswapBadgeProps): ReactElement {
    const { colors } = useAppTheme()
    return (
        <View
            style={[
                styles.badge,
                { backgroundColor: colors.secondaryContainer },
            ]}>
            <AppText
                preset="captionStrong"
                color="secondary"
                numberOfLines={numberOfLines}
                style={styles.text}>
                {siteswap}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    badge: {
        flexShrink: 1,
        maxWidth: '100%',
        borderRadius: 6,
        paddingHorizontal: 6,
        paddingVertical: 1,
    },
    text: { letterSpacing: 0.6 },
})
