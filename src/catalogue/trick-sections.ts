import { matchesTrickQuery } from './trick-search'
import { DIFFICULTIES, type Difficulty, type Trick } from '../models/trick'

export interface TrickListItem {
    trick: Trick
    /** Null for a trick without attempts. */
    recordCatches: number | null
}

export interface TrickSection {
    key: 'custom' | Difficulty
    data: TrickListItem[]
}

/** A null field matches every trick. */
export interface TrickFilter {
    query: string
    difficulty: Difficulty | null
    propCount: number | null
}

export const EMPTY_FILTER: TrickFilter = {
    query: '',
    difficulty: null,
    propCount: null,
}

export function isFilterEmpty({
    query,
    difficulty,
    propCount,
}: TrickFilter): boolean {
    return query.trim() === '' && difficulty === null && propCount === null
}

function matchesFilter(
    trick: Trick,
    { query, difficulty, propCount }: TrickFilter,
): boolean {
    return (
        (difficulty === null || trick.difficulty === difficulty) &&
        (propCount === null || trick.propCount === propCount) &&
        matchesTrickQuery(trick, query)
    )
}

/** Returns the sections that have a match: custom tricks, newest first, then built-in ones by difficulty. */
export function buildTrickSections(
    items: TrickListItem[],
    filter: TrickFilter,
): TrickSection[] {
    const matches = items.filter(({ trick }) => matchesFilter(trick, filter))
    const customSection: TrickSection = {
        key: 'custom',
        data: matches
            .filter(({ trick }) => !trick.builtIn)
            .sort(
                (first, second) =>
                    second.trick.createdAt - first.trick.createdAt,
            ),
    }
    const builtInSections = DIFFICULTIES.map(key => ({
        key,
        data: matches.filter(
            ({ trick }) => trick.builtIn && trick.difficulty === key,
        ),
    }))
    return [customSection, ...builtInSections].filter(
        ({ data }) => data.length > 0,
    )
}

/** Returns the prop counts in use, ascending. The filter's own stays after its last trick is deleted, so that it can be cleared. */
export function listPropCountOptions(
    items: TrickListItem[],
    filter: TrickFilter,
): number[] {
    const propCounts = new Set(items.map(({ trick }) => trick.propCount))
    if (filter.propCount !== null) {
        propCounts.add(filter.propCount)
    }
    return [...propCounts].sort((first, second) => first - second)
}
