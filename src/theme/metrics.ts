export const spacing = {
    xs: 4,
    sm: 8,
    md: 12,
    lg: 16,
    xl: 24,
    xxl: 32,
} as const

export const radius = { chip: 8, card: 12, dialog: 20, pill: 999 } as const

export const MIN_TOUCH_SIZE = 44

/** Excludes the bottom inset of the safe area. */
export const TAB_BAR_HEIGHT = 62

/** Keeps lines readable on tablets. */
export const MAX_CONTENT_WIDTH = 560
