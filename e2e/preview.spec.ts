import { expect } from '@playwright/test'
import { test } from './preview-fixture'

test('keeps a counted run over a reload', async ({ page, preview }) => {
    await preview.runDataAction('Calibrate all props')
    await preview.clickPanelControl('Accelerate sound')
    await preview.pressControl('Start')
    await preview.pressControl('Allow microphone')
    await preview.getText('Listening').waitFor()
    await preview.clickPanelControl('Silence')
    await preview.clickPanelControl('52 catches, drop')
    await preview.getText('First record').waitFor()
    await preview.pressControl('Stop')
    await preview.getText('Session summary').waitFor()

    await page.reload()

    await expect(preview.getControl('Record: 52')).toBeVisible()
})
