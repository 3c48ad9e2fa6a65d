import type { Permissions } from '../../src/types/app-services'
import { logEvent } from '../panel/event-log'
import { simulatedConditions } from './simulated-conditions'

/** Grants each request unless the panel refuses it, and keeps the grant over a reload. */
export const browserPermissions: Permissions = {
    async checkPermission(name) {
        if (simulatedConditions.isPermissionRefused) {
            return 'denied'
        }
        return localStorage.getItem(name) === 'granted'
            ? 'granted'
            : 'requestable'
    },
    async requestPermission(name) {
        if (simulatedConditions.isPermissionRefused) {
            return 'denied'
        }
        localStorage.setItem(name, 'granted')
        return 'granted'
    },
    openSettings: async () => logEvent('Opened the system settings'),
}
