import type { ReactElement } from 'react'
import {
    type ConditionName,
    simulatedConditions,
} from '../stand-ins/simulated-conditions'

const CONDITION_LABELS: [ConditionName, string][] = [
    ['isMicrophoneReal', 'Real microphone'],
    ['isPermissionRefused', 'Refuse permissions'],
    ['isMailAppMissing', 'No mail app'],
    ['isSettingsCrashing', 'Crash Settings'],
    ['isWriteFailing', 'Fail writes'],
    ['isReadFailing', 'Fail reads'],
    ['isReadStalled', 'Stall reads'],
    ['isSoundAccelerated', 'Accelerate sound'],
]

export function ConditionControls(): ReactElement {
    return (
        <fieldset>
            <legend>Conditions</legend>
            {CONDITION_LABELS.map(([name, label]) => (
                <label key={name}>
                    <input
                        type="checkbox"
                        onChange={event => {
                            simulatedConditions[name] = event.target.checked
                        }}
                    />
                    {label}
                </label>
            ))}
        </fieldset>
    )
}
