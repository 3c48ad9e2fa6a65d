import type { StackNavigation } from '../types/navigation'
import { useNavigation } from '@react-navigation/native'
import { useUpdateSettings } from './use-update-settings'

/** Returns a function that selects a trick and returns to the Train tab. */
export function useTrainTrick(): (trickId: string) => void {
    const navigation = useNavigation<StackNavigation>()
    const settingsMutation = useUpdateSettings()
    return trickId =>
        settingsMutation.mutate({ selectedTrickId: trickId }, () =>
            navigation.popTo('Main', { screen: 'Train' }),
        )
}
