import { expect } from '@playwright/test'
import { test } from './preview-fixture'

test('keeps the second tap of a double tap from confirming a deletion', async ({
    page,
    preview,
}) => {
    await preview.pressControl('Settings')
    // With the timers stopped, any second tap counts as immediate.
    await page.clock.pauseAt(Date.now() + 60_000)
    await preview.pressControl('Delete all data')
    const confirmButton = preview.getControl('Delete all')

    await confirmButton.click({ force: true })

    await page.clock.resume()
    await confirmButton.click({ trial: true })
    await expect(preview.getText('Delete all data?')).toBeVisible()
})
