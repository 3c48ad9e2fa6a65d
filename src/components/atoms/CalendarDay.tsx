import { AppPressable } from './AppPressable'
import { AppText } from './AppText'
import type { ColorName } from '../../theme/colors'
import type { ReactElement } from 'react'
import { formatDate } from '../../utils/format-date'
import { useAppTheme } from '../../hooks/use-app-theme'
import { useLanguage } from '../../hooks/use-language'
import { MIN_TOUCH_SIZE, radius } from '../../theme/metrics'
import { StyleSheet, View } from 'react-native'

interface CalendarDayProps {
    localDate: string
    isPracticed: boolean
    isToday: boolean
    onPress: (localDate: string) => void
}

/** A practised day is a button. Screen readers skip the other days. */
export function CalendarDay({
    localDate,
    isPracticed,
    isToday,
    onPress,
}: CalendarDayProps): ReactElement {
    const { colors } = useAppTheme()
    const language = useLanguage()

    function renderTile(
        textColor: ColorName,
        backgroundColor?: string,
    ): ReactElement {
        return (
            <View
                style={[
                    styles.tile,
                    isToday && styles.todayTile,
                    { backgroundColor, borderColor: colors.primary },
                ]}>
                <AppText
                    preset={
                        isPracticed || isToday ? 'captionStrong' : 'caption'
                    }
                    color={textColor}
                    maxFontSizeMultiplier={1.5}>
                    {formatDate(localDate, 'D', language)}
                </AppText>
            </View>
        )
    }

    if (!isPracticed) {
        return (
            <View aria-hidden style={styles.cell}>
                {renderTile(isToday ? 'onSurface' : 'onSurfaceVariant')}
            </View>
        )
    }
    return (
        <AppPressable
            accessibilityLabel={formatDate(localDate, 'dddd, D MMMM', language)}
            onPress={() => onPress(localDate)}
            style={styles.cell}>
            {isToday
                ? renderTile('onPrimary', colors.primary)
                : renderTile('primary', colors.primaryContainer)}
        </AppPressable>
    )
}

const styles = StyleSheet.create({
    // Seven cells of the minimum touch width do not fit on a 320-point screen.
    cell: {
        minWidth: 0,
        height: MIN_TOUCH_SIZE,
        paddingHorizontal: 2,
        paddingVertical: 3,
    },
    tile: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.chip,
    },
    todayTile: { borderWidth: 1 },
})
