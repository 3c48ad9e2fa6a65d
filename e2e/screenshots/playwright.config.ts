import baseConfig from '../../playwright.config'
import { defineConfig } from '@playwright/test'

const VIEWPORTS = [
    { width: 390, height: 844 },
    { width: 320, height: 568 },
]

export default defineConfig({
    ...baseConfig,
    testDir: '.',
    testMatch: '*.screens.ts',
    fullyParallel: true,
    projects: VIEWPORTS.flatMap(viewport =>
        ['dark', 'light'].flatMap(colorScheme =>
            ['en', 'pl'].map(locale => ({
                name: `${viewport.width}-${colorScheme}-${locale}`,
                use: { viewport, colorScheme, locale, deviceScaleFactor: 2 },
            })),
        ),
    ),
})
