export const settings = {
    reminder: {
        section: 'Reminder',
        toggle: 'Daily reminder',
        hint: 'Skips days you have already trained',
        time: 'Time',
        timeTitle: 'Reminder time',
        notificationTitle: 'Time to juggle',
        notificationBody: 'No training yet today. A few minutes are enough.',
        permissionRefused: 'The reminder needs notifications to be allowed.',
        openSettings: 'Open settings',
        permissionLost:
            'The daily reminder was turned off because notifications are not allowed.',
        turnOn: 'Turn on',
        updateFailed: 'The daily reminder could not be updated.',
    },
    counting: {
        section: 'Counting',
        calibratedOn: 'Calibrated {{date}}',
        calibrate: 'Calibrate',
        loadFailed: 'Your calibrations could not be loaded.',
        sensitivity: 'Sensitivity',
        sensitivities: { low: 'Low', normal: 'Normal', high: 'High' },
        sensitivityHint:
            'Raise it if catches are missed, lower it if other sounds count',
        haptics: 'Tap on each catch',
        hapticsHint: 'A light vibration as the count goes up',
    },
    app: {
        section: 'App',
        language: 'Language',
        languages: { system: 'System', en: 'English', pl: 'Polski' },
        theme: 'Theme',
        themes: { dark: 'Dark', light: 'Light', system: 'System' },
    },
    data: {
        section: 'Your data',
        export: 'Export history',
        exportHint: 'Keep a copy or move to a new phone',
        import: 'Import history',
        importHint: 'From a file exported by Dropless',
        deleteAll: 'Delete all data',
        deleteTitle: 'Delete all data?',
        deleteMessage:
            'Every session, attempt, custom trick and calibration will be deleted from this phone. Your language, theme and reminder stay. This cannot be undone, so export first to keep a copy.',
        deleteConfirm: 'Delete all',
        deleted: 'All data has been deleted.',
        deleteFailed: 'That did not work, and nothing has been deleted.',
    },
    about: {
        section: 'About',
        rate: 'Rate Dropless',
        noStore: 'The app store could not be opened.',
        write: 'Write to the author',
        noMailTitle: 'No mail app found',
        noMailMessage: 'You can write to this address from any other device:',
        version: 'Version',
        audioPrivacy:
            'Sound is analysed on this phone and is never recorded, stored or sent.',
        historyPrivacy:
            'Your history stays on this phone and in your own backups. No account, no ads, no internet.',
    },
}
