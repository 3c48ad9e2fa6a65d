import { DiscardDialog } from '../../components/molecules/DiscardDialog'
import { Keyboard } from 'react-native'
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
            <DiscardDialog
                onDiscard={() => navigation.dispatch(blockedAction)}
                onCancel={() => setBlockedAction(null)}
            />
        )
    )
}
