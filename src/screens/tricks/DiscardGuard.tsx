import { ConfirmDialog } from '../../components/molecules/ConfirmDialog'
import { Keyboard } from 'react-native'
import { useTranslation } from 'react-i18next'
import {
    type NavigationAction,
    useNavigation,
    usePreventRemove,
} from '@react-navigation/native'
import { type ReactElement, useState } from 'react'

interface DiscardGuardProps {
    hasUnsavedChanges: boolean
}

/** Asks before the screen closes by a button, Android's back button or iOS's back gesture. */
export function DiscardGuard({
    hasUnsavedChanges,
}: DiscardGuardProps): ReactElement | null {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
        null,
    )

    usePreventRemove(hasUnsavedChanges, ({ data }) => {
        Keyboard.dismiss()
        setBlockedAction(data.action)
    })

    return (
        blockedAction && (
            <ConfirmDialog
                title={t('tricks.editor.discard.title')}
                message={t('tricks.editor.discard.message')}
                confirmLabel={t('tricks.editor.discard.confirm')}
                cancelLabel={t('tricks.editor.discard.cancel')}
                onConfirm={() => navigation.dispatch(blockedAction)}
                onCancel={() => setBlockedAction(null)}
            />
        )
    )
}
