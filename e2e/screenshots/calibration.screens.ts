import { expect } from '@playwright/test'
import { test } from './screenshot-fixture'

async function playSilenceUntilText(preview, text) {
    await expect(async () => {
        await preview.clickPanelControl('Silence')
        await preview.getText(text).waitFor({ timeout: 500 })
    }).toPass({ intervals: [0] })
}

test('every calibration step and failure', async ({
    preview,
    saveScreenshot,
}) => {
    const { t } = preview
    await preview.clickPanelControl('Accelerate sound')
    await preview.pressControl(t('common.tabs.Settings'))
    await preview.pressControl(
        `${t('settings.counting.calibrate')}: ${t('common.props.balls')}`,
    )
    await preview.pressControl(t('train.microphone.allow'))
    await saveScreenshot('calibration-1-prop')

    await preview.pressControl(t('calibration.begin'))
    await saveScreenshot('calibration-2-countdown')
    await preview.clickPanelControl('Silence')
    await saveScreenshot('calibration-2-silence')
    await preview.clickPanelControl('10 catches')
    await playSilenceUntilText(preview, t('calibration.failures.noisy.title'))
    await saveScreenshot('calibration-2-noisy')

    await playSilenceUntilText(
        preview,
        t('calibration.failures.tooQuiet.title'),
    )
    await saveScreenshot('calibration-3-too-quiet')
    await preview.clickPanelControl('Phone call')
    await saveScreenshot('calibration-3-paused')
    await preview.pressControl(t('calibration.restartStep'))
    await playSilenceUntilText(preview, t('calibration.target', { target: 10 }))
    await preview.clickPanelControl('Accelerate sound')
    await preview.clickPanelControl('10 catches')
    await preview.getControl(/^[5-9] /).waitFor()
    await saveScreenshot('calibration-3-catches')
    await preview.clickPanelControl('Accelerate sound')

    await playSilenceUntilText(preview, t('calibration.target', { target: 3 }))
    await saveScreenshot('calibration-4-drops')
    await playSilenceUntilText(
        preview,
        t('calibration.failures.dropsNotHeard.title'),
    )
    await saveScreenshot('calibration-4-no-drops')
    await preview.clickPanelControl('Fail writes')
    await preview.pressControl(t('calibration.finishAnyway'))
    await saveScreenshot('calibration-5-write-failed')
    await preview.clickPanelControl('Fail writes')
    await preview.pressControl(t('common.save'))
    await preview.getControl(t('common.done')).waitFor()
    await saveScreenshot('calibration-5-complete')
})

test('a dead microphone', async ({ preview, saveScreenshot }) => {
    const { t } = preview
    await preview.clickPanelControl('Accelerate sound')
    await preview.pressControl(t('train.start'))
    await preview.pressControl(t('train.microphone.allow'))
    await preview.pressControl(t('calibration.begin'))
    await preview.clickPanelControl('Dead microphone')
    await preview.getText(t('calibration.failures.noSignal.title')).waitFor()
    await saveScreenshot('calibration-2-no-signal')
})
