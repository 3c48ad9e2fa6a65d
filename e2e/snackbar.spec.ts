import { expect } from '@playwright/test'
import { test } from './preview-fixture'

test('shows the snackbar above Start', async ({ preview }) => {
    await preview.clickPanelControl('Fail writes')

    await preview.pressControl('Clubs, Not calibrated')

    const message = preview.getText(preview.t('common.writeFailed'))
    const messageBox = await message.boundingBox()
    const startBox = await preview.getControl('Start').boundingBox()
    expect(messageBox.y + messageBox.height).toBeLessThan(startBox.y)
})
