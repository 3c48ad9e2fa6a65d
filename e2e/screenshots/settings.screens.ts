import { join } from 'node:path'
import { test } from './screenshot-fixture'

const HISTORY_FILES_DIRECTORY = join(
    __dirname,
    '../../test/fixtures/history-files',
)

async function pressControls(preview, ...messageKeys) {
    for (const messageKey of messageKeys) {
        await preview.pressControl(preview.t(messageKey))
    }
}

function waitForMessage(preview, messageKey) {
    return preview.getText(preview.t(messageKey)).waitFor()
}

function scrollToMessage(preview, messageKey) {
    return preview
        .getText(preview.t(messageKey))
        .evaluate(element => element.scrollIntoView())
}

async function openFileChooser(page, preview, messageKey) {
    const fileChooser = page.waitForEvent('filechooser')
    await pressControls(preview, messageKey)
    return fileChooser
}

async function chooseFile(page, preview, messageKey, fileName) {
    const fileChooser = await openFileChooser(page, preview, messageKey)
    await fileChooser.setFiles(join(HISTORY_FILES_DIRECTORY, fileName))
}

async function openImportPreview(page, preview) {
    await pressControls(preview, 'common.tabs.Settings', 'settings.data.import')
    await chooseFile(
        page,
        preview,
        'transfer.import.chooseFile',
        'accepted-clean.json',
    )
    await waitForMessage(preview, 'transfer.import.merge')
}

test('settings and their dialogs', async ({
    page,
    preview,
    saveScreenshot,
}) => {
    await openImportPreview(page, preview)
    await pressControls(
        preview,
        'transfer.import.merge',
        'common.done',
        'settings.reminder.toggle',
    )
    await scrollToMessage(preview, 'settings.reminder.section')
    await saveScreenshot('settings')

    await pressControls(preview, 'settings.reminder.time')
    await saveScreenshot('settings-reminder-time')

    await pressControls(preview, 'common.cancel', 'settings.app.language')
    await saveScreenshot('settings-language')

    await pressControls(preview, 'common.cancel', 'settings.app.theme')
    await saveScreenshot('settings-theme')

    await pressControls(preview, 'common.cancel')
    await scrollToMessage(preview, 'settings.counting.section')
    await saveScreenshot('settings-middle')

    await scrollToMessage(preview, 'settings.about.historyPrivacy')
    await saveScreenshot('settings-end')

    await pressControls(preview, 'settings.data.deleteAll')
    await saveScreenshot('settings-delete-all')

    await pressControls(preview, 'settings.data.deleteConfirm')
    await waitForMessage(preview, 'settings.data.deleted')
    await saveScreenshot('settings-deleted')
})

test('settings failures', async ({ preview, saveScreenshot }) => {
    await pressControls(
        preview,
        'common.tabs.Settings',
        'settings.reminder.toggle',
    )
    await preview.clickPanelControl('No mail app')
    await pressControls(preview, 'settings.about.write')
    await saveScreenshot('settings-no-mail-app')

    await preview.clickPanelControl('Refuse permissions')
    await preview.runDataAction('Restart app')
    await waitForMessage(preview, 'settings.reminder.permissionLost')
    await saveScreenshot('settings-permission-lost')

    await preview.clickPanelControl('Stall reads')
    await pressControls(preview, 'common.close', 'common.tabs.Settings')
    await saveScreenshot('settings-loading')

    await preview.clickPanelControl('Fail reads')
    await preview.clickPanelControl('Stall reads')
    await waitForMessage(preview, 'settings.counting.loadFailed')
    await saveScreenshot('settings-load-error')

    await preview.clickPanelControl('Fail reads')
    await pressControls(preview, 'common.retry', 'settings.reminder.toggle')
    await waitForMessage(preview, 'settings.reminder.permissionRefused')
    await saveScreenshot('settings-permission-refused')
})

test('export states', async ({ page, preview, saveScreenshot }) => {
    await preview.runDataAction('Load 3 years of history')
    await pressControls(preview, 'common.tabs.Settings')
    await waitForMessage(preview, 'settings.counting.calibrate')
    await preview.clickPanelControl('Stall reads')
    await pressControls(preview, 'settings.data.export')
    await saveScreenshot('export-progress')

    await preview.clickPanelControl('Fail reads')
    await preview.clickPanelControl('Stall reads')
    await waitForMessage(preview, 'transfer.export.readFailed')
    await saveScreenshot('export-read-error')

    await preview.clickPanelControl('Fail reads')
    await pressControls(preview, 'common.retry')
    await waitForMessage(preview, 'transfer.export.save')
    await saveScreenshot('export-ready')

    await pressControls(preview, 'transfer.export.save')
    await waitForMessage(preview, 'transfer.export.saved')
    await saveScreenshot('export-saved')

    // The preview writes a file by way of an object URL.
    await page.evaluate(() => delete URL.createObjectURL)
    await pressControls(
        preview,
        'common.close',
        'settings.data.export',
        'transfer.export.save',
    )
    await waitForMessage(preview, 'transfer.export.writeFailed')
    await saveScreenshot('export-write-error')
})

test('import of rejected files', async ({ page, preview, saveScreenshot }) => {
    await pressControls(preview, 'common.tabs.Settings', 'settings.data.import')
    await saveScreenshot('import-start')

    const fileChooser = await openFileChooser(
        page,
        preview,
        'transfer.import.chooseFile',
    )
    await saveScreenshot('import-checking')

    await fileChooser.setFiles(
        join(HISTORY_FILES_DIRECTORY, 'rejected-truncated.json'),
    )
    await waitForMessage(preview, 'transfer.fileErrors.damaged')
    await saveScreenshot('import-rejected-file')

    await chooseFile(
        page,
        preview,
        'transfer.import.chooseAnother',
        'rejected-missing-session.json',
    )
    await preview.getText('rejected-missing-session.json').waitFor()
    await saveScreenshot('import-rejected-record')
})

test('import of an accepted file', async ({
    page,
    preview,
    saveScreenshot,
}) => {
    await openImportPreview(page, preview)
    await saveScreenshot('import-preview')

    await pressControls(preview, 'transfer.import.replace')
    await saveScreenshot('import-confirm-replace')

    await preview.clickPanelControl('Fail writes')
    await pressControls(preview, 'transfer.import.replaceConfirm')
    await waitForMessage(preview, 'transfer.import.writeFailed')
    await saveScreenshot('import-write-error')

    await preview.clickPanelControl('Fail writes')
    await preview.clickPanelControl('Stall reads')
    await pressControls(preview, 'transfer.import.merge')
    await saveScreenshot('import-progress')

    await preview.clickPanelControl('Stall reads')
    await waitForMessage(preview, 'transfer.import.doneTitle')
    await saveScreenshot('import-done')

    await pressControls(preview, 'common.done')
    await openImportPreview(page, preview)
    await pressControls(preview, 'transfer.import.merge')
    await waitForMessage(preview, 'transfer.import.nothingNewTitle')
    await saveScreenshot('import-nothing-new')
})
