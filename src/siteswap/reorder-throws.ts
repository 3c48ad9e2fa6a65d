/**
 * Returns `values` in an order that has no collision and starts with
 * `values[0]`. The average of `values` must be an integer; such an order then
 * always exists (M. Hall, 1952). This is the construction from that proof, and
 * it takes O(n²) steps.
 */
export function reorderThrows(values: number[]): number[] {
    const period = values.length
    const lastIndex = period - 1
    // Both arrays are indexed like `values`. Every throw starts as a 0, which is valid.
    const throwBeats = values.map((_, index) => index)
    const landingBeats = [...throwBeats]

    // Each round gives one throw its real value. The last throw takes the beats
    // that remain, and the integer average makes them match its value in the end.
    for (let index = 0; index < lastIndex; index++) {
        const freeLandingBeats = [landingBeats[index], landingBeats[lastIndex]]
        let freeThrowBeats = [throwBeats[index], throwBeats[lastIndex]]
        let pendingIndex = index
        let landingBeat = (freeThrowBeats[0] + values[index]) % period

        while (!freeLandingBeats.includes(landingBeat)) {
            const evictedIndex = landingBeats.indexOf(landingBeat)
            throwBeats[pendingIndex] = freeThrowBeats[0]
            landingBeats[pendingIndex] = landingBeat
            freeThrowBeats = [freeThrowBeats[1], throwBeats[evictedIndex]]
            pendingIndex = evictedIndex
            landingBeat = (freeThrowBeats[0] + values[pendingIndex]) % period
        }

        throwBeats[pendingIndex] = freeThrowBeats[0]
        landingBeats[pendingIndex] = landingBeat
        throwBeats[lastIndex] = freeThrowBeats[1]
        landingBeats[lastIndex] =
            freeLandingBeats[landingBeat === freeLandingBeats[0] ? 1 : 0]
    }

    return values.map(
        (_, offset) =>
            values[throwBeats.indexOf((throwBeats[0] + offset) % period)],
    )
}
