import { useNavigation } from '@react-navigation/native'
import { useServices } from './use-services'
import type {
    ListeningRequest,
    StackNavigation,
    StackRoutes,
} from '../types/navigation'

type ListeningRoute =
    | ['Calibration', StackRoutes['Calibration']]
    | ['LiveSession', StackRoutes['LiveSession']]

export function getListeningRoute({
    propId,
    trickId,
    needsCalibration,
}: ListeningRequest): ListeningRoute {
    return needsCalibration || trickId === undefined
        ? ['Calibration', { propId, trickId }]
        : ['LiveSession', { propId, trickId }]
}

/** Returns a function that opens a calibration or live session, by way of the permission screen if needed. */
export function useStartListening(): (
    request: ListeningRequest,
) => Promise<void> {
    const navigation = useNavigation<StackNavigation>()
    const { permissions } = useServices()

    return async request => {
        const status = await permissions.checkPermission('microphone')
        if (status === 'granted') {
            navigation.navigate(...getListeningRoute(request))
        } else {
            navigation.navigate('MicrophoneAccess', {
                request,
                isDenied: status === 'denied',
            })
        }
    }
}
