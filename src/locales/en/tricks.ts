export const tricks = {
    difficulty: 'Difficulty',
    propCount: 'Number of props',
    notes: 'Notes',
    list: {
        search: 'Search by name or siteswap',
        clearSearch: 'Clear search',
        allDifficulties: 'All',
        props: 'Props',
        sections: {
            custom: 'Custom',
            beginner: 'Beginner',
            intermediate: 'Intermediate',
            advanced: 'Advanced',
        },
        add: 'Add a trick',
        selected: 'Selected',
        siteswap: 'Siteswap',
        noRecord: 'No record',
        noCustomTricks: {
            title: 'Add your own trick',
            message:
                'Track any pattern or routine, with or without a siteswap.',
        },
        noResults: {
            title: 'No tricks found',
            message: 'Try another search or filter, or add the trick yourself.',
            showAll: 'Show all tricks',
        },
    },
    picture: {
        animation: 'Animation of a juggler performing siteswap {{siteswap}}',
        diagram: 'Diagram of the throws in siteswap {{siteswap}}',
    },
    viewer: {
        view: 'View',
        animation: 'Animation',
        diagram: 'Diagram',
        diagramLegend:
            'Time runs from left to right, with a line for each hand and a colour for each prop.',
        halfSpeed: 'Half speed',
        halfSpeedFactor: '0.5×',
        pause: 'Pause animation',
        play: 'Play animation',
        noSiteswap: 'Without a siteswap there is no animation.',
        unsupportedSiteswap: 'This notation cannot be animated.',
    },
    detail: {
        customTitle: 'Custom trick',
        tip: 'Tip',
        train: 'Train this',
        share: 'Share progress',
        edit: 'Edit trick',
        delete: 'Delete trick',
        hidden: 'You deleted this trick and kept its history. Restore it to train it again.',
        restore: 'Restore',
        missing: {
            title: 'This trick is gone',
            message: 'It was deleted together with its history.',
        },
    },
    deletion: {
        title: 'Delete this trick?',
        untrainedMessage: 'It has no attempts. Deleting it cannot be undone.',
        trainedMessage_one:
            'It has {{count}} attempt. Delete its history too? If you keep it, the trick leaves your list, but its records and practice days stay in Progress.',
        trainedMessage_other:
            'It has {{count}} attempts. Delete its history too? If you keep it, the trick leaves your list, but its records and practice days stay in Progress.',
        keepHistory: 'Delete trick only',
        deleteHistory: 'Delete history too',
        hiddenTitle: 'Delete its history too?',
        hiddenMessage_one:
            'This deletes {{count}} attempt for good, and may shorten your streak.',
        hiddenMessage_other:
            'This deletes {{count}} attempts for good, and may shorten your streak.',
    },
    editor: {
        createTitle: 'New trick',
        editTitle: 'Edit trick',
        name: 'Name',
        siteswap: 'Siteswap (optional)',
        nameRequired: 'Give the trick a name.',
        tooLong_one: 'Too long: use at most {{count, number}} character.',
        tooLong_other: 'Too long: use at most {{count, number}} characters.',
        fewerProps: 'Fewer props',
        moreProps: 'More props',
        fixedPropCount: 'Set by the siteswap',
        suggestedPropCount: 'The siteswap suggests\u00a0{{propCount}}',
    },
    siteswap: {
        empty: 'For example 531, (4,4) or [54]24.',
        valid: 'Valid siteswap.',
        unvalidated:
            'Not validated: synchronous and multiplex patterns are saved as text.',
        badCharacter:
            'Invalid siteswap: “{{character}}” is not a throw. Use the digits 0–9 and the letters a–z.',
        fractionalAverage:
            'Invalid siteswap: the throws average {{average, number}}, which is not a whole number of props.',
        collision:
            'Invalid siteswap: the {{firstThrow}} and the {{secondThrow}} land on the same beat.',
        propCountOutOfRange_one:
            'Invalid siteswap: this is a pattern for {{count}} prop, and a trick can have {{minimum}} to {{maximum}}.',
        propCountOutOfRange_other:
            'Invalid siteswap: this is a pattern for {{count}} props, and a trick can have {{minimum}} to {{maximum}}.',
        useReordering: 'Use {{siteswap}}',
        useLongReordering: 'Reorder the throws',
    },
}
