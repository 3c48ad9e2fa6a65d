import type { TextStyle } from 'react-native'

/** PostScript names of the files in assets/fonts. Each weight is a family of its own. */
export const fontFamilies = {
    regular: 'Barlow-Regular',
    semiBold: 'Barlow-SemiBold',
    condensed: 'BarlowCondensed-Bold',
} as const

const { regular, semiBold, condensed } = fontFamilies

export const textPresets = {
    screenTitle: { fontFamily: condensed, fontSize: 34, lineHeight: 41 },
    figure: {
        fontFamily: condensed,
        fontSize: 30,
        lineHeight: 36,
        fontVariant: ['tabular-nums'],
    },
    headline: { fontFamily: condensed, fontSize: 28, lineHeight: 34 },
    title: { fontFamily: condensed, fontSize: 24, lineHeight: 29 },
    smallFigure: {
        fontFamily: condensed,
        fontSize: 22,
        lineHeight: 27,
        fontVariant: ['tabular-nums'],
    },
    body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
    bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
    caption: { fontFamily: regular, fontSize: 14, lineHeight: 18 },
    captionStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 18 },
    label: {
        fontFamily: semiBold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1,
        textTransform: 'uppercase',
    },
} satisfies Record<string, TextStyle>

export type TextPreset = keyof typeof textPresets

export const MAX_BODY_FONT_SCALE = 2
/** Titles and figures are already large, so they follow the system font size less far. */
export const MAX_DISPLAY_FONT_SCALE = 1.3
/** For buttons and other text that shares a line or cannot scroll. */
export const MAX_CONTROL_FONT_SCALE = 1.3
