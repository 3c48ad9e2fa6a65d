import { MainTabs } from '../../../src/navigation/MainTabs'
import { PatternAnimation } from '../../../src/components/organisms/patterns/PatternAnimation'
import { createFakeServices } from '../../fakes/fake-services'
import { readCustomTricks } from '../../helpers/read-custom-tricks'
import { screen } from '@testing-library/react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { pressControl, renderApp, runEvent } from '../../helpers/render-app'
import { seedCustomTrick, seedSession } from '../../helpers/seed-database'

const CUSTOM_NAME = '{{count}} <b>$t(app)</b>'

let services

beforeEach(async () => {
    services = await createFakeServices()
})

async function openDetail(name) {
    await renderApp(services)
    await pressControl('Tricks')
    await pressControl(name)
}

async function seedTrainedTrick(fields) {
    const trick = await seedCustomTrick(services, {
        name: CUSTOM_NAME,
        ...fields,
    })
    await seedSession(services, { trickId: trick.id }, [{ catches: 27 }])
}

/** Includes the animations of covered screens. */
function getPlayingAnimations() {
    return screen
        .UNSAFE_getAllByType(PatternAnimation)
        .map(animation => animation.props)
        .filter(({ isPlaying }) => isPlaying)
}

describe('Trick detail', () => {
    it('offers neither Edit nor Delete for a built-in trick', async () => {
        await openDetail('Half shower')

        expect(screen.getByText(/^One hand throws every prop/)).toBeVisible()
        expect(screen.queryByLabelText(/(Edit|Delete) trick/)).toBeNull()
    })

    it('opens Train with the trick on "Train this"', async () => {
        await openDetail('Half shower')

        await pressControl('Train this')

        expect(screen.getByLabelText('Start')).toBeVisible()
        expect(screen.getByText('Half shower')).toBeVisible()
    })

    it('shares an image from "Share progress"', async () => {
        await seedTrainedTrick()
        await openDetail(CUSTOM_NAME)

        await pressControl('Share progress')
        await pressControl('Share image')

        expect(services.shareService.shareView).toHaveBeenCalledTimes(1)
    })
})

describe('animation', () => {
    beforeEach(() => {
        useReducedMotion.mockReturnValue(false)
    })

    afterAll(() => {
        useReducedMotion.mockReturnValue(true)
    })

    it('plays alone, at the chosen speed', async () => {
        await openDetail('Half shower')

        await pressControl('Half speed')

        expect(getPlayingAnimations()).toMatchObject([
            { trick: { id: 'half-shower' }, speed: 0.5 },
        ])
    })

    it('stops on Pause', async () => {
        await openDetail('Half shower')

        await pressControl('Pause animation')

        expect(getPlayingAnimations()).toEqual([])
    })

    it('stops in the background', async () => {
        await openDetail('Half shower')

        await runEvent(() => services.appLifecycle.setInForeground(false))

        expect(getPlayingAnimations()).toEqual([])
    })

    it('is replaced by the diagram on request', async () => {
        await openDetail('Two in one hand')

        await pressControl('Diagram')

        expect(
            screen.getByLabelText('Diagram of the throws in siteswap 40'),
        ).toBeVisible()
    })
})

describe('deletion', () => {
    it('returns to the list without an untrained trick', async () => {
        await seedCustomTrick(services, { name: CUSTOM_NAME })
        await openDetail(CUSTOM_NAME)

        await pressControl('Delete trick')
        await pressControl('Delete')

        expect(screen.getByLabelText('Add your own trick')).toBeVisible()
    })

    it.each([
        ['Delete trick only', [{ deleted: true }]],
        ['Delete history too', []],
    ])('applies "%s" to a trained trick', async (label, expectedTricks) => {
        await seedTrainedTrick()
        await openDetail(CUSTOM_NAME)

        await pressControl('Delete trick')
        await pressControl(label)

        expect(await readCustomTricks(services)).toMatchObject(expectedTricks)
    })
})

describe('hidden trick', () => {
    beforeEach(async () => {
        await seedTrainedTrick({ id: 'hidden', deleted: true })
        await renderApp(services)
        const { navigation } = screen.UNSAFE_getByType(MainTabs).props
        await runEvent(() =>
            navigation.navigate('TrickDetail', { trickId: 'hidden' }),
        )
    })

    it('keeps its name and cannot be trained', () => {
        expect(screen.getByRole('heading', { name: CUSTOM_NAME })).toBeVisible()
        expect(screen.queryByLabelText('Train this')).toBeNull()
    })

    it('can be trained after Restore', async () => {
        await pressControl('Restore')

        expect(screen.getByLabelText('Train this')).toBeVisible()
    })
})
