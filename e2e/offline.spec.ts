import { expect } from '@playwright/test'
import { test } from './preview-fixture'

/** A blob: or data: URL is read from the page's own memory. */
const NETWORK_URL_PATTERN = /^(http|ws)s?:/

test('uses every tab offline without a request', async ({
    context,
    page,
    preview,
}) => {
    await preview.runDataAction('Calibrate all props')
    await preview.clickPanelControl('Accelerate sound')
    // A phone has the fonts in the app bundle, while a browser loads each at its first use.
    await page.evaluate(() =>
        Promise.all(Array.from(document.fonts, font => font.load())),
    )
    const requestUrls = []
    context.on('request', request => requestUrls.push(request.url()))
    page.on('websocket', socket => requestUrls.push(socket.url()))
    await context.setOffline(true)

    await test.step('Train counts a run', async () => {
        await preview.pressControl('Start')
        await preview.pressControl('Allow microphone')
        await preview.getText('Listening').waitFor()
        await preview.clickPanelControl('Silence')
        await preview.clickPanelControl('52 catches, drop')
        await expect(preview.getText('First record')).toBeVisible()
        await preview.pressControl('Stop')
        await preview.pressControl('Done')
    })

    await test.step('Tricks shows the attempt', async () => {
        await preview.pressControl('Tricks')
        await preview.pressControl('Three-ball cascade')
        await expect(preview.getText('Recent attempts')).toBeVisible()
        await preview.pressControl('Back')
    })

    await test.step('Progress shows the streak', async () => {
        await preview.pressControl('Progress')
        await expect(preview.getControl(/^Streak: 1 /)).toBeVisible()
    })

    await test.step('Settings exports and imports the history', async () => {
        await preview.pressControl('Settings')
        await preview.pressControl('Export history')
        const [download] = await Promise.all([
            page.waitForEvent('download'),
            preview.pressControl('Share file'),
        ])
        await preview.pressControl('Import history')
        const [fileChooser] = await Promise.all([
            page.waitForEvent('filechooser'),
            preview.pressControl('Choose file'),
        ])
        await fileChooser.setFiles(await download.path())
        await preview.pressControl('Replace')
        await preview.pressControl('Replace history')
        await preview.getText('History imported').waitFor()
        await expect(
            preview.getText('1 session, 1 attempt, 0 custom tricks'),
        ).toBeVisible()
    })

    expect(requestUrls.filter(url => NETWORK_URL_PATTERN.test(url))).toEqual([])
})
