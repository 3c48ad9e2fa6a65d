export const common = {
    tabs: {
        Train: 'Train',
        Tricks: 'Tricks',
        Progress: 'Progress',
        Settings: 'Settings',
    },
    props: { balls: 'Balls', clubs: 'Clubs', rings: 'Rings' },
    difficulties: {
        beginner: 'Beginner',
        intermediate: 'Intermediate',
        advanced: 'Advanced',
    },
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    openSettings: 'Open settings',
    retry: 'Try again',
    save: 'Save',
    share: 'Share',
    loading: 'Loading',
    today: 'Today',
    yesterday: 'Yesterday',
    record: 'Record',
    longest: 'Longest',
    calibrated: 'Calibrated',
    notCalibrated: 'Not calibrated',
    recalibrate: 'Recalibrate',
    attemptOrdinal: 'Attempt {{ordinal}}',
    catchCount_one: '{{count}} catch',
    catchCount_other: '{{count}} catches',
    attemptCount_one: '{{count, number}} attempt',
    attemptCount_other: '{{count, number}} attempts',
    sessionCount_one: '{{count, number}} session',
    sessionCount_other: '{{count, number}} sessions',
    propCount_one: '{{count}} prop',
    propCount_other: '{{count}} props',
    writeFailed:
        'That could not be saved. Check that your phone has free space.',
    discard: {
        title: 'Discard changes?',
        message: 'What you entered has not been saved.',
        confirm: 'Discard',
        cancel: 'Keep editing',
    },
    failures: {
        load: {
            title: 'This could not be loaded',
            message: 'Nothing has been changed or lost.',
        },
        database: {
            title: 'Your history will not open',
            message:
                'It has not been changed or deleted. Check that your phone has free space, or restart it, and try again.',
        },
        newerVersion: {
            title: 'Dropless needs an update',
            message:
                'Your history was saved by a newer version. Update the app to open it. Nothing has been changed.',
        },
        crash: {
            title: 'We dropped that one',
            message:
                'Something went wrong on this screen. Your saved training is safe.',
        },
    },
}
