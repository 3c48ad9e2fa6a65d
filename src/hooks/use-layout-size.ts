import type { LayoutChangeEvent } from 'react-native'
import { useState } from 'react'

interface LayoutSize {
    width: number
    height: number
    onLayout: (event: LayoutChangeEvent) => void
}

/** Measures the view that receives `onLayout`. Both dimensions are 0 before its first layout. */
export function useLayoutSize(): LayoutSize {
    const [{ width, height }, setSize] = useState({ width: 0, height: 0 })
    return {
        width,
        height,
        onLayout: event => setSize(event.nativeEvent.layout),
    }
}
