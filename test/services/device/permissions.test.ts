import { Platform } from 'react-native'
import { permissions } from '../../../src/services/device/permissions'
import {
    check,
    checkNotifications,
    openSettings,
    request,
    requestNotifications,
} from 'react-native-permissions'

jest.mock('react-native-permissions', () =>
    require('react-native-permissions/mock'),
)

describe('checkPermission', () => {
    it.each([
        ['granted', 'granted'],
        ['denied', 'requestable'],
        ['blocked', 'denied'],
        ['unavailable', 'denied'],
    ])(
        'maps the microphone status %s to %s',
        async (nativeStatus, expectedStatus) => {
            jest.mocked(check).mockResolvedValueOnce(nativeStatus)

            expect(await permissions.checkPermission('microphone')).toBe(
                expectedStatus,
            )
        },
    )

    it.each([
        ['android', 'android.permission.RECORD_AUDIO'],
        ['ios', 'ios.permission.MICROPHONE'],
    ])('on %s checks %s', async (platform, expectedPermission) => {
        jest.replaceProperty(Platform, 'OS', platform)

        await permissions.checkPermission('microphone')

        expect(check).toHaveBeenLastCalledWith(expectedPermission)
    })

    it('reports blocked notifications as denied', async () => {
        jest.mocked(checkNotifications).mockResolvedValueOnce({
            status: 'blocked',
            settings: {},
        })

        expect(await permissions.checkPermission('notifications')).toBe(
            'denied',
        )
    })
})

describe('requestPermission', () => {
    it.each([
        ['granted', 'granted'],
        ['denied', 'denied'],
        ['blocked', 'denied'],
    ])(
        'maps the microphone result %s to %s',
        async (nativeStatus, expectedStatus) => {
            jest.mocked(request).mockResolvedValueOnce(nativeStatus)

            expect(await permissions.requestPermission('microphone')).toBe(
                expectedStatus,
            )
        },
    )

    it('asks for notification alerts with sound', async () => {
        await permissions.requestPermission('notifications')

        expect(requestNotifications).toHaveBeenLastCalledWith([
            'alert',
            'sound',
        ])
    })

    it('reports refused notifications as denied', async () => {
        jest.mocked(requestNotifications).mockResolvedValueOnce({
            status: 'denied',
            settings: {},
        })

        expect(await permissions.requestPermission('notifications')).toBe(
            'denied',
        )
    })
})

describe('openSettings', () => {
    it("opens the app's page in the system settings", async () => {
        await permissions.openSettings()

        expect(openSettings).toHaveBeenCalledWith('application')
    })
})
