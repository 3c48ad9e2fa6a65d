import type { NotificationScheduler } from '../../../src/types/app-services'

const NOTIFICATION = {
    id: 'reminder-2026-05-01',
    timeMs: Date.UTC(2026, 4, 1, 20),
    title: 'Time to juggle',
    body: 'Keep your streak going.',
    channelName: 'Przypomnienia',
}

const nativeModule = {
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelNotification: jest.fn().mockResolvedValue(undefined),
    cancelTriggerNotifications: jest.fn().mockResolvedValue(undefined),
    createChannel: jest.fn().mockResolvedValue(undefined),
    createTriggerNotification: jest.fn().mockResolvedValue(undefined),
}

/** Runs the library's JavaScript, which validates every option, over a mock of its native module. */
function loadScheduler(platform: 'android' | 'ios'): NotificationScheduler {
    jest.resetModules()
    const { NativeModules, Platform } = require('react-native')
    Platform.OS = platform
    NativeModules.NotifeeApiModule = nativeModule
    return require('../../../src/services/device/notification-scheduler').createNotificationScheduler()
}

beforeEach(() => {
    jest.useFakeTimers({ now: Date.UTC(2026, 4, 1, 12) })
    jest.clearAllMocks()
})

describe('scheduleNotification', () => {
    it.each(['android', 'ios'])(
        'schedules a one-off notification on %s',
        async platform => {
            await loadScheduler(platform).scheduleNotification(NOTIFICATION)

            expect(
                nativeModule.createTriggerNotification.mock.lastCall,
            ).toMatchObject([
                {
                    id: 'reminder-2026-05-01',
                    title: 'Time to juggle',
                    body: 'Keep your streak going.',
                },
                { timestamp: Date.UTC(2026, 4, 1, 20), repeatFrequency: -1 },
            ])
        },
    )

    it('creates an audible Android channel under channelName', async () => {
        await loadScheduler('android').scheduleNotification(NOTIFICATION)

        expect(nativeModule.createChannel.mock.lastCall).toMatchObject([
            { id: 'reminders', name: 'Przypomnienia', sound: 'default' },
        ])
    })

    it('posts to that channel with the notification icon', async () => {
        await loadScheduler('android').scheduleNotification(NOTIFICATION)

        const [{ android }] =
            nativeModule.createTriggerNotification.mock.lastCall
        expect(android).toMatchObject({
            channelId: 'reminders',
            smallIcon: 'ic_notification',
        })
    })

    it('opens the app on a tap on Android', async () => {
        await loadScheduler('android').scheduleNotification(NOTIFICATION)

        const [{ android }] =
            nativeModule.createTriggerNotification.mock.lastCall
        expect(android.pressAction.launchActivity).toBe('default')
    })

    it('is audible on iOS', async () => {
        await loadScheduler('ios').scheduleNotification(NOTIFICATION)

        const [{ ios }] = nativeModule.createTriggerNotification.mock.lastCall
        expect(ios.sound).toBe('default')
    })

    it('rejects a timeMs in the past', async () => {
        const notification = {
            ...NOTIFICATION,
            timeMs: Date.UTC(2026, 4, 1, 11),
        }

        await expect(
            loadScheduler('ios').scheduleNotification(notification),
        ).rejects.toThrow('must be in the future')
    })
})

describe('cancellation', () => {
    it('cancels one notification by id', async () => {
        await loadScheduler('ios').cancelNotification('reminder-2026-05-01')

        expect(nativeModule.cancelNotification).toHaveBeenCalledWith(
            'reminder-2026-05-01',
        )
    })

    it('cancels every pending notification', async () => {
        await loadScheduler('ios').cancelPendingNotifications()

        expect(nativeModule.cancelTriggerNotifications).toHaveBeenCalledTimes(1)
    })
})

describe('background event', () => {
    it('is handled without a warning', async () => {
        const warn = jest.spyOn(console, 'warn')
        await loadScheduler('ios').scheduleNotification(NOTIFICATION)

        require('react-native').DeviceEventEmitter.emit(
            'app.notifee.notification-event-background',
            {},
        )

        expect(warn).not.toHaveBeenCalled()
    })
})
