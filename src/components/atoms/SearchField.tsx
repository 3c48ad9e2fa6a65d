import { AppIcon } from './AppIcon'
import { IconAction } from './IconAction'
import type { ReactElement } from 'react'
import { TextInput } from 'react-native-paper'
import { useAppTheme } from '../../hooks/use-app-theme'
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics'
import { StyleSheet, View } from 'react-native'

/** Adds to Paper's own padding, so that the text clears an icon. */
const ICON_INSET = MIN_TOUCH_SIZE - spacing.lg

interface SearchFieldProps {
    /** The placeholder and the accessibility label. */
    label: string
    clearLabel: string
    value: string
    onChange: (value: string) => void
}

/** Paper's Searchbar is not used: it exposes its magnifier and its invisible clear icon to screen readers as buttons. */
export function SearchField({
    label,
    clearLabel,
    value,
    onChange,
}: SearchFieldProps): ReactElement {
    const { colors } = useAppTheme()
    return (
        <View style={styles.field}>
            <TextInput
                mode="outlined"
                role="searchbox"
                accessibilityLabel={label}
                placeholder={label}
                value={value}
                onChangeText={onChange}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                outlineColor={colors.outlineVariant}
                outlineStyle={styles.outline}
                contentStyle={[
                    styles.content,
                    value !== '' && styles.clearableContent,
                ]}
                style={[styles.input, { backgroundColor: colors.surface }]}
            />
            <View style={styles.searchIcon}>
                <AppIcon name="magnify" color="onSurfaceVariant" />
            </View>
            {value !== '' && (
                <View style={styles.clearButton}>
                    <IconAction
                        icon="close"
                        color="onSurfaceVariant"
                        accessibilityLabel={clearLabel}
                        onPress={() => onChange('')}
                    />
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    field: { justifyContent: 'center' },
    input: { height: 48 },
    outline: { borderRadius: radius.card },
    content: { marginLeft: ICON_INSET },
    clearableContent: { marginRight: ICON_INSET },
    searchIcon: {
        position: 'absolute',
        left: spacing.md,
        pointerEvents: 'none',
    },
    clearButton: { position: 'absolute', right: 0 },
})
