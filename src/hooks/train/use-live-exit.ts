import type { LiveSession } from '../../services/data/live-session'
import type { StackNavigation } from '../../types/navigation'
import {
    type NavigationAction,
    StackActions,
    useNavigation,
    usePreventRemove,
} from '@react-navigation/native'
import { useEffect, useState } from 'react'

interface LiveExit {
    /** Stops the session and, once it is saved, dispatches `action`, which defaults to opening the summary. */
    requestExit: (action?: NavigationAction) => Promise<void>
    /** True after `requestExit` could not save. */
    isBlocked: boolean
    cancelExit: () => void
    exitWithoutSaving: () => void
}

/** Routes every way out of the live screen, Android's back button included, through Stop. */
export function useLiveExit(session: LiveSession): LiveExit {
    const navigation = useNavigation<StackNavigation>()
    const [exitAction, setExitAction] = useState<NavigationAction | null>(null)
    const [isBlocked, setIsBlocked] = useState(false)

    async function requestExit(action?: NavigationAction): Promise<void> {
        const isSaved = await session.stopSession()
        setIsBlocked(!isSaved)
        if (isSaved) {
            const summaryAction = StackActions.replace('SessionSummary', {
                sessionId: session.getRecordedSessionId(),
            })
            setExitAction(
                currentAction => currentAction ?? action ?? summaryAction,
            )
        }
    }

    usePreventRemove(exitAction === null, () => requestExit())

    useEffect(() => {
        if (exitAction) {
            navigation.dispatch(exitAction)
        }
    }, [exitAction, navigation])

    return {
        requestExit,
        isBlocked,
        cancelExit: () => setIsBlocked(false),
        exitWithoutSaving: () => setExitAction(StackActions.popToTop()),
    }
}
