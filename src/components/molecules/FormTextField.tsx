import { Announcement } from '../atoms/Announcement'
import { AppText } from '../atoms/AppText'
import type { ColorName } from '../../theme/colors'
import type { ReactElement } from 'react'
import { useAppTheme } from '../../hooks/use-app-theme'
import {
    type Control,
    type FieldPathByValue,
    type FieldValues,
    useController,
} from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { TextInput, type TextInputProps } from 'react-native-paper'
import { radius, spacing } from '../../theme/metrics'

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
    TextInputProps,
    'value' | 'error'
> {
    control: Control<Values, unknown, Output>
    name: FieldPathByValue<Values, string>
    label: string
    /** Shown under the field. */
    errorMessage?: string
    /** The colour behind the field, which its floating label needs. */
    backgroundColor?: ColorName
}

export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    errorMessage,
    backgroundColor = 'background',
    onChangeText,
    style,
    ...inputProps
}: FormTextFieldProps<Values, Output>): ReactElement {
    const { colors } = useAppTheme()
    const { field } = useController({ control, name })

    return (
        <View style={styles.field}>
            <TextInput
                ref={field.ref}
                mode="outlined"
                label={label}
                accessibilityLabel={label}
                value={field.value}
                error={errorMessage !== undefined}
                onBlur={field.onBlur}
                onChangeText={text => {
                    field.onChange(text)
                    onChangeText?.(text)
                }}
                outlineStyle={styles.outline}
                style={[{ backgroundColor: colors[backgroundColor] }, style]}
                {...inputProps}
            />
            {errorMessage !== undefined && (
                <>
                    <Announcement text={errorMessage} />
                    <AppText
                        role="alert"
                        preset="caption"
                        color="error"
                        style={styles.error}>
                        {errorMessage}
                    </AppText>
                </>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    field: { gap: spacing.xs },
    outline: { borderRadius: radius.chip },
    error: { paddingHorizontal: spacing.xs },
})
