import { test } from './screenshot-fixture'

const FIRST_TEST_TAP_MS = 128

async function startLiveSession(preview) {
    await preview.runDataAction('Calibrate all props')
    await preview.clickPanelControl('Accelerate sound')
    await preview.pressControl(preview.t('train.start'))
    await preview.pressControl(preview.t('train.microphone.allow'))
    await preview.getText(preview.t('live.listening')).waitFor()
    await preview.clickPanelControl('Silence')
}

async function playAttempt(preview, soundLabel, ordinal) {
    await preview.clickPanelControl(soundLabel)
    await preview.clickPanelControl('Silence')
    await preview
        .getControl(
            new RegExp(`^${preview.t('common.attemptOrdinal', { ordinal })}:`),
        )
        .waitFor()
}

test('a live session', async ({ preview, saveScreenshot }) => {
    await startLiveSession(preview)
    await saveScreenshot('live-ready')
    await playAttempt(preview, '20 catches, drop', 1)
    await playAttempt(preview, '52 catches, drop', 2)
    await saveScreenshot('live-new-record')
    await playAttempt(preview, '10 catches', 3)
    await saveScreenshot('live-result')

    await preview.clickPanelControl('1,200 catches')
    await preview.getControl(/^[2-9]\d /).waitFor()
    await preview.clickPanelControl('Accelerate sound')
    await saveScreenshot('live-counting')
    await preview.clickPanelControl('Accelerate sound')
    await preview.getControl(/^\d{4} /).waitFor({ timeout: 90_000 })
    await saveScreenshot('live-four-digits')

    await preview.clickPanelControl('Phone call')
    await saveScreenshot('live-paused')
    await preview.pressControl(preview.t('live.finish'))
    await preview.getControl(preview.t('common.share')).waitFor()
    await saveScreenshot('summary-first-record')
})

test('a loud room and an empty session', async ({
    preview,
    saveScreenshot,
}) => {
    await startLiveSession(preview)
    await preview.clickPanelControl('Loud room')
    await preview.clickPanelControl('Loud room')
    await preview.getText(preview.t('live.tooLoud')).waitFor()
    await preview.clickPanelControl('Accelerate sound')
    await saveScreenshot('live-too-loud')
    await preview.pressControl(preview.t('live.stop'))
    await saveScreenshot('summary-empty')
})

test('a failed write', async ({ preview, saveScreenshot }) => {
    await startLiveSession(preview)
    await preview.clickPanelControl('Fail writes')
    await playAttempt(preview, '20 catches, drop', 1)
    await saveScreenshot('live-unsaved')
    await preview.pressControl(preview.t('live.stop'))
    await saveScreenshot('live-unsaved-dialog')
})

test('an audible haptic tap', async ({ page, preview, saveScreenshot }) => {
    await startLiveSession(preview)
    await preview.clickPanelControl('Accelerate sound')
    await preview.clickPanelControl('Phone call')
    await preview.getControl(preview.t('live.resume')).click({ trial: true })
    // With the timers stopped, a run can start so that its catches follow the test taps.
    await page.clock.pauseAt(Date.now() + 10_000)
    await preview.pressControl(preview.t('live.resume'))
    await preview.getText(preview.t('live.listening')).waitFor()
    await page.clock.runFor(FIRST_TEST_TAP_MS)
    await preview.clickPanelControl('10 catches')
    await page.clock.resume()
    await preview.getText(preview.t('live.tapAudible')).waitFor()
    await saveScreenshot('live-tap-audible')
})

test('live loading and error states', async ({ preview, saveScreenshot }) => {
    await preview.runDataAction('Calibrate all props')
    await preview.pressControl(preview.t('train.start'))
    await preview.clickPanelControl('Stall reads')
    await preview.pressControl(preview.t('train.microphone.allow'))
    await saveScreenshot('live-loading')

    await preview.clickPanelControl('Fail reads')
    await preview.clickPanelControl('Stall reads')
    await preview.getControl(preview.t('common.retry')).waitFor()
    await saveScreenshot('live-error')
})

test('idle and background pauses', async ({
    page,
    preview,
    saveScreenshot,
}) => {
    await startLiveSession(preview)
    await page.clock.setSystemTime(Date.now() + 301_000)
    await preview.getText(preview.t('live.pauseReasons.idle')).waitFor()
    await saveScreenshot('live-paused-idle')

    await preview.pressControl(preview.t('live.resume'))
    await page.evaluate(() => {
        Object.defineProperty(document, 'hidden', { value: true })
        document.dispatchEvent(new Event('visibilitychange'))
    })
    await preview.getText(preview.t('live.pauseReasons.background')).waitFor()
    await saveScreenshot('live-paused-background')
})
