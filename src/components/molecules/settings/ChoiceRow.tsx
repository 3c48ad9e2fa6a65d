import { ActionRow } from './ActionRow'
import { AppButton } from '../../atoms/AppButton'
import { AppDialog } from '../AppDialog'
import { AppPressable } from '../../atoms/AppPressable'
import { RowContent } from './RowContent'
import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { AppIcon, type IconName } from '../../atoms/AppIcon'
import { type ReactElement, useState } from 'react'

interface ChoiceRowProps<Value extends string> {
    icon: IconName
    label: string
    options: Value[]
    value: Value
    getOptionLabel: (option: Value) => string
    onChange: (value: Value) => void
}

/** A row that opens a dialog of `options`. Choosing one applies it and closes the dialog. */
export function ChoiceRow<Value extends string>({
    icon,
    label,
    options,
    value,
    getOptionLabel,
    onChange,
}: ChoiceRowProps<Value>): ReactElement {
    const { t } = useTranslation()
    const [isDialogOpen, setIsDialogOpen] = useState(false)

    function closeDialog(): void {
        setIsDialogOpen(false)
    }

    function selectOption(option: Value): void {
        closeDialog()
        onChange(option)
    }

    function renderOption(option: Value): ReactElement {
        const isSelected = option === value
        return (
            <AppPressable
                key={option}
                role="radio"
                aria-checked={isSelected}
                accessibilityLabel={getOptionLabel(option)}
                onPress={() => selectOption(option)}>
                <RowContent
                    icon={
                        <AppIcon
                            name={
                                isSelected
                                    ? 'radiobox-marked'
                                    : 'radiobox-blank'
                            }
                            color={isSelected ? 'primary' : 'onSurfaceVariant'}
                        />
                    }
                    label={getOptionLabel(option)}
                />
            </AppPressable>
        )
    }

    return (
        <>
            <ActionRow
                icon={icon}
                label={label}
                value={getOptionLabel(value)}
                onPress={() => setIsDialogOpen(true)}
            />
            {isDialogOpen && (
                <AppDialog
                    title={label}
                    onDismiss={closeDialog}
                    actions={
                        <AppButton
                            variant="text"
                            label={t('common.cancel')}
                            onPress={closeDialog}
                        />
                    }>
                    <View role="radiogroup">{options.map(renderOption)}</View>
                </AppDialog>
            )}
        </>
    )
}
