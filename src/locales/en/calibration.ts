export const calibration = {
    titles: {
        balls: 'Calibrate balls',
        clubs: 'Calibrate clubs',
        rings: 'Calibrate rings',
    },
    steps: {
        prop: {
            name: 'Prop',
            title: 'What are you juggling?',
            instruction:
                'Lay the phone a metre or two away. The next three steps run by themselves and take under a minute.',
        },
        silence: {
            name: 'Silence',
            title: 'Stay quiet for 10 seconds',
            instruction:
                'Keep still while Dropless learns how this room sounds.',
        },
        catches: {
            name: 'Catches',
            title: 'Make 10 catches',
            instruction:
                'Stand where you will train and juggle as you normally do.',
        },
        drops: {
            name: 'Drops',
            title: 'Drop a prop 3 times',
            instruction:
                'Let it fall from hand height, with a short pause after each drop.',
        },
    },
    stepStatuses: {
        complete: 'done',
        current: 'current step',
        upcoming: 'to do',
    },
    begin: 'Begin',
    countdown: 'Get ready',
    target: 'of {{target}}',
    meter: 'What the phone hears',
    privacy: 'Sound is never recorded or sent anywhere.',
    restartStep: 'Restart this step',
    finishAnyway: 'Finish anyway',
    failures: {
        noisy: {
            title: 'That was not quiet enough',
            message: 'Keep still, and pause any music or talking.',
        },
        noSignal: {
            title: 'The microphone is silent',
            message:
                'Check that it is not covered, muted or used by another app.',
        },
        tooQuiet: {
            title: 'Too quiet, move phone closer',
            message: 'Fewer than 8 catches were heard clearly.',
        },
        dropsNotHeard: {
            title: 'No drops heard',
            message:
                'Soft props on carpet can land without a sound. You can finish anyway: attempts will then end on silence.',
        },
        interrupted: {
            title: 'Calibration paused',
            message:
                'Listening stopped because of a call, a lost microphone or leaving the app.',
        },
    },
    complete: {
        title: 'Calibration complete',
        message:
            'Calibrate again when you change props or train somewhere new.',
    },
}
