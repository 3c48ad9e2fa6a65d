import { DeleteTrickDialog } from '../../components/molecules/tricks/DeleteTrickDialog'
import { IconAction } from '../../components/atoms/IconAction'
import type { StackNavigation } from '../../types/navigation'
import type { TrickDetail } from '../../hooks/tricks/use-trick-detail'
import { useDeleteTrick } from '../../hooks/tricks/use-delete-trick'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { type ReactElement, useState } from 'react'

/** The Edit and Delete buttons in the header of a custom trick. */
export function CustomTrickActions({
    trick,
    attemptCount,
}: TrickDetail): ReactElement {
    const { t } = useTranslation()
    const navigation = useNavigation<StackNavigation>()
    const deleteMutation = useDeleteTrick()
    const [isDialogOpen, setIsDialogOpen] = useState(false)
    const trickId = trick.id

    return (
        <>
            {!trick.deleted && (
                <IconAction
                    icon="pencil-outline"
                    accessibilityLabel={t('tricks.detail.edit')}
                    onPress={() =>
                        navigation.navigate('TrickEditor', { trickId })
                    }
                />
            )}
            <IconAction
                icon="trash-can-outline"
                accessibilityLabel={t('tricks.detail.delete')}
                onPress={() => setIsDialogOpen(true)}
            />
            {isDialogOpen && (
                <DeleteTrickDialog
                    trick={trick}
                    attemptCount={attemptCount}
                    onCancel={() => setIsDialogOpen(false)}
                    onDelete={({ includesHistory }) => {
                        setIsDialogOpen(false)
                        deleteMutation.mutate(
                            { trickId, includesHistory },
                            navigation.goBack,
                        )
                    }}
                />
            )}
        </>
    )
}
