import type { Calibration } from './calibration'
import type { CalibrationFailure } from '../detection/calibration/calibration-step'

export const CALIBRATION_STEP_NAMES = [
    'prop',
    'silence',
    'catches',
    'drops',
] as const

export type CalibrationStepName = (typeof CALIBRATION_STEP_NAMES)[number]
export type ListeningStepName = Exclude<CalibrationStepName, 'prop'>

/** What the calibration screen shows. */
export interface CalibrationState {
    stepName: CalibrationStepName
    /** The microphone is closed while the flow is `waiting` for the user. */
    phase: 'waiting' | 'countdown' | 'listening'
    countdownSeconds: number
    /** Whole seconds of silence, or sounds heard. */
    progress: number
    /** Why the current step is about to be repeated. */
    failure: CalibrationFailure | 'interrupted' | null
    /** The result, once every step is complete. */
    calibration: Calibration | null
}
