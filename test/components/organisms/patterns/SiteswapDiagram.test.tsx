import { Circle } from 'react-native-svg'
import { SiteswapDiagram } from '../../../../src/components/organisms/patterns/SiteswapDiagram'
import { ThemeProvider } from 'react-native-paper'
import { darkTheme, lightTheme } from '../../../../src/theme/paper-theme'
import { render, screen } from '@testing-library/react-native'

function renderDiagram(siteswap: string, theme = darkTheme) {
    render(
        <ThemeProvider theme={theme}>
            <SiteswapDiagram siteswap={siteswap} accessibilityLabel="Diagram" />
        </ThemeProvider>,
    )
}

describe('SiteswapDiagram', () => {
    it('is an image with a label', () => {
        renderDiagram('531')

        expect(screen.getByRole('image', { name: 'Diagram' })).toBeOnTheScreen()
    })

    it.each([
        ['dark', darkTheme],
        ['light', lightTheme],
    ])('gives nine props nine colours in the %s theme', (_, theme) => {
        renderDiagram('9', theme)

        const colors = screen
            .UNSAFE_getAllByType(Circle)
            .map(circle => circle.props.fill)

        expect(new Set(colors.filter(Boolean)).size).toBe(9)
    })

    it('renders nothing for a siteswap that cannot be juggled', () => {
        renderDiagram('543')

        expect(screen.queryByRole('image')).toBeNull()
    })
})
