import { AppButton } from '../../atoms/AppButton'
import { AppDialog } from '../../molecules/AppDialog'
import type { AttemptResult } from '../../../models/attempt'
import { DiscardDialog } from '../../molecules/DiscardDialog'
import { FormTextField } from '../../molecules/FormTextField'
import { StyleSheet } from 'react-native'
import { attemptFormSchema } from '../../../models/attempt-form'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { zodResolver } from '@hookform/resolvers/zod'
import { type ReactElement, type ReactNode, useState } from 'react'

interface AttemptFormDialogProps {
    title: string
    initialResult?: AttemptResult
    onSave: (result: AttemptResult) => void
    onCancel: () => void
    onDelete?: () => void
    /** Shown above the fields. */
    children?: ReactNode
}

export function AttemptFormDialog({
    title,
    initialResult,
    onSave,
    onCancel,
    onDelete,
    children,
}: AttemptFormDialogProps): ReactElement {
    const { t } = useTranslation()
    const { control, formState, handleSubmit, setFocus } = useForm({
        resolver: zodResolver(attemptFormSchema),
        defaultValues: initialResult
            ? {
                  catches: String(initialResult.catches),
                  seconds: String(initialResult.durationMs / 1000).replace(
                      '.',
                      t('train.attemptForm.decimalSeparator'),
                  ),
              }
            : { catches: '', seconds: '' },
    })
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
    const submitForm = handleSubmit(result => onSave(result))

    if (isConfirmingDiscard) {
        return (
            <DiscardDialog
                onDiscard={onCancel}
                onCancel={() => setIsConfirmingDiscard(false)}
            />
        )
    }
    return (
        <AppDialog
            title={title}
            onDismiss={
                formState.isDirty
                    ? () => setIsConfirmingDiscard(true)
                    : onCancel
            }
            actions={
                <>
                    {onDelete && (
                        <AppButton
                            variant="text"
                            isDestructive
                            label={t('common.delete')}
                            onPress={onDelete}
                            style={styles.deleteButton}
                        />
                    )}
                    <AppButton
                        variant="text"
                        label={t('common.cancel')}
                        onPress={onCancel}
                    />
                    <AppButton
                        variant="text"
                        label={t('common.save')}
                        onPress={submitForm}
                    />
                </>
            }>
            {children}
            <FormTextField
                control={control}
                name="catches"
                label={t('train.attemptForm.catches')}
                errorMessage={
                    formState.errors.catches &&
                    t('train.attemptForm.catchesError')
                }
                backgroundColor="surface"
                inputMode="numeric"
                onSubmitEditing={() => setFocus('seconds')}
            />
            <FormTextField
                control={control}
                name="seconds"
                label={t('train.attemptForm.seconds')}
                errorMessage={
                    formState.errors.seconds &&
                    t('train.attemptForm.secondsError')
                }
                backgroundColor="surface"
                inputMode="decimal"
                onSubmitEditing={() => submitForm()}
            />
        </AppDialog>
    )
}

const styles = StyleSheet.create({
    deleteButton: { marginRight: 'auto' },
})
