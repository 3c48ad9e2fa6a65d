import type { AppTheme } from './paper-theme'

const DARK_COLORS = {
    skin: '#C9B39A',
    skinShadow: '#9F8A73',
    hair: '#6B5A4B',
    face: '#2B2621',
    shirt: '#3C4C5B',
    shirtTrim: '#5A7187',
    trousers: '#4A4A4A',
    propOutline: '#1A1A1A',
    propAccent: 'rgba(255, 255, 255, 0.7)',
}

export type JugglerColors = typeof DARK_COLORS

const LIGHT_COLORS: JugglerColors = {
    skin: '#E3CBAE',
    skinShadow: '#BFA382',
    hair: '#5F5247',
    face: '#43392F',
    shirt: '#C6DEEE',
    shirtTrim: '#98BFDB',
    trousers: '#9C9A94',
    propOutline: '#33312C',
    propAccent: 'rgba(255, 255, 255, 0.7)',
}

/** The figure is muted, so that the props stand out in front of it. */
export function getJugglerColors({ dark }: AppTheme): JugglerColors {
    return dark ? DARK_COLORS : LIGHT_COLORS
}
