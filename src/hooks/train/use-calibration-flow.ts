import { useServices } from '../use-services'
import {
    type CalibrationFlow,
    createCalibrationFlow,
} from '../../services/data/calibration-flow'
import { useEffect, useState } from 'react'

/** Unmounting releases the microphone. */
export function useCalibrationFlow(): CalibrationFlow {
    const services = useServices()
    const [flow] = useState(() => createCalibrationFlow(services))
    useEffect(() => flow.closeMicrophone, [flow])
    return flow
}
