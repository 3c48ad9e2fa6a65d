import { ChipGroup } from '../../molecules/ChipGroup'
import { FormTextField } from '../../molecules/FormTextField'
import { SectionHeader } from '../../molecules/SectionHeader'
import { SiteswapFeedback } from '../../molecules/tricks/SiteswapFeedback'
import { TrickPreviewCard } from './TrickPreviewCard'
import { spacing } from '../../../theme/metrics'
import { translateSiteswapError } from '../../../locales/siteswap-error'
import { useTranslation } from 'react-i18next'
import {
    DIFFICULTIES,
    MAX_NAME_LENGTH,
    MAX_NOTES_LENGTH,
    type TrickFields,
} from '../../../models/trick'
import { type ReactElement, useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import {
    type TrickFormValues,
    getSuggestedPropCount,
    parseSiteswapInput,
} from '../../../models/trick-form'
import {
    type UseFormReturn,
    useController,
    useFormState,
    useWatch,
} from 'react-hook-form'

const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true }

interface TrickFormFieldsProps {
    form: UseFormReturn<TrickFormValues, unknown, TrickFields>
}

export function TrickFormFields({
    form: { control, setFocus, setValue },
}: TrickFormFieldsProps): ReactElement {
    const { t } = useTranslation()
    const difficultyOptions = DIFFICULTIES.map(value => ({
        value,
        label: t(`common.difficulties.${value}`),
    }))
    const { errors } = useFormState({ control })
    const { field: propCountField } = useController({
        control,
        name: 'propCount',
    })
    const { field: difficultyField } = useController({
        control,
        name: 'difficulty',
    })
    const siteswapInput = parseSiteswapInput(
        useWatch({ control, name: 'siteswap' }),
    )
    const scrollViewRef = useRef<ScrollView>(null)
    const isEditingNotesRef = useRef(false)
    const nameErrorMessage =
        errors.name?.type === 'too_big'
            ? t('tricks.editor.tooLong', { count: MAX_NAME_LENGTH })
            : t('tricks.editor.nameRequired')

    function applySuggestedPropCount(siteswapText: string): void {
        const propCount = getSuggestedPropCount(
            parseSiteswapInput(siteswapText),
        )
        if (propCount !== null) {
            propCountField.onChange(propCount)
        }
    }

    /** The notes are the last field, and the keyboard covers them when it shrinks the viewport. */
    function scrollToFocusedNotes(): void {
        if (isEditingNotesRef.current) {
            scrollViewRef.current?.scrollToEnd()
        }
    }

    function setIsEditingNotes(isEditingNotes: boolean): void {
        isEditingNotesRef.current = isEditingNotes
        scrollToFocusedNotes()
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            onLayout={scrollToFocusedNotes}
            onContentSizeChange={scrollToFocusedNotes}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            <FormTextField
                control={control}
                name="name"
                label={t('tricks.editor.name')}
                errorMessage={errors.name && nameErrorMessage}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('siteswap')}
            />
            <View style={styles.group}>
                <FormTextField
                    control={control}
                    name="siteswap"
                    label={t('tricks.editor.siteswap')}
                    errorMessage={
                        siteswapInput.status === 'invalid'
                            ? translateSiteswapError(t, siteswapInput)
                            : undefined
                    }
                    keyboardType="numbers-and-punctuation"
                    autoCapitalize="none"
                    autoComplete="off"
                    autoCorrect={false}
                    returnKeyType="done"
                    onChangeText={applySuggestedPropCount}
                />
                <SiteswapFeedback
                    input={siteswapInput}
                    onUseReordering={siteswap =>
                        setValue('siteswap', siteswap, USER_EDIT_OPTIONS)
                    }
                />
            </View>
            <TrickPreviewCard
                siteswapInput={siteswapInput}
                chosenPropCount={propCountField.value}
                onChangePropCount={propCountField.onChange}
            />
            <View style={styles.group}>
                <SectionHeader title={t('tricks.difficulty')} />
                <ChipGroup
                    accessibilityLabel={t('tricks.difficulty')}
                    options={difficultyOptions}
                    value={difficultyField.value}
                    onChange={difficultyField.onChange}
                />
            </View>
            <FormTextField
                control={control}
                name="notes"
                label={t('tricks.notes')}
                errorMessage={
                    errors.notes &&
                    t('tricks.editor.tooLong', { count: MAX_NOTES_LENGTH })
                }
                multiline
                onFocus={() => setIsEditingNotes(true)}
                onBlur={() => setIsEditingNotes(false)}
                contentStyle={styles.notes}
            />
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
    group: { gap: spacing.xs },
    // The maximum fits above the keyboard of a small phone; longer notes scroll inside the field.
    notes: { minHeight: 112, maxHeight: 136 },
})
