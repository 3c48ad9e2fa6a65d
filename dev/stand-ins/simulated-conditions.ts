/** Conditions of a phone that the panel switches and the stand-ins obey. */
export const simulatedConditions = {
    isMicrophoneReal: false,
    isPermissionRefused: false,
    isReadFailing: false,
    isReadStalled: false,
    isWriteFailing: false,
    isMailAppMissing: false,
    isSettingsCrashing: false,
    isSoundAccelerated: false,
}

export type ConditionName = keyof typeof simulatedConditions
