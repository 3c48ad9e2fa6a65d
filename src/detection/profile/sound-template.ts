import type { Onset } from '../onsets/onset'
import type { SoundTemplate } from '../../models/sound-profile'
import { BANDS_HZ, type BandPowers } from '../features/frequency-bands'
import { calculateMean, calculateMedian } from '../statistics'
import { convertToDb, convertToPower } from '../decibels'

/** The share of a band's power that is credited to a sound that does not raise the band. */
const MIN_ADDED_SHARE = 0.1

function calculateAddedLevelsDb({
    attackPowers,
    backgroundPowers,
}: Onset): number[] {
    return attackPowers.map((power, band) =>
        convertToDb(
            Math.max(power - backgroundPowers[band], power * MIN_ADDED_SHARE),
        ),
    )
}

export function createSoundTemplate(onsets: Onset[]): SoundTemplate {
    const addedLevelsDb = onsets.map(calculateAddedLevelsDb)
    return {
        bandLevelsDb: BANDS_HZ.map((_, band) =>
            calculateMedian(addedLevelsDb.map(levelsDb => levelsDb[band])),
        ),
        riseDb: calculateMedian(onsets.map(onset => onset.riseDb)),
        decayDb: calculateMedian(onsets.map(onset => onset.decayDb)),
        crestDb: calculateMedian(onsets.map(onset => onset.crestDb)),
        tonalityDb: calculateMedian(onsets.map(onset => onset.tonalityDb)),
    }
}

export function getTemplatePowers(
    template: SoundTemplate,
    gainDb = 0,
): BandPowers {
    return template.bandLevelsDb.map(levelDb =>
        convertToPower(levelDb + gainDb),
    )
}

export interface TemplateMatch {
    /** How much louder the onset is than the template. */
    gainDb: number
    /** The root-mean-square difference over the bands that remains at that gain. */
    shapeErrorDb: number
}

/** The template is compared on top of the onset's background, so a band that noise covers is no error. */
export function matchTemplate(
    onset: Onset,
    template: SoundTemplate,
): TemplateMatch {
    const gainDb = calculateMedian(
        calculateAddedLevelsDb(onset).map(
            (levelDb, band) => levelDb - template.bandLevelsDb[band],
        ),
    )
    const squaredErrors = getTemplatePowers(template, gainDb).map(
        (power, band) => {
            const expectedDb = convertToDb(power + onset.backgroundPowers[band])
            return (convertToDb(onset.attackPowers[band]) - expectedDb) ** 2
        },
    )
    return { gainDb, shapeErrorDb: Math.sqrt(calculateMean(squaredErrors)) }
}
