import type { PolishMessages } from '../polish-messages'
import type { train as english } from '../en/train'

export const train: PolishMessages<typeof english> = {
    start: 'Start',
    streak_one: 'Seria: {{count}} dzień',
    streak_few: 'Seria: {{count}} dni',
    streak_many: 'Seria: {{count}} dni',
    streak_other: 'Seria: {{count}} dnia',
    change: 'Zmień',
    changeTrick: 'Zmień trik',
    bestToday: 'Dzisiaj',
    prop: 'Rekwizyt',
    logAttempt: 'Wpisz próbę ręcznie',
    noTrick: {
        title: 'Wybierz trik',
        message: 'Wskaż, co chcesz ćwiczyć, a Dropless policzy złapania.',
        action: 'Przeglądaj triki',
    },
    microphone: {
        title: 'Dropless liczy ze słuchu',
        message:
            'Zezwól na dostęp do mikrofonu, aby aplikacja słyszała złapania. Dźwięk jest analizowany w telefonie i nigdy nie jest nagrywany ani wysyłany.',
        denied: 'Dostęp do mikrofonu jest wyłączony. Włącz go w ustawieniach systemu.',
        allow: 'Zezwól na dostęp',
    },
    withProp: {
        balls: 'z piłkami',
        clubs: 'z maczugami',
        rings: 'z obręczami',
    },
    recordTitles: {
        trick: {
            first: 'Pierwszy rekord',
            improved: 'Nowy rekord',
            longest: 'Najdłuższa próba',
        },
        prop: {
            first: 'Pierwszy rekord {{withProp}}',
            improved: 'Nowy rekord {{withProp}}',
            longest: 'Najdłuższa próba {{withProp}}',
        },
    },
    attemptForm: {
        logTitle: 'Wpisz próbę',
        addTitle: 'Dodaj próbę',
        editTitle: 'Popraw próbę',
        catches: 'Złapania',
        seconds: 'Sekundy (opcjonalnie)',
        catchesError: 'Wpisz liczbę całkowitą od 0 do 1\u00a0000\u00a0000.',
        secondsError:
            'Wpisz liczbę sekund, np. 12,5. Limit to 24\u00a0godziny.',
        decimalSeparator: ',',
        previousDay: 'Poprzedni dzień',
        nextDay: 'Następny dzień',
    },
    summary: {
        title: 'Podsumowanie sesji',
        best: 'Najlepsza',
        average: 'Średnia',
        totalTime: 'Czas',
        catchUnit_one: 'złapanie',
        catchUnit_few: 'złapania',
        catchUnit_many: 'złapań',
        catchUnit_other: 'złapania',
        catchGain: '{{unit}}, o {{gain}} więcej niż dotąd',
        firstCatches: '{{unit}}: wynik do pobicia',
        previousDuration: 'Poprzedni rekord: {{duration}}',
        deleteAttempt: {
            title: 'Usunąć tę próbę?',
            message: 'Rekordy i wykresy zostaną przeliczone bez niej.',
            lastMessage: 'To jedyna próba, więc zniknie też cała sesja.',
        },
        deleteSession: {
            action: 'Usuń sesję',
            title: 'Usunąć tę sesję?',
            message_one: 'Usuniesz też jej próbę. Tego nie można cofnąć.',
            message_few:
                'Usuniesz też jej {{count}} próby. Tego nie można cofnąć.',
            message_many:
                'Usuniesz też jej {{count}} prób. Tego nie można cofnąć.',
            message_other:
                'Usuniesz też jej {{count}} próby. Tego nie można cofnąć.',
        },
        empty: {
            title: 'Tym razem bez prób',
            message:
                'Próba to co najmniej 3 złapania. Jeśli było ich więcej, przysuń telefon bliżej albo powtórz kalibrację.',
        },
        deleted: {
            title: 'Tej sesji już nie ma',
            message: 'Została usunięta z historii.',
        },
    },
}
