import {
    type PropCalibration,
    saveCalibration,
} from '../../services/data/props'
import { type StoredMutation, useStoredMutation } from '../use-stored-mutation'

export function useSaveCalibration(): StoredMutation<PropCalibration> {
    return useStoredMutation(saveCalibration)
}
