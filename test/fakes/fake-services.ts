import { FakeTimePicker } from './FakeTimePicker'
import { createMemoryDatabase } from '../../dev/stand-ins/memory-database'
import { createScriptedAudioSource } from '../../dev/stand-ins/scripted-audio-source'

/** A Thursday evening in the time zone of the test process. */
const INITIAL_DATE_TIME = '2026-05-21T18:00'

function createFakeClock() {
    let timeMs = new Date(INITIAL_DATE_TIME).getTime()
    return {
        getTimeMs: () => timeMs,
        setDateTime: dateTime => {
            timeMs = new Date(dateTime).getTime()
        },
        advanceTime: durationMs => {
            timeMs += durationMs
        },
    }
}

function createFakeLifecycle() {
    const listeners = new Set()
    let isInForeground = true
    return {
        isInForeground: () => isInForeground,
        subscribe: listener => {
            listeners.add(listener)
            return () => {
                listeners.delete(listener)
            }
        },
        setInForeground: value => {
            isInForeground = value
            Array.from(listeners).forEach(listener => listener(value))
        },
    }
}

/** A request grants a `requestable` permission. Tests assign to `statuses`. */
function createFakePermissions() {
    const statuses = { microphone: 'granted', notifications: 'requestable' }
    return {
        statuses,
        checkPermission: async name => statuses[name],
        requestPermission: jest.fn(async name => {
            statuses[name] = statuses[name] === 'denied' ? 'denied' : 'granted'
            return statuses[name]
        }),
        openSettings: jest.fn().mockResolvedValue(undefined),
    }
}

function createFakeNotificationScheduler(clock) {
    const notificationsById = new Map()
    return {
        getPendingNotifications: () =>
            Array.from(notificationsById.values()).sort(
                (first, second) => first.timeMs - second.timeMs,
            ),
        scheduleNotification: async notification => {
            if (notification.timeMs <= clock.getTimeMs()) {
                throw new RangeError(
                    `timeMs must be in the future, got ${notification.timeMs}`,
                )
            }
            notificationsById.set(notification.id, notification)
        },
        cancelNotification: async id => {
            notificationsById.delete(id)
        },
        cancelPendingNotifications: async () => notificationsById.clear(),
    }
}

function createFakeKeepAwake() {
    let isActive = false
    return {
        isActive: () => isActive,
        activate: () => {
            isActive = true
        },
        deactivate: () => {
            isActive = false
        },
    }
}

/** The services of a fresh install with the microphone permission, over real SQLite. */
export async function createFakeServices(overrides = {}) {
    const clock = createFakeClock()
    return {
        appInfo: { getVersion: () => '1.2.3', getBuildNumber: () => '45' },
        appLifecycle: createFakeLifecycle(),
        audioSource: createScriptedAudioSource(),
        clock,
        database: await createMemoryDatabase(),
        deviceLocale: { getLanguageCode: jest.fn(() => 'en') },
        filePicker: {
            pickTextFile: jest.fn().mockResolvedValue({ status: 'cancelled' }),
        },
        haptics: { triggerTap: jest.fn() },
        keepAwake: createFakeKeepAwake(),
        linkOpener: { openUrl: jest.fn().mockResolvedValue(undefined) },
        notificationScheduler: createFakeNotificationScheduler(clock),
        permissions: createFakePermissions(),
        screenReader: {
            isEnabled: jest.fn().mockResolvedValue(false),
            announceText: jest.fn(),
        },
        shareService: {
            shareView: jest.fn().mockResolvedValue(undefined),
            shareFile: jest.fn().mockResolvedValue(undefined),
            saveFile: jest.fn().mockResolvedValue('saved'),
            deleteSharedFiles: jest.fn().mockResolvedValue(undefined),
        },
        systemAppearance: { setTheme: jest.fn() },
        tonePlayer: {
            loadTones: jest.fn(),
            playTone: jest.fn(),
            releaseTones: jest.fn(),
        },
        TimePicker: FakeTimePicker,
        ...overrides,
    }
}
