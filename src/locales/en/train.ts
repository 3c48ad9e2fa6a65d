export const train = {
    start: 'Start',
    streak_one: '{{count}}-day streak',
    streak_other: '{{count}}-day streak',
    change: 'Change',
    changeTrick: 'Change trick',
    bestToday: 'Best today',
    prop: 'Prop',
    logAttempt: 'Log an attempt by hand',
    noTrick: {
        title: 'Pick a trick',
        message:
            'Choose what to practise, and Dropless will count your catches.',
        action: 'Browse tricks',
    },
    microphone: {
        title: 'Dropless counts by ear',
        message:
            'Allow the microphone so it can hear your catches. Sound is analysed on this phone and never recorded or sent anywhere.',
        denied: 'Microphone access is off. Turn it on in the system settings.',
        allow: 'Allow microphone',
    },
    withProp: { balls: 'with balls', clubs: 'with clubs', rings: 'with rings' },
    recordTitles: {
        trick: {
            first: 'First record',
            improved: 'New record',
            longest: 'Longest run yet',
        },
        prop: {
            first: 'First record {{withProp}}',
            improved: 'New best {{withProp}}',
            longest: 'Longest run {{withProp}}',
        },
    },
    attemptForm: {
        logTitle: 'Log an attempt',
        addTitle: 'Add attempt',
        editTitle: 'Correct attempt',
        catches: 'Catches',
        seconds: 'Seconds (optional)',
        catchesError: 'Enter a whole number from 0 to 1,000,000.',
        secondsError: 'Enter seconds, such as 12.5. The limit is 24 hours.',
        decimalSeparator: '.',
        previousDay: 'Previous day',
        nextDay: 'Next day',
    },
    summary: {
        title: 'Session summary',
        best: 'Best',
        average: 'Average',
        totalTime: 'Total time',
        catchUnit_one: 'catch',
        catchUnit_other: 'catches',
        catchGain: '{{unit}}, {{gain}} more than before',
        firstCatches: '{{unit}}: the number to beat',
        previousDuration: 'Previous best: {{duration}}',
        deleteAttempt: {
            title: 'Delete this attempt?',
            message: 'Your records and charts will be worked out without it.',
            lastMessage: 'It is the only attempt, so the session goes with it.',
        },
        deleteSession: {
            action: 'Delete session',
            title: 'Delete this session?',
            message_one:
                'Its attempt will be deleted too. This cannot be undone.',
            message_other:
                'Its {{count}} attempts will be deleted too. This cannot be undone.',
        },
        empty: {
            title: 'No attempts this time',
            message:
                'An attempt needs at least 3 catches. If you did juggle, move the phone closer or calibrate again.',
        },
        deleted: {
            title: 'This session is gone',
            message: 'It has been deleted from your history.',
        },
    },
}
