import { cross } from 'd3-array'
import { darkPalette, lightPalette } from '../../src/theme/colors'

const TEXT_COLORS = [
    'onSurface',
    'onSurfaceVariant',
    'primary',
    'secondary',
    'tertiary',
    'success',
    'error',
]

const TEXT_AND_BACKGROUND_PAIRS = [
    ...cross(TEXT_COLORS, ['background', 'surface']),
    ...cross(
        ['onSurface', 'onSurfaceVariant', 'primary', 'success'],
        ['surfaceVariant', 'primaryContainer', 'errorContainer'],
    ),
    ...cross(['onPrimary'], ['primary', 'success', 'error']),
    ['secondary', 'secondaryContainer'],
]

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor) {
    const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
        const value = parseInt(hexByte, 16) / 255
        return value <= 0.04045
            ? value / 12.92
            : ((value + 0.055) / 1.055) ** 2.4
    })
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function calculateContrast(...hexColors) {
    const luminances = hexColors.map(calculateLuminance)
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

it.each([
    ['dark', darkPalette],
    ['light', lightPalette],
])('gives text a contrast of 4.5 to 1 in the %s theme', (_, palette) => {
    const lowContrastPairs = TEXT_AND_BACKGROUND_PAIRS.filter(
        ([text, background]) =>
            calculateContrast(palette[text], palette[background]) < 4.5,
    )

    expect(lowContrastPairs).toEqual([])
})
