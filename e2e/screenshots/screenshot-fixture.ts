import { join } from 'node:path'
import { test as previewTest } from '../preview-fixture'

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots')
const TRANSITION_DURATION_MS = 350
const KEYBOARD_HEIGHT = 260

/** `saveScreenshot(name)` writes screenshots/WIDTH-THEME-LANGUAGE/name.png. */
export const test = previewTest.extend({
    saveScreenshot: async ({ page }, runTest, { project }) => {
        await runTest(async name => {
            await page.waitForTimeout(TRANSITION_DURATION_MS)
            await page.screenshot({
                path: join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
            })
        })
    },
})

/** Shrinks the page to the area that an open keyboard leaves. */
export async function simulateKeyboard(page) {
    const { width, height } = page.viewportSize()
    await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT })
    await page.waitForTimeout(TRANSITION_DURATION_MS)
}
