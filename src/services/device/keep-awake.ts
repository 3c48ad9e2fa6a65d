import type { KeepAwake } from '../../types/app-services'
import {
    activateKeepAwake,
    deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake'

export const keepAwake: KeepAwake = {
    activate: activateKeepAwake,
    deactivate: deactivateKeepAwake,
}
