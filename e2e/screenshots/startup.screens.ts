import { test } from './screenshot-fixture'

test('startup states', async ({ preview, saveScreenshot }) => {
    await preview.clickPanelControl('Stall reads')
    await preview.runDataAction('Restart app')
    await saveScreenshot('startup-loading')

    await preview.clickPanelControl('Fail reads')
    await preview.clickPanelControl('Stall reads')
    await preview.getText(preview.t('common.failures.database.title')).waitFor()
    await saveScreenshot('startup-database-error')

    await preview.clickPanelControl('Fail reads')
    await preview.runDataAction('Mark database as newer')
    await preview
        .getText(preview.t('common.failures.newerVersion.title'))
        .waitFor()
    await saveScreenshot('startup-newer-version')
})

test('a crashing screen', async ({ preview, saveScreenshot }) => {
    await preview.clickPanelControl('Crash Settings')
    await preview.pressControl(preview.t('common.tabs.Settings'))
    await preview.getText(preview.t('common.failures.crash.title')).waitFor()
    await saveScreenshot('crash')
})
