import { TextInput } from 'react-native'

export function FakeTimePicker({ time, accessibilityLabel, onChange }) {
    return (
        <TextInput
            accessibilityLabel={accessibilityLabel}
            value={time}
            onChangeText={onChange}
        />
    )
}
