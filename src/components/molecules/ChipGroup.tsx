import { ChoiceChip } from '../atoms/ChoiceChip'
import type { ReactElement } from 'react'
import { spacing } from '../../theme/metrics'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

export interface ChipOption<Value> {
    value: Value
    label: string
    accessibilityLabel?: string
}

interface ChipGroupProps<Value> {
    accessibilityLabel: string
    options: ChipOption<Value>[]
    value: Value
    onChange: (value: Value) => void
    style?: StyleProp<ViewStyle>
    chipStyle?: StyleProp<ViewStyle>
}

/** A single choice among chips, which wrap when they do not fit. */
export function ChipGroup<Value>({
    accessibilityLabel,
    options,
    value,
    onChange,
    style,
    chipStyle,
}: ChipGroupProps<Value>): ReactElement {
    return (
        <View
            role="radiogroup"
            accessibilityLabel={accessibilityLabel}
            style={[styles.group, style]}>
            {options.map(option => (
                <ChoiceChip
                    key={String(option.value)}
                    label={option.label}
                    accessibilityLabel={option.accessibilityLabel}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                    style={chipStyle}
                />
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
})
