import { simulateKeyboard, test } from './screenshot-fixture'

test('Train and the microphone permission', async ({
    preview,
    saveScreenshot,
}) => {
    const { t } = preview
    await saveScreenshot('train-fresh')

    await preview.pressControl(t('train.start'))
    await saveScreenshot('microphone-explanation')
    await preview.clickPanelControl('Refuse permissions')
    await preview.pressControl(t('train.microphone.allow'))
    await saveScreenshot('microphone-refused')

    await preview.runDataAction('Calibrate all props')
    await preview.runDataAction('Load 3 months of history')
    await preview.getControl(t('train.start')).waitFor()
    await saveScreenshot('train-history')

    await preview.clickPanelControl('Fail reads')
    await preview.pressControl(
        `${t('common.props.clubs')}, ${t('common.calibrated')}`,
    )
    await preview.getControl(t('common.retry')).waitFor()
    await saveScreenshot('train-error')
    await preview.clickPanelControl('Fail reads')
    await preview.pressControl(t('common.retry'))
    await preview.getText(t('catalogue.cascade-3.name_clubs')).waitFor()
    await saveScreenshot('train-clubs')

    await preview.runDataAction('Deselect trick')
    await preview.getText(t('train.noTrick.title')).waitFor()
    await saveScreenshot('train-no-trick')
})

test('logging by hand and the summary', async ({ preview, saveScreenshot }) => {
    const { t } = preview
    await preview.runDataAction('Load 3 months of history')
    await preview.pressControl(t('train.logAttempt'))
    await saveScreenshot('log-dialog')
    await preview.getControl(t('train.attemptForm.seconds')).fill('1:30')
    await preview.pressControl(t('common.save'))
    await saveScreenshot('log-dialog-invalid')

    await preview.getControl(t('train.attemptForm.catches')).fill('264')
    await preview.getControl(t('train.attemptForm.seconds')).fill('91,5')
    await preview.clickPanelControl('Fail writes')
    await preview.pressControl(t('common.save'))
    await saveScreenshot('log-write-failed')
    await preview.clickPanelControl('Fail writes')
    await preview.clickPanelControl('Stall reads')
    await preview.getText(t('common.retry')).click()
    await saveScreenshot('summary-loading')
    await preview.clickPanelControl('Fail reads')
    await preview.clickPanelControl('Stall reads')
    await preview.getText(t('common.failures.load.title')).waitFor()
    await saveScreenshot('summary-error')
    await preview.clickPanelControl('Fail reads')
    await preview.pressControl(t('common.retry'))
    await preview.getControl(t('common.share')).waitFor()
    await saveScreenshot('summary-new-record')

    await preview.pressControl(t('train.attemptForm.addTitle'))
    await saveScreenshot('summary-add-attempt')
    await preview.pressControl(t('common.cancel'))
    await preview.pressControl(/: 264 .*, 1:31$/)
    await saveScreenshot('summary-correct-attempt')
    await preview.pressControl(t('common.delete'))
    await saveScreenshot('summary-delete-attempt')
    await preview.pressControl(t('common.cancel'))
    await preview.pressControl(t('train.summary.deleteSession.action'))
    await saveScreenshot('summary-delete-session')
})

test('a dialog above the keyboard', async ({
    page,
    preview,
    saveScreenshot,
}) => {
    await preview.pressControl(preview.t('train.logAttempt'))
    await simulateKeyboard(page)
    await preview.getControl(preview.t('train.attemptForm.catches')).fill('42')
    await saveScreenshot('log-dialog-above-keyboard')
})

test('Train while it loads', async ({ page, preview, saveScreenshot }) => {
    await preview.clickPanelControl('Stall reads')
    await preview.runDataAction('Restart app')
    // Reads resume for the startup and stall again as the tabs mount.
    await page.getByLabel('Stall reads').evaluate(checkbox => {
        new MutationObserver((_, observer) => {
            if (document.querySelector('[role="tablist"]')) {
                observer.disconnect()
                checkbox.click()
            }
        }).observe(document.body, { childList: true, subtree: true })
        checkbox.click()
    })
    await preview.getControl(preview.t('common.tabs.Train')).waitFor()
    await preview.getControl(preview.t('common.loading')).waitFor()
    await saveScreenshot('train-loading')
})
