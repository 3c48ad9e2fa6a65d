import { AppButton } from '../../components/atoms/AppButton'
import { ButtonRow } from '../../components/molecules/ButtonRow'
import { DiscardGuard } from './DiscardGuard'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'
import type { Trick } from '../../models/trick'
import { TrickFormFields } from '../../components/organisms/tricks/TrickFormFields'
import { TrickLoader } from './TrickLoader'
import { useForm } from 'react-hook-form'
import { useNavigation } from '@react-navigation/native'
import { useSaveTrick } from '../../hooks/tricks/use-save-trick'
import { useTranslation } from 'react-i18next'
import { zodResolver } from '@hookform/resolvers/zod'
import { type ReactElement, useEffect, useState } from 'react'
import type { StackNavigation, StackScreenProps } from '../../types/navigation'
import { getTrickFormValues, trickFormSchema } from '../../models/trick-form'

interface TrickEditorProps {
    /** Without `trick` the editor creates one. */
    trick?: Trick
}

function TrickEditor({ trick }: TrickEditorProps): ReactElement {
    const { t } = useTranslation()
    const navigation = useNavigation<StackNavigation>()
    const { mutate: saveTrick, cancelRetry, isPending } = useSaveTrick()
    const [savedTrickId, setSavedTrickId] = useState<string | null>(null)
    const form = useForm({
        resolver: zodResolver(trickFormSchema),
        mode: 'onChange',
        // `trick` can be a cached version that a reload replaces.
        values: getTrickFormValues(trick),
        resetOptions: { keepDirtyValues: true },
    })
    const { formState, handleSubmit, subscribe } = form
    const isNewTrick = trick === undefined
    const isSaved = savedTrickId !== null

    // The retry of a failed save holds the submitted values, which an edit makes obsolete.
    useEffect(
        () => subscribe({ formState: { values: true }, callback: cancelRetry }),
        [subscribe, cancelRetry],
    )

    // Closing waits for the render that disables DiscardGuard.
    useEffect(() => {
        if (savedTrickId === null) {
            return
        }
        if (isNewTrick) {
            navigation.replace('TrickDetail', { trickId: savedTrickId })
        } else {
            navigation.goBack()
        }
    }, [savedTrickId, isNewTrick, navigation])

    const submitForm = handleSubmit(fields =>
        saveTrick({ trickId: trick?.id, fields }, setSavedTrickId),
    )

    return (
        <ScreenLayout
            title={
                isNewTrick
                    ? t('tricks.editor.createTitle')
                    : t('tricks.editor.editTitle')
            }
            onClose={navigation.goBack}
            isScrollable={false}
            footer={
                <ButtonRow>
                    <AppButton
                        variant="outlined"
                        label={t('common.cancel')}
                        onPress={navigation.goBack}
                    />
                    <AppButton
                        label={t('common.save')}
                        isLoading={isPending || isSaved}
                        onPress={submitForm}
                    />
                </ButtonRow>
            }>
            <TrickFormFields form={form} />
            <DiscardGuard hasUnsavedChanges={formState.isDirty && !isSaved} />
        </ScreenLayout>
    )
}

export function TrickEditorScreen({
    route,
}: StackScreenProps<'TrickEditor'>): ReactElement {
    const { trickId } = route.params
    if (trickId === undefined) {
        return <TrickEditor />
    }
    return (
        <TrickLoader trickId={trickId}>
            {({ trick }) => <TrickEditor trick={trick} />}
        </TrickLoader>
    )
}
