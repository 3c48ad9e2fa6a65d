import { Portal } from 'react-native-paper'
import { type ReactElement, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

/** Longer than a double tap, and shorter than it takes to read a dialog. */
const BLOCKING_DURATION_MS = 500

/**
 * Covers the screen briefly after it mounts. Rendered after a confirmation dialog, it keeps
 * the second tap of a double tap from pressing a button that appears under the finger.
 */
export function DoubleTapBlocker(): ReactElement | null {
    const [isBlocking, setIsBlocking] = useState(true)

    useEffect(() => {
        const timeoutId = setTimeout(
            () => setIsBlocking(false),
            BLOCKING_DURATION_MS,
        )
        return () => clearTimeout(timeoutId)
    }, [])

    return isBlocking ? (
        <Portal>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
        </Portal>
    ) : null
}
