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

/** Taps twice at the position of a control, with the timers stopped in between. */
async function doubleTapControl({ page, preview }, label) {
    const control = preview.getControl(label)
    await control.click({ trial: true })
    const { x, y, width, height } = await control.boundingBox()
    await page.clock.pauseAt(Date.now() + 60_000)
    await page.mouse.click(x + width / 2, y + height / 2)
    await control.waitFor({ state: 'detached' })
    await page.mouse.click(x + width / 2, y + height / 2)
    await page.clock.resume()
    await preview.waitUntilInteractive()
}

test('keeps a double tap that closes a screen from switching the tab', async ({
    page,
    preview,
}) => {
    await preview.pressControl('Log an attempt by hand')
    await preview.getControl('Catches').fill('20')
    await preview.pressControl('Save')

    await doubleTapControl({ page, preview }, 'Done')

    await expect(preview.getControl('Start')).toBeVisible()
})

test('keeps a double tap that closes a dialog from pressing the row behind it', async ({
    page,
    preview,
}) => {
    await preview.pressControl('Settings')
    await preview.pressControl('Language')

    await doubleTapControl({ page, preview }, 'Cancel')

    await expect(preview.getControl('Normal')).toBeChecked()
})
