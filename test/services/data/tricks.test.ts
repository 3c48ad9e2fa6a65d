import { createFakeServices } from '../../fakes/fake-services'
import { readCustomTricks } from '../../helpers/read-custom-tricks'
import { selectTrick } from '../../../src/services/local/tricks'
import {
    deleteTrick,
    loadTrickDetail,
    loadTrickList,
    restoreTrick,
    saveTrick,
} from '../../../src/services/data/tricks'
import {
    loadSettings,
    updateSettings,
} from '../../../src/services/data/settings'
import { seedCustomTrick, seedSession } from '../../helpers/seed-database'

const FIELDS = {
    name: 'Routine',
    siteswap: '534',
    propCount: 4,
    difficulty: 'advanced',
    notes: "'); DROP TABLE tricks; --",
}

let services

beforeEach(async () => {
    services = await createFakeServices()
})

async function seedTrainedTrick() {
    const { id: trickId } = await seedCustomTrick(services, { name: 'Routine' })
    await seedSession(services, { trickId }, [{ catches: 12 }, { catches: 7 }])
    return trickId
}

async function findListItem(trickId) {
    const items = await loadTrickList(services)
    return items.find(({ trick }) => trick.id === trickId)
}

describe('loadTrickList', () => {
    it('returns the record of a trained trick', async () => {
        const trickId = await seedTrainedTrick()

        expect(await findListItem(trickId)).toMatchObject({ recordCatches: 12 })
    })

    it('returns no record for an untrained trick', async () => {
        expect(await findListItem('box')).toMatchObject({ recordCatches: null })
    })

    it('omits a hidden trick', async () => {
        const trick = await seedCustomTrick(services, { deleted: true })

        expect(await findListItem(trick.id)).toBeUndefined()
    })
})

describe('saveTrick', () => {
    it('creates a custom trick', async () => {
        const trickId = await saveTrick(services, { fields: FIELDS })

        expect(await readCustomTricks(services)).toEqual([
            {
                ...FIELDS,
                id: trickId,
                nameKey: null,
                hasAnimation: true,
                builtIn: false,
                createdAt: services.clock.getTimeMs(),
                deleted: false,
            },
        ])
    })

    it('keeps the history of an edited trick', async () => {
        const trickId = await seedTrainedTrick()

        await saveTrick(services, { trickId, fields: FIELDS })

        expect(await loadTrickDetail(services, trickId)).toMatchObject({
            trick: FIELDS,
            attemptCount: 2,
        })
    })

    it('removes the animation together with the siteswap', async () => {
        const trickId = await saveTrick(services, { fields: FIELDS })

        await saveTrick(services, {
            trickId,
            fields: { ...FIELDS, siteswap: null },
        })

        expect(await selectTrick(services.database, trickId)).toMatchObject({
            siteswap: null,
            hasAnimation: false,
        })
    })

    it('leaves a built-in trick unchanged', async () => {
        await saveTrick(services, { trickId: 'shower', fields: FIELDS })

        expect(await selectTrick(services.database, 'shower')).toMatchObject({
            name: 'Shower',
            siteswap: '51',
        })
    })
})

describe('deleteTrick', () => {
    it('removes an untrained trick', async () => {
        const trick = await seedCustomTrick(services)

        await deleteTrick(services, {
            trickId: trick.id,
            includesHistory: false,
        })

        expect(await readCustomTricks(services)).toEqual([])
    })

    it('hides a trained trick whose history stays', async () => {
        const trickId = await seedTrainedTrick()

        await deleteTrick(services, { trickId, includesHistory: false })

        expect(await loadTrickDetail(services, trickId)).toMatchObject({
            trick: { name: 'Routine', deleted: true },
            attemptCount: 2,
        })
    })

    it.each(['sessions', 'attempts'])(
        'deletes only the %s of that trick with its history',
        async tableName => {
            const trickId = await seedTrainedTrick()
            await seedSession(services, { trickId: 'box' })

            await deleteTrick(services, { trickId, includesHistory: true })

            expect(
                await services.database.query(
                    `SELECT trick_id FROM ${tableName}`,
                ),
            ).toEqual([{ trick_id: 'box' }])
        },
    )

    describe.each([true, false])('with includesHistory %p', includesHistory => {
        it('clears the selection of that trick', async () => {
            const trickId = await seedTrainedTrick()
            await updateSettings(services, { selectedTrickId: trickId })

            await deleteTrick(services, { trickId, includesHistory })

            expect(await loadSettings(services)).toMatchObject({
                selectedTrickId: null,
            })
        })

        it('keeps the selection of another trick', async () => {
            const trickId = await seedTrainedTrick()

            await deleteTrick(services, { trickId, includesHistory })

            expect(await loadSettings(services)).toMatchObject({
                selectedTrickId: 'cascade-3',
            })
        })

        it('leaves a built-in trick unchanged', async () => {
            await deleteTrick(services, { trickId: 'box', includesHistory })

            expect(await selectTrick(services.database, 'box')).toMatchObject({
                deleted: false,
            })
        })
    })
})

describe('restoreTrick', () => {
    it('returns a hidden trick to the list with its record', async () => {
        const trickId = await seedTrainedTrick()
        await deleteTrick(services, { trickId, includesHistory: false })

        await restoreTrick(services, trickId)

        expect(await findListItem(trickId)).toMatchObject({ recordCatches: 12 })
    })
})
