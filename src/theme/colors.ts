export const darkPalette = {
    background: '#1A1A1A',
    surface: '#262626',
    surfaceVariant: '#333333',
    outline: '#8F8A7E',
    outlineVariant: '#404040',
    onSurface: '#F7F5EE',
    onSurfaceVariant: '#B8B2A4',
    primary: '#FFD600',
    onPrimary: '#1A1A1A',
    primaryContainer: '#3A3410',
    secondary: '#7AC6FF',
    secondaryContainer: '#2B3945',
    tertiary: '#FF8A6B',
    success: '#5FDC78',
    error: '#FFB4AB',
    errorContainer: '#42292A',
    backdrop: 'rgba(0, 0, 0, 0.65)',
}

export type Palette = typeof darkPalette
export type ColorName = keyof Palette

export const lightPalette: Palette = {
    background: '#F6F5F1',
    surface: '#FFFFFF',
    surfaceVariant: '#ECEAE3',
    outline: '#7C776B',
    outlineVariant: '#D9D6CC',
    onSurface: '#1A1A1A',
    onSurfaceVariant: '#5F5B52',
    primary: '#005D8F',
    onPrimary: '#FFFFFF',
    primaryContainer: '#DCEDF8',
    secondary: '#00756F',
    secondaryContainer: '#DFF0EE',
    tertiary: '#C2431F',
    success: '#22753A',
    error: '#B3261E',
    errorContainer: '#FBE9E7',
    backdrop: 'rgba(26, 26, 26, 0.45)',
}
