import { Path } from 'react-native-svg'
import { PatternPlaceholder } from '../../../src/components/molecules/patterns/PatternPlaceholder'
import type { ReactElement } from 'react'
import { ThemeProvider } from 'react-native-paper'
import { TrickThumbnail } from '../../../src/components/molecules/patterns/TrickThumbnail'
import { darkTheme } from '../../../src/theme/paper-theme'
import { getPropColors } from '../../../src/theme/prop-colors'
import { render, screen } from '@testing-library/react-native'

function renderPicture(picture: ReactElement) {
    render(<ThemeProvider theme={darkTheme}>{picture}</ThemeProvider>)
}

function countProps(): number {
    const propColors = getPropColors(darkTheme)
    return screen
        .UNSAFE_getAllByType(Path)
        .filter(path => propColors.includes(path.props.fill)).length
}

describe('TrickThumbnail', () => {
    it.each([
        ['534', 4],
        [null, 0],
    ])('colours the props of siteswap %p', (siteswap, expectedPropCount) => {
        renderPicture(<TrickThumbnail trick={{ id: 'custom', siteswap }} />)

        expect(countProps()).toBe(expectedPropCount)
    })

    it('is hidden from screen readers', () => {
        renderPicture(
            <TrickThumbnail trick={{ id: 'custom', siteswap: '3' }} />,
        )

        expect(screen.queryByRole('image')).toBeNull()
    })
})

describe('PatternPlaceholder', () => {
    it.each([1, 9])('shows %i props', propCount => {
        renderPicture(<PatternPlaceholder propCount={propCount} />)

        expect(countProps()).toBe(propCount)
    })
})
