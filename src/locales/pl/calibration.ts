import type { PolishMessages } from '../polish-messages'
import type { calibration as english } from '../en/calibration'

export const calibration: PolishMessages<typeof english> = {
    titles: {
        balls: 'Kalibracja piłek',
        clubs: 'Kalibracja maczug',
        rings: 'Kalibracja obręczy',
    },
    steps: {
        prop: {
            name: 'Rekwizyt',
            title: 'Czym żonglujesz?',
            instruction:
                'Połóż telefon metr lub dwa od siebie. Kolejne trzy kroki ruszą same i zajmą niecałą minutę.',
        },
        silence: {
            name: 'Cisza',
            title: '10 sekund ciszy',
            instruction:
                'Nie ruszaj się, a Dropless pozna brzmienie tego miejsca.',
        },
        catches: {
            name: 'Złapania',
            title: 'Wykonaj 10 złapań',
            instruction:
                'Stań tam, gdzie będziesz ćwiczyć, i żongluj jak zwykle.',
        },
        drops: {
            name: 'Upadki',
            title: 'Upuść rekwizyt 3 razy',
            instruction:
                'Puszczaj go z wysokości dłoni i odczekaj chwilę po każdym upadku.',
        },
    },
    stepStatuses: {
        complete: 'gotowe',
        current: 'bieżący krok',
        upcoming: 'do zrobienia',
    },
    begin: 'Zaczynamy',
    countdown: 'Przygotuj się',
    target: 'z {{target}}',
    meter: 'Co słyszy telefon',
    privacy: 'Dźwięk nie jest nagrywany ani wysyłany.',
    restartStep: 'Powtórz ten krok',
    finishAnyway: 'Zakończ mimo to',
    failures: {
        noisy: {
            title: 'Było za głośno',
            message: 'Nie ruszaj się, wycisz muzykę i rozmowy.',
        },
        noSignal: {
            title: 'Mikrofon milczy',
            message:
                'Sprawdź, czy nie jest zasłonięty, wyciszony albo zajęty przez inną aplikację.',
        },
        tooQuiet: {
            title: 'Za cicho, przysuń telefon bliżej',
            message: 'Wyraźnie było słychać mniej niż 8 złapań.',
        },
        dropsNotHeard: {
            title: 'Nie słychać upadków',
            message:
                'Miękkie rekwizyty mogą spadać na dywan bezgłośnie. Możesz zakończyć mimo to: próba skończy się wtedy po chwili ciszy.',
        },
        interrupted: {
            title: 'Kalibracja wstrzymana',
            message:
                'Ten krok został przerwany przez połączenie, utratę mikrofonu albo wyjście z aplikacji.',
        },
    },
    complete: {
        title: 'Kalibracja zakończona',
        message: 'Powtórz ją, gdy zmienisz rekwizyty albo miejsce treningu.',
    },
}
