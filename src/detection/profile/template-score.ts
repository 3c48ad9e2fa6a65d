import type { Onset } from '../onsets/onset'
import type { SoundTemplate } from '../../models/sound-profile'
import { type BandPowers, calculateExcessDb } from '../features/frequency-bands'
import { getTemplatePowers, matchTemplate } from './sound-template'

/** A deviation costs `weight` points for each unit beyond `tolerance`. */
interface Penalty {
    tolerance: number
    weight: number
}

/** The points of a sound with no deviation. Higher keeps more doubtful catches, and more noise. */
const MAX_SCORE = 6

// Each penalty rejects the sounds that its comment names; a stricter one also loses unusual catches.
/** Rustle and breath swell slowly. The unit is the natural logarithm of expected over actual rise. */
const RISE_PENALTY: Penalty = { tolerance: -0.2, weight: 3.5 }
/** Throws and handling are quieter, in dB. A louder sound is never penalized. */
const LEVEL_PENALTY: Penalty = { tolerance: 5, weight: 0.3 }
/** Footsteps, knocks and birds have another spectrum, in dB. */
const SHAPE_PENALTY: Penalty = { tolerance: 3, weight: 0.8 }
/** Speech and music decay less, in dB. */
const SLOW_DECAY_PENALTY: Penalty = { tolerance: 3, weight: 0.4 }
/** Ticks and clicks decay more, in dB. */
const FAST_DECAY_PENALTY: Penalty = { tolerance: 3, weight: 0.6 }
/** Voices and instruments have a pitch, in dB. */
const TONALITY_PENALTY: Penalty = { tolerance: 0.3, weight: 1.6 }
/** Scuffs start softer and clicks harder, in dB. */
const CREST_PENALTY: Penalty = { tolerance: 1, weight: 0.5 }

/** The crest depends on the distance to the phone, so it must not reject a catch alone. */
const MAX_CREST_DEVIATION_DB = 5
/** Lower counts fainter catches in a loud room, and more fluctuations of its noise. */
const MIN_EXPECTED_RISE_DB = 11
/** A harder impact changes its timbre, so this many points are forgiven for each dB of extra level. */
const LOUDNESS_ALLOWANCE = 0.1

export interface TemplateScore {
    /** Above 0 if the onset is more likely the template's sound than not. */
    score: number
    /** The points lost to the kind of sound, leaving out its level and rise. */
    timbrePenalty: number
}

export interface ScoringContext {
    noiseFloorPowers: BandPowers
    /** Added to the template's expected level. */
    levelShiftDb: number
}

function applyPenalty(
    { tolerance, weight }: Penalty,
    deviation: number,
): number {
    return weight * Math.max(0, deviation - tolerance)
}

/** The rise that the template's sound makes on top of the noise floor. */
export function calculateNoiseMarginDb(
    templatePowers: BandPowers,
    noiseFloorPowers: BandPowers,
): number {
    return calculateExcessDb(
        templatePowers.map((power, band) => power + noiseFloorPowers[band]),
        noiseFloorPowers,
    )
}

export function scoreOnset(
    onset: Onset,
    template: SoundTemplate,
    context: ScoringContext,
): TemplateScore {
    const { gainDb, shapeErrorDb } = matchTemplate(onset, template)
    const crestDeviationDb = Math.min(
        MAX_CREST_DEVIATION_DB,
        Math.abs(onset.crestDb - template.crestDb),
    )
    const timbrePenalty =
        applyPenalty(SHAPE_PENALTY, shapeErrorDb) +
        applyPenalty(SLOW_DECAY_PENALTY, template.decayDb - onset.decayDb) +
        applyPenalty(FAST_DECAY_PENALTY, onset.decayDb - template.decayDb) +
        applyPenalty(TONALITY_PENALTY, onset.tonalityDb - template.tonalityDb) +
        applyPenalty(CREST_PENALTY, crestDeviationDb)

    const marginDb = calculateNoiseMarginDb(
        getTemplatePowers(template),
        context.noiseFloorPowers,
    )
    const expectedRiseDb = Math.max(
        MIN_EXPECTED_RISE_DB,
        Math.min(template.riseDb, marginDb),
    )
    const score =
        MAX_SCORE -
        applyPenalty(RISE_PENALTY, Math.log(expectedRiseDb / onset.riseDb)) -
        applyPenalty(LEVEL_PENALTY, context.levelShiftDb - gainDb) -
        Math.max(0, timbrePenalty - LOUDNESS_ALLOWANCE * Math.max(0, gainDb))
    return { score, timbrePenalty }
}
