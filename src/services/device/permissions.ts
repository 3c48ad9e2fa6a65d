import { Platform } from 'react-native'
import {
    type PermissionStatus as NativeStatus,
    PERMISSIONS,
    type Permission,
    check,
    checkNotifications,
    openSettings,
    request,
    requestNotifications,
} from 'react-native-permissions'
import type {
    PermissionName,
    PermissionStatus,
    Permissions,
} from '../../types/app-services'

/** The library's `denied` means that a request is still possible. */
const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
    granted: 'granted',
    limited: 'granted',
    denied: 'requestable',
    blocked: 'denied',
    unavailable: 'denied',
}

function getMicrophonePermission(): Permission {
    return Platform.OS === 'ios'
        ? PERMISSIONS.IOS.MICROPHONE
        : PERMISSIONS.ANDROID.RECORD_AUDIO
}

async function checkNativeStatus(name: PermissionName): Promise<NativeStatus> {
    if (name === 'microphone') {
        return check(getMicrophonePermission())
    }
    const { status } = await checkNotifications()
    return status
}

async function requestNativeStatus(
    name: PermissionName,
): Promise<NativeStatus> {
    if (name === 'microphone') {
        return request(getMicrophonePermission())
    }
    const { status } = await requestNotifications(['alert', 'sound'])
    return status
}

export const permissions: Permissions = {
    async checkPermission(name) {
        return STATUS_BY_NATIVE_STATUS[await checkNativeStatus(name)]
    },

    async requestPermission(name) {
        const status = STATUS_BY_NATIVE_STATUS[await requestNativeStatus(name)]
        return status === 'granted' ? 'granted' : 'denied'
    },

    openSettings: () => openSettings('application'),
}
