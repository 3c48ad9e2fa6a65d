import type { PolishMessages } from '../polish-messages'
import type { settings as english } from '../en/settings'

export const settings: PolishMessages<typeof english> = {
    reminder: {
        section: 'Przypomnienie',
        toggle: 'Codzienne przypomnienie',
        hint: 'Pomija dni, w których był już trening',
        time: 'Godzina',
        timeTitle: 'Godzina przypomnienia',
        notificationTitle: 'Czas pożonglować',
        notificationBody:
            'Dziś nie było jeszcze treningu. Wystarczy kilka minut.',
        permissionRefused: 'Przypomnienie wymaga zgody na powiadomienia.',
        openSettings: 'Zezwól',
        permissionLost:
            'Codzienne przypomnienie zostało wyłączone, bo brakuje zgody na powiadomienia.',
        turnOn: 'Włącz',
        updateFailed: 'Nie udało się zaktualizować przypomnienia.',
    },
    counting: {
        section: 'Liczenie',
        calibratedOn: 'Kalibracja z {{date}}',
        calibrate: 'Kalibruj',
        loadFailed: 'Nie udało się wczytać kalibracji.',
        sensitivity: 'Czułość',
        sensitivities: { low: 'Niska', normal: 'Średnia', high: 'Wysoka' },
        sensitivityHint:
            'Zwiększ, gdy umykają złapania; zmniejsz, gdy liczone są inne dźwięki',
        haptics: 'Wibracja przy złapaniu',
        hapticsHint: 'Lekkie drgnięcie, gdy licznik rośnie',
    },
    app: {
        section: 'Aplikacja',
        language: 'Język',
        languages: { system: 'Systemowy', en: 'English', pl: 'Polski' },
        theme: 'Motyw',
        themes: { dark: 'Ciemny', light: 'Jasny', system: 'Systemowy' },
    },
    data: {
        section: 'Twoje dane',
        export: 'Eksportuj historię',
        exportHint: 'Jako kopię lub na nowy telefon',
        import: 'Importuj historię',
        importHint: 'Z pliku zapisanego przez Dropless',
        deleteAll: 'Usuń wszystkie dane',
        deleteTitle: 'Usunąć wszystkie dane?',
        deleteMessage:
            'Wszystkie sesje, próby, własne triki i kalibracje zostaną usunięte z tego telefonu. Język, motyw i przypomnienie pozostaną. Tego nie można cofnąć, więc jeśli chcesz zachować kopię, najpierw wyeksportuj historię.',
        deleteConfirm: 'Usuń wszystko',
        deleted: 'Wszystkie dane zostały usunięte.',
        deleteFailed: 'Nie udało się. Żadne dane nie zostały usunięte.',
    },
    about: {
        section: 'O aplikacji',
        rate: 'Oceń Dropless',
        noStore: 'Nie udało się otworzyć sklepu z aplikacjami.',
        write: 'Napisz do autora',
        noMailTitle: 'Brak aplikacji pocztowej',
        noMailMessage: 'Możesz napisać z innego urządzenia na ten adres:',
        version: 'Wersja',
        audioPrivacy:
            'Dźwięk jest analizowany w telefonie. Nigdy nie jest nagrywany, zapisywany ani wysyłany.',
        historyPrivacy:
            'Historia zostaje w telefonie i w Twoich kopiach zapasowych. Bez konta, reklam i internetu.',
    },
}
