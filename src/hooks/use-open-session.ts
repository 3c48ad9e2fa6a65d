import type { StackNavigation } from '../types/navigation'
import { useNavigation } from '@react-navigation/native'

/** Returns a function that opens the summary of a stored session. */
export function useOpenSession(): (sessionId: string) => void {
    const navigation = useNavigation<StackNavigation>()
    return sessionId => navigation.navigate('SessionSummary', { sessionId })
}
