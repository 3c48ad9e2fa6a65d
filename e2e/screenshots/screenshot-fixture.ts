import { join } from 'node:path'
import { test as previewTest } from '../preview-fixture'

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots')
const TRANSITION_DURATION_MS = 350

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
