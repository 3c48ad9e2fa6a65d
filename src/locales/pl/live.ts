import type { PolishMessages } from '../polish-messages'
import type { live as english } from '../en/live'

export const live: PolishMessages<typeof english> = {
    listening: 'Słucham',
    paused: 'Pauza',
    stop: 'Stop',
    resume: 'Wznów',
    finish: 'Zakończ',
    ready: 'Możesz zaczynać',
    lastAttempt: 'Ostatnia próba',
    thisSession: 'Ta sesja',
    noAttempts:
        'Upadek albo 3 sekundy ciszy kończą próbę. Każda pojawi się tutaj.',
    noRecord: 'Pierwsza próba ustanowi rekord',
    remaining: 'Jeszcze {{catches}} do nowego rekordu',
    ahead: '{{gain}} ponad rekord. Tak trzymaj!',
    recordToBeat: 'Rekord do pobicia',
    pauseReasons: {
        interrupted:
            'Mikrofon jest niedostępny, być może przez połączenie. Wznów, kiedy zechcesz.',
        background: 'Dropless przestaje słuchać, gdy wychodzisz z aplikacji.',
        idle: 'Pauza po 5 minutach bez żonglowania. Przerwa nie liczy się do czasu treningu.',
    },
    tooLoud: 'Jest za głośno, by usłyszeć każde złapanie.',
    tapAudible: 'Mikrofon słyszy wibracje, więc w tej sesji są wyłączone.',
    unsaved: {
        notice: 'Ostatnie próby nie są jeszcze zapisane.',
        title: 'Próby nie są zapisane',
        message:
            'Sprawdź, czy w telefonie jest wolne miejsce, i spróbuj ponownie. Jeśli teraz wyjdziesz, niezapisane próby przepadną.',
        stay: 'Zostań',
        leave: 'Wyjdź mimo to',
    },
}
