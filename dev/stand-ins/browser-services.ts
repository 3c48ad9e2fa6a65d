import { BrowserTimePicker } from './BrowserTimePicker'
import attemptEndUrl from '../../assets/sounds/attempt_end.wav?inline'
import { browserPermissions } from './browser-permissions'
import { createBrowserDatabase } from './browser-database'
import { logEvent } from '../panel/event-log'
import newRecordUrl from '../../assets/sounds/new_record.wav?inline'
import { simulatedConditions } from './simulated-conditions'
import { version } from '../../package.json'
import type {
    AppLifecycle,
    AppServices,
    AudioSource,
    TonePlayer,
} from '../../src/types/app-services'
import { browserFilePicker, browserShareService } from './browser-files'

const TONE_URLS = { attempt_end: attemptEndUrl, new_record: newRecordUrl }
const TAP_DURATION_MS = 10

const browserLifecycle: AppLifecycle = {
    isInForeground: () => !document.hidden,
    subscribe(listener) {
        const handleChange = (): void => listener(!document.hidden)
        document.addEventListener('visibilitychange', handleChange)
        return () =>
            document.removeEventListener('visibilitychange', handleChange)
    },
}

const browserTonePlayer: TonePlayer = {
    loadTones: () => logEvent('Loaded the tones'),
    playTone: name => new Audio(TONE_URLS[name]).play(),
    releaseTones: () => logEvent('Released the tones'),
}

function getVersion(): string {
    if (simulatedConditions.isSettingsCrashing) {
        throw new Error('Simulated crash: isSettingsCrashing is true')
    }
    return version
}

async function openUrl(url: string): Promise<void> {
    if (simulatedConditions.isMailAppMissing && url.startsWith('mailto:')) {
        throw new Error(`No app handles url ${url}`)
    }
    logEvent(`Opened ${url}`)
}

export async function createBrowserServices(
    audioSource: AudioSource,
): Promise<AppServices> {
    return {
        appInfo: { getVersion, getBuildNumber: () => 'preview' },
        appLifecycle: browserLifecycle,
        audioSource,
        clock: { getTimeMs: () => Date.now() },
        database: await createBrowserDatabase(),
        deviceLocale: {
            getLanguageCode: () => navigator.language.split('-')[0],
        },
        filePicker: browserFilePicker,
        haptics: { triggerTap: () => navigator.vibrate(TAP_DURATION_MS) },
        keepAwake: {
            activate: () => logEvent('Keep-awake on'),
            deactivate: () => logEvent('Keep-awake off'),
        },
        linkOpener: { openUrl },
        notificationScheduler: {
            scheduleNotification: async ({ id, title }) =>
                logEvent(`Scheduled ${id}: ${title}`),
            cancelNotification: async id => logEvent(`Cancelled ${id}`),
            cancelPendingNotifications: async () =>
                logEvent('Cancelled pending notifications'),
        },
        permissions: browserPermissions,
        screenReader: {
            isEnabled: async () => false,
            announceText: text => logEvent(`Announced: ${text}`),
        },
        shareService: browserShareService,
        systemAppearance: {
            setTheme: theme =>
                logEvent(`System controls use the ${theme} theme`),
        },
        tonePlayer: browserTonePlayer,
        TimePicker: BrowserTimePicker,
    }
}
