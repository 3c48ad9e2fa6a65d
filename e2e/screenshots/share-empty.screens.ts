import { test } from './screenshot-fixture'

test('share image without attempts', async ({ preview, saveScreenshot }) => {
    await preview.pressControl(preview.t('common.tabs.Tricks'))
    await preview.pressControl(preview.t('catalogue.cascade-3.name'))
    await preview.pressControl(preview.t('tricks.detail.share'))
    await saveScreenshot('share-empty')
})
