import type { PolishMessages } from '../polish-messages'
import type { transfer as english } from '../en/transfer'

export const transfer: PolishMessages<typeof english> = {
    customTrickCount_one: '{{count}} własny trik',
    customTrickCount_few: '{{count}} własne triki',
    customTrickCount_many: '{{count}} własnych trików',
    customTrickCount_other: '{{count}} własnego triku',
    export: {
        preparing: 'Przygotowywanie pliku',
        share: 'Udostępnij plik',
        save: 'Zapisz w plikach',
        saved: 'Historia została zapisana.',
        readFailed: 'Nie udało się odczytać historii.',
        writeFailed:
            'Nie udało się zapisać pliku. Sprawdź, czy w telefonie jest wolne miejsce.',
    },
    import: {
        introTitle: 'Przywróć swoją historię',
        introMessage:
            'Wybierz plik wyeksportowany z Dropless. Zanim cokolwiek się zmieni, zobaczysz, co zawiera.',
        chooseFile: 'Wybierz plik',
        chooseAnother: 'Wybierz inny plik',
        checking: 'Sprawdzanie pliku',
        importing: 'Importowanie historii',
        stillImporting: 'Poczekaj chwilę: import jeszcze trwa.',
        exportedOn: 'Eksport z {{date}}',
        onThisPhone: 'Teraz w telefonie: {{storedCounts}}.',
        noHistory: 'W telefonie nie ma jeszcze historii.',
        chooseMode: 'Scalić czy zastąpić?',
        merge: 'Scal',
        mergeHint: 'Zachowuje dane z telefonu i dodaje to, co nowe.',
        replace: 'Zastąp',
        replaceHint: 'Usuwa historię z telefonu i zostawia tylko tę z pliku.',
        replaceTitle: 'Zastąpić historię?',
        replaceMessage:
            'Historia i kalibracje z pliku zastąpią te w telefonie. Tego nie można cofnąć.',
        replaceConfirm: 'Zastąp historię',
        writeFailed:
            'Import się nie udał i nic nie zostało zmienione. Sprawdź, czy w telefonie jest wolne miejsce.',
        doneTitle: 'Historia zaimportowana',
        doneMessage: 'Rekordy, seria i wykresy są aktualne.',
        nothingNewTitle: 'Nie ma nic nowego',
        nothingNewMessage:
            'W pliku nie ma treningów, których brakuje w telefonie.',
        result: 'Wynik',
        none: 'Brak',
        added: 'Dodane',
        skipped: 'Pominięte (powtórzone lub puste)',
        rejectedTitle: 'Nie można zaimportować pliku',
        unchanged: 'Twoja historia nie została zmieniona.',
    },
    fileErrors: {
        unreadable:
            'Nie udało się odczytać pliku. Jeśli jest w chmurze, najpierw go pobierz.',
        tooLarge: 'Plik przekracza limit {{maxSizeMb}} MB.',
        notText:
            'Plik nie jest tekstem w kodowaniu UTF-8. Wybierz plik .json wyeksportowany z Dropless.',
        empty: 'Plik jest pusty.',
        notJson:
            'Plik nie jest w formacie JSON. Wybierz plik .json wyeksportowany z Dropless.',
        damaged:
            'Plik jest niepełny lub uszkodzony: to nie jest poprawny JSON. Wyeksportuj go lub skopiuj ponownie.',
        wrongFormat:
            'Plik nie zawiera historii żonglowania. Wybierz plik .json wyeksportowany z Dropless.',
        newerVersion:
            'Plik pochodzi z nowszej wersji Dropless. Zaktualizuj aplikację, aby go zaimportować.',
    },
    fieldName: 'Pole {{field}}',
    subjects: {
        file: 'Plik',
        props: 'Rekwizyt nr {{position}}',
        customTricks: 'Własny trik nr {{position}}',
        sessions: 'Sesja nr {{position}}',
        attempts: 'Próba nr {{position}}',
    },
    fieldErrors: {
        missingField: 'nie ma wymaganego pola.',
        invalidValue: 'ma nieprawidłową wartość.',
        invalidDate:
            'ma datę niemożliwą lub w formacie innym niż pełny ISO 8601.',
        invalidNumber: 'ma liczbę spoza dozwolonego zakresu.',
        textTooLong: 'ma zbyt długi tekst.',
        invalidSiteswap: 'ma nieprawidłowy siteswap.',
        duplicateId: 'ma ten sam identyfikator co wcześniejszy wpis.',
        builtInId: 'ma identyfikator wbudowanego triku.',
        unknownTrick: 'dotyczy nieznanego triku.',
        unknownSession: 'należy do sesji, której nie ma w pliku.',
        trickMismatch: 'dotyczy innego triku niż jej sesja.',
        endsBeforeStart: 'kończy się przed rozpoczęciem.',
    },
}
