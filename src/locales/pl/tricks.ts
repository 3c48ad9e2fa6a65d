import type { PolishMessages } from '../polish-messages'
import type { tricks as english } from '../en/tricks'

export const tricks: PolishMessages<typeof english> = {
    difficulty: 'Poziom trudności',
    propCount: 'Liczba rekwizytów',
    notes: 'Notatki',
    list: {
        search: 'Szukaj: nazwa lub siteswap',
        clearSearch: 'Wyczyść wyszukiwanie',
        allDifficulties: 'Wszystkie',
        props: 'Rekwizyty',
        sections: {
            custom: 'Własne',
            beginner: 'Łatwe',
            intermediate: 'Średnie',
            advanced: 'Trudne',
        },
        add: 'Dodaj trik',
        selected: 'Wybrany',
        siteswap: 'Siteswap',
        noRecord: 'Brak rekordu',
        noCustomTricks: {
            title: 'Dodaj własny trik',
            message: 'Dowolny wzór lub układ, także bez siteswapu.',
        },
        noResults: {
            title: 'Nie znaleziono trików',
            message: 'Wpisz coś innego, zmień filtry albo dodaj własny trik.',
            showAll: 'Pokaż wszystkie',
        },
    },
    picture: {
        animation: 'Animacja żonglowania siteswapu {{siteswap}}',
        diagram: 'Diagram rzutów w siteswapie {{siteswap}}',
    },
    viewer: {
        view: 'Widok',
        animation: 'Animacja',
        diagram: 'Diagram',
        diagramLegend:
            'Czas biegnie w prawo. Każda ręka ma swoją linię, a rekwizyt – swój kolor.',
        halfSpeed: 'Dwa razy wolniej',
        halfSpeedFactor: '0,5×',
        pause: 'Wstrzymaj animację',
        play: 'Odtwórz animację',
        noSiteswap: 'Bez siteswapu nie ma animacji.',
        unsupportedSiteswap: 'Tego zapisu nie da się animować.',
    },
    detail: {
        customTitle: 'Własny trik',
        tip: 'Wskazówka',
        train: 'Trenuj',
        share: 'Udostępnij',
        edit: 'Edytuj trik',
        delete: 'Usuń trik',
        hidden: 'Trik jest usunięty, ale jego historia została. Przywróć go, aby znów trenować.',
        restore: 'Przywróć',
        missing: {
            title: 'Tego triku już nie ma',
            message: 'Został usunięty razem z historią.',
        },
    },
    deletion: {
        title: 'Usunąć ten trik?',
        untrainedMessage:
            'Ten trik nie ma żadnych prób. Usunięcia nie można cofnąć.',
        trainedMessage_one:
            'Ten trik ma {{count}} próbę. Usunąć też historię? Jeśli ją zostawisz, trik zniknie z listy, ale jego rekordy i dni treningowe zostaną w Postępach.',
        trainedMessage_few:
            'Ten trik ma {{count}} próby. Usunąć też historię? Jeśli ją zostawisz, trik zniknie z listy, ale jego rekordy i dni treningowe zostaną w Postępach.',
        trainedMessage_many:
            'Ten trik ma {{count}} prób. Usunąć też historię? Jeśli ją zostawisz, trik zniknie z listy, ale jego rekordy i dni treningowe zostaną w Postępach.',
        trainedMessage_other:
            'Ten trik ma {{count}} próby. Usunąć też historię? Jeśli ją zostawisz, trik zniknie z listy, ale jego rekordy i dni treningowe zostaną w Postępach.',
        keepHistory: 'Usuń tylko trik',
        deleteHistory: 'Usuń też historię',
        hiddenTitle: 'Usunąć też historię?',
        hiddenMessage_one:
            'Usuniesz na zawsze {{count}} próbę. Twoja seria może się skrócić.',
        hiddenMessage_few:
            'Usuniesz na zawsze {{count}} próby. Twoja seria może się skrócić.',
        hiddenMessage_many:
            'Usuniesz na zawsze {{count}} prób. Twoja seria może się skrócić.',
        hiddenMessage_other:
            'Usuniesz na zawsze {{count}} próby. Twoja seria może się skrócić.',
    },
    editor: {
        createTitle: 'Nowy trik',
        editTitle: 'Edycja triku',
        name: 'Nazwa',
        siteswap: 'Siteswap (opcjonalnie)',
        nameRequired: 'Podaj nazwę triku.',
        tooLong_one: 'Za długi tekst: limit to {{count, number}} znak.',
        tooLong_few: 'Za długi tekst: limit to {{count, number}} znaki.',
        tooLong_many: 'Za długi tekst: limit to {{count, number}} znaków.',
        tooLong_other: 'Za długi tekst: limit to {{count, number}} znaku.',
        fewerProps: 'Mniej rekwizytów',
        moreProps: 'Więcej rekwizytów',
        fixedPropCount: 'Wynika z siteswapu',
        suggestedPropCount: 'Według siteswapu: {{propCount}}',
    },
    siteswap: {
        empty: 'Na przykład 531, (4,4) lub [54]24.',
        valid: 'Prawidłowy siteswap.',
        unvalidated:
            'Nie sprawdzono: wzory synchroniczne i multipleksy są zapisywane jako tekst.',
        badCharacter:
            'Nieprawidłowy siteswap: „{{character}}” nie oznacza rzutu. Użyj cyfr 0–9 i liter a–z.',
        fractionalAverage:
            'Nieprawidłowy siteswap: średnia rzutów wynosi {{average, number}}, a musi być liczbą całkowitą.',
        collision:
            'Nieprawidłowy siteswap: rzuty {{firstThrow}} i {{secondThrow}} lądują w tej samej chwili.',
        propCountOutOfRange_one:
            'Nieprawidłowy siteswap: to wzór na {{count}} rekwizyt, a trik może mieć od {{minimum}} do {{maximum}}.',
        propCountOutOfRange_few:
            'Nieprawidłowy siteswap: to wzór na {{count}} rekwizyty, a trik może mieć od {{minimum}} do {{maximum}}.',
        propCountOutOfRange_many:
            'Nieprawidłowy siteswap: to wzór na {{count}} rekwizytów, a trik może mieć od {{minimum}} do {{maximum}}.',
        propCountOutOfRange_other:
            'Nieprawidłowy siteswap: to wzór na {{count}} rekwizytu, a trik może mieć od {{minimum}} do {{maximum}}.',
        useReordering: 'Użyj {{siteswap}}',
        useLongReordering: 'Popraw kolejność rzutów',
    },
}
