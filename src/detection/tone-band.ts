/** The pitches of the app's tones. After a change, run `npm run generate:tones`. */
export const TONE_PITCHES_HZ = { a5: 880, b5: 988, cSharp6: 1109, d6: 1175 }

/** Half the width of a pure tone in the spectrum. More hides more of each catch; less lets the tone leak. */
const TONE_MARGIN_HZ = 125

/** The frequencies that the detector masks. */
export const TONE_BAND_HZ = [
    TONE_PITCHES_HZ.a5 - TONE_MARGIN_HZ,
    TONE_PITCHES_HZ.d6 + TONE_MARGIN_HZ,
] as const
