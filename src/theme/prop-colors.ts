import type { AppTheme } from './paper-theme'

const DARK_EXTRA_COLORS = [
    '#5FDC78',
    '#C79BFF',
    '#F7F5EE',
    '#FF6FB5',
    '#2FD6CB',
    '#6F86FF',
]
const LIGHT_EXTRA_COLORS = [
    '#B07D00',
    '#7B3FC4',
    '#33312C',
    '#D12F8A',
    '#56941A',
    '#2A8BF2',
]

/** One colour for each of up to nine props, in the order of their first throws. */
export function getPropColors({ dark, colors }: AppTheme): string[] {
    return [
        colors.primary,
        colors.secondary,
        colors.tertiary,
        ...(dark ? DARK_EXTRA_COLORS : LIGHT_EXTRA_COLORS),
    ]
}
