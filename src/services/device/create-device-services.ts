import type { AppServices } from '../../types/app-services'
import { TimePicker } from './TimePicker'
import { appInfo } from './app-info'
import { appLifecycle } from './app-lifecycle'
import { createAudioSource } from './audio-source'
import { createDatabase } from './database'
import { createNotificationScheduler } from './notification-scheduler'
import { createShareService } from './share-service'
import { createTonePlayer } from './tone-player'
import { deviceLocale } from './device-locale'
import { filePicker } from './file-picker'
import { haptics } from './haptics'
import { keepAwake } from './keep-awake'
import { linkOpener } from './link-opener'
import { permissions } from './permissions'
import { screenReader } from './screen-reader'
import { systemAppearance } from './system-appearance'

/** Call once per JavaScript runtime: the adapters own the microphone and the database connection. */
export function createDeviceServices(): AppServices {
    return {
        appInfo,
        appLifecycle,
        audioSource: createAudioSource(),
        clock: { getTimeMs: () => Date.now() },
        database: createDatabase(),
        deviceLocale,
        filePicker,
        haptics,
        keepAwake,
        linkOpener,
        notificationScheduler: createNotificationScheduler(),
        permissions,
        screenReader,
        shareService: createShareService(),
        systemAppearance,
        tonePlayer: createTonePlayer(),
        TimePicker,
    }
}
