import { Path } from 'react-native-svg'
import { PatternAnimation } from '../../../../src/components/organisms/patterns/PatternAnimation'
import { ThemeProvider } from 'react-native-paper'
import { darkTheme } from '../../../../src/theme/paper-theme'
import { useReducedMotion } from 'react-native-reanimated'
import { type ComponentProps, Profiler } from 'react'
import { act, render, screen } from '@testing-library/react-native'

jest.useFakeTimers()

function renderAnimation(
    props: Partial<ComponentProps<typeof PatternAnimation>> = {},
    onRender = jest.fn(),
) {
    render(
        <ThemeProvider theme={darkTheme}>
            <Profiler id="animation" onRender={onRender}>
                <PatternAnimation
                    trick={{ id: 'cascade-3', siteswap: '3' }}
                    propId="balls"
                    isPlaying
                    accessibilityLabel="Cascade"
                    {...props}
                />
            </Profiler>
        </ThemeProvider>,
    )
}

function readPathsAfter(delayMs: number): (string | undefined)[] {
    act(() => jest.advanceTimersByTime(delayMs))
    return screen
        .UNSAFE_getAllByType(Path)
        .map(path => path.props.jestAnimatedProps?.value.d)
}

describe('PatternAnimation', () => {
    beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false))

    it('is an image with a label', () => {
        renderAnimation()

        expect(screen.getByRole('image', { name: 'Cascade' })).toBeOnTheScreen()
    })

    it('moves while playing', () => {
        renderAnimation()

        expect(readPathsAfter(100)).not.toEqual(readPathsAfter(100))
    })

    it('moves without a React commit', () => {
        const onRender = jest.fn()
        renderAnimation({}, onRender)

        act(() => jest.advanceTimersByTime(200))

        expect(onRender).toHaveBeenCalledTimes(1)
    })

    it('is still while paused', () => {
        renderAnimation({ isPlaying: false })

        expect(readPathsAfter(100)).toEqual(readPathsAfter(100))
    })

    it('is still under reduced motion', () => {
        jest.mocked(useReducedMotion).mockReturnValue(true)
        renderAnimation()

        expect(readPathsAfter(100)).toEqual(readPathsAfter(100))
    })

    it('renders nothing for a siteswap that cannot be juggled', () => {
        renderAnimation({ trick: { id: 'custom', siteswap: '543' } })

        expect(screen.queryByRole('image')).toBeNull()
    })
})
