import { type FrameAnalysis, createFrameAnalyzer } from '../frame-analyzer'

export type CalibrationFailure =
    'noisy' | 'noSignal' | 'tooQuiet' | 'dropsNotHeard'

export type StepOutcome<Result> =
    | { status: 'ok'; result: Result }
    | { status: 'failed'; reason: CalibrationFailure }

export interface StepUpdate<Result> {
    /** From 0 to 1, for the level meter. */
    level: number
    /** Whole seconds of silence, or sounds heard, up to the step's target. */
    progress: number
    /** Null until the step ends; constant from then on. */
    outcome: StepOutcome<Result> | null
}

export interface CalibrationStep<Result> {
    processFrame(frame: Int16Array): StepUpdate<Result>
    /** Ends the step with what it has heard, as at the end of a file. */
    finish(): StepOutcome<Result>
}

export interface StepStatus {
    progress: number
    isComplete: boolean
}

export function createCalibrationStep<Result>(
    recordFrame: (analysis: FrameAnalysis) => StepStatus,
    evaluateOutcome: () => StepOutcome<Result>,
): CalibrationStep<Result> {
    const { analyzeFrame } = createFrameAnalyzer()
    let progress = 0
    let outcome: StepOutcome<Result> | null = null

    function finish(): StepOutcome<Result> {
        outcome ??= evaluateOutcome()
        return outcome
    }

    function processFrame(frame: Int16Array): StepUpdate<Result> {
        const analysis = analyzeFrame(frame)
        if (!outcome) {
            const status = recordFrame(analysis)
            progress = status.progress
            if (status.isComplete) {
                finish()
            }
        }
        return { level: analysis.level, progress, outcome }
    }

    return { processFrame, finish }
}
