import type { PermissionStatus } from '../../types/app-services'
import { useServices } from '../use-services'
import { useEffect, useState } from 'react'

interface MicrophonePermission {
    status: PermissionStatus
    requestPermission: () => void
    openSettings: () => void
}

/** Notices a permission that was granted in the system settings when the app returns to the foreground. */
export function useMicrophonePermission(
    initialStatus: PermissionStatus,
): MicrophonePermission {
    const { appLifecycle, permissions } = useServices()
    const [status, setStatus] = useState(initialStatus)

    useEffect(
        () =>
            appLifecycle.subscribe(async isInForeground => {
                if (
                    isInForeground &&
                    (await permissions.checkPermission('microphone')) ===
                        'granted'
                ) {
                    setStatus('granted')
                }
            }),
        [appLifecycle, permissions],
    )

    return {
        status,
        requestPermission: () =>
            permissions.requestPermission('microphone').then(setStatus),
        openSettings: permissions.openSettings,
    }
}
