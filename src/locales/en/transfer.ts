export const transfer = {
    customTrickCount_one: '{{count}} custom trick',
    customTrickCount_other: '{{count}} custom tricks',
    export: {
        preparing: 'Preparing the file',
        share: 'Share file',
        save: 'Save to files',
        saved: 'Your history has been saved.',
        readFailed: 'Your history could not be read.',
        writeFailed:
            'The file could not be written. Check that your phone has free space.',
    },
    import: {
        introTitle: 'Bring your history back',
        introMessage:
            'Choose a file exported by Dropless. You will see what is in it before anything changes.',
        chooseFile: 'Choose file',
        chooseAnother: 'Choose another file',
        checking: 'Checking the file',
        importing: 'Importing your history',
        stillImporting: 'Wait a moment: the import is still running.',
        exportedOn: 'Exported {{date}}',
        onThisPhone: 'On this phone now: {{storedCounts}}.',
        noHistory: 'This phone has no history yet.',
        chooseMode: 'Merge or replace?',
        merge: 'Merge',
        mergeHint: 'Keeps what is on this phone and adds what is new.',
        replace: 'Replace',
        replaceHint:
            'Deletes the history on this phone and keeps only the file’s.',
        replaceTitle: 'Replace your history?',
        replaceMessage:
            'The file’s history and calibrations will take the place of those on this phone. This cannot be undone.',
        replaceConfirm: 'Replace history',
        writeFailed:
            'The import failed, and nothing has been changed. Check that your phone has free space.',
        doneTitle: 'History imported',
        doneMessage: 'Your records, streak and charts are up to date.',
        nothingNewTitle: 'Nothing new to add',
        nothingNewMessage:
            'The file has no training that this phone is missing.',
        result: 'Result',
        none: 'Nothing',
        added: 'Added',
        skipped: 'Skipped as duplicate or empty',
        rejectedTitle: 'This file cannot be imported',
        unchanged: 'Your history has not been changed.',
    },
    fileErrors: {
        unreadable:
            'The file could not be read. If it is in cloud storage, download it first.',
        tooLarge: 'The file is larger than the limit of {{maxSizeMb}} MB.',
        notText:
            'The file is not UTF-8 text. Choose the .json file that Dropless exported.',
        empty: 'The file is empty.',
        notJson:
            'The file is not in JSON format. Choose the .json file that Dropless exported.',
        damaged:
            'The file is incomplete or damaged: it is not valid JSON. Export or copy it again.',
        wrongFormat:
            'The file is not a juggling history. Choose the .json file that Dropless exported.',
        newerVersion:
            'The file is from a newer version of Dropless. Update the app to import it.',
    },
    fieldName: 'Field {{field}}',
    subjects: {
        file: 'The file',
        props: 'Prop {{position}}',
        customTricks: 'Custom trick {{position}}',
        sessions: 'Session {{position}}',
        attempts: 'Attempt {{position}}',
    },
    /** Each completes a sentence that starts with one of `subjects`. */
    fieldErrors: {
        missingField: 'is missing a required field.',
        invalidValue: 'has an invalid value.',
        invalidDate:
            'has a date that is impossible or not in full ISO 8601 form.',
        invalidNumber: 'has an impossible number.',
        textTooLong: 'has text that is too long.',
        invalidSiteswap: 'has an invalid siteswap.',
        duplicateId: 'has the same id as an earlier one.',
        builtInId: 'has the id of a built-in trick.',
        unknownTrick: 'refers to an unknown trick.',
        unknownSession: 'belongs to a session that is not in the file.',
        trickMismatch: 'has a different trick than its session.',
        endsBeforeStart: 'ends before it starts.',
    },
}
