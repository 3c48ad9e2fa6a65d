export const live = {
    listening: 'Listening',
    paused: 'Paused',
    stop: 'Stop',
    resume: 'Resume',
    finish: 'Finish',
    ready: 'Ready when you are',
    lastAttempt: 'Last attempt',
    thisSession: 'This session',
    noAttempts:
        'A drop or 3 seconds of silence ends an attempt. Each one appears here.',
    noRecord: 'Your first attempt sets the record',
    remaining: '{{catches}} more for a new record',
    ahead: '{{gain}} past your record. Keep going!',
    recordToBeat: 'Record to beat',
    pauseReasons: {
        interrupted:
            'The microphone was lost, perhaps to a call. Resume when you are ready.',
        background: 'Dropless stops listening when you leave the app.',
        idle: 'Paused after 5 minutes without juggling. The break does not count as training time.',
    },
    tooLoud: 'It is too loud here to hear every catch.',
    tapAudible:
        'The microphone hears the haptic tap, so it is off for this session.',
    unsaved: {
        notice: 'Your latest attempts are not saved yet.',
        title: 'Attempts not saved',
        message:
            'Check that your phone has free space and try again. If you leave now, the unsaved attempts are lost.',
        stay: 'Stay',
        leave: 'Leave anyway',
    },
}
