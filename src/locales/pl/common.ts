import type { PolishMessages } from '../polish-messages'
import type { common as english } from '../en/common'

export const common: PolishMessages<typeof english> = {
    tabs: {
        Train: 'Trening',
        Tricks: 'Triki',
        Progress: 'Postępy',
        Settings: 'Ustawienia',
    },
    props: { balls: 'Piłki', clubs: 'Maczugi', rings: 'Obręcze' },
    difficulties: {
        beginner: 'Łatwy',
        intermediate: 'Średni',
        advanced: 'Trudny',
    },
    back: 'Wstecz',
    cancel: 'Anuluj',
    close: 'Zamknij',
    delete: 'Usuń',
    done: 'Gotowe',
    openSettings: 'Otwórz ustawienia',
    retry: 'Ponów',
    save: 'Zapisz',
    share: 'Udostępnij',
    loading: 'Wczytywanie',
    today: 'Dziś',
    yesterday: 'Wczoraj',
    record: 'Rekord',
    longest: 'Najdłużej',
    calibrated: 'Skalibrowane',
    notCalibrated: 'Bez kalibracji',
    recalibrate: 'Kalibruj ponownie',
    attemptOrdinal: 'Próba {{ordinal}}',
    catchCount_one: '{{count}} złapanie',
    catchCount_few: '{{count}} złapania',
    catchCount_many: '{{count}} złapań',
    catchCount_other: '{{count}} złapania',
    attemptCount_one: '{{count, number}} próba',
    attemptCount_few: '{{count, number}} próby',
    attemptCount_many: '{{count, number}} prób',
    attemptCount_other: '{{count, number}} próby',
    sessionCount_one: '{{count, number}} sesja',
    sessionCount_few: '{{count, number}} sesje',
    sessionCount_many: '{{count, number}} sesji',
    sessionCount_other: '{{count, number}} sesji',
    propCount_one: '{{count}} rekwizyt',
    propCount_few: '{{count}} rekwizyty',
    propCount_many: '{{count}} rekwizytów',
    propCount_other: '{{count}} rekwizytu',
    writeFailed:
        'Nie udało się zapisać. Sprawdź, czy w telefonie jest wolne miejsce.',
    discard: {
        title: 'Odrzucić zmiany?',
        message: 'Wprowadzone zmiany nie zostały zapisane.',
        confirm: 'Odrzuć',
        cancel: 'Edytuj dalej',
    },
    failures: {
        load: {
            title: 'Nie udało się wczytać',
            message: 'Nic nie zostało zmienione ani utracone.',
        },
        database: {
            title: 'Nie można otworzyć historii',
            message:
                'Nie została zmieniona ani usunięta. Sprawdź, czy w telefonie jest wolne miejsce, albo uruchom go ponownie i spróbuj jeszcze raz.',
        },
        newerVersion: {
            title: 'Zaktualizuj Dropless',
            message:
                'Twoją historię zapisała nowsza wersja. Zaktualizuj aplikację, aby ją otworzyć. Nic nie zostało zmienione.',
        },
        crash: {
            title: 'Coś nam upadło',
            message:
                'Na tym ekranie wystąpił błąd. Zapisane treningi są bezpieczne.',
        },
    },
}
