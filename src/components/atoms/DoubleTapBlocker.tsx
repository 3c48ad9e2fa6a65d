import { type ReactElement, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

/** Longer than a double tap, and shorter than it takes to find a control. */
const BLOCKING_DURATION_MS = 400

/**
 * Covers its parent briefly after it mounts, so that the second tap of a
 * double tap cannot press a control that has just appeared under the finger.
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
        <View
            testID="double-tap-blocker"
            collapsable={false}
            style={StyleSheet.absoluteFill}
        />
    ) : null
}
