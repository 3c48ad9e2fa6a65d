import { simulateKeyboard, test } from './screenshot-fixture'

const SAMPLE_TRICK_NAME = 'Festival routine'
const NAME_OF_80_CHARACTERS =
    'The closing routine for the summer festival, with two pirouettes and a head roll'
const SITESWAP_OF_200_CHARACTERS = '97531'.repeat(40)

async function pressTranslatedControl(preview, key, options) {
    await preview.pressControl(preview.t(key, options))
}

async function fillField(preview, key, text) {
    await preview.getControl(preview.t(key)).fill(text)
}

async function scrollToEnd(page, preview) {
    await preview.waitUntilInteractive()
    await page.mouse.move(160, 300)
    // A virtualized list grows as it scrolls.
    for (let step = 0; step < 6; step++) {
        await page.mouse.wheel(0, 1500)
        await page.waitForTimeout(200)
    }
}

async function openSampleTricks(preview) {
    await preview.runDataAction('Load 3 months of history')
    await pressTranslatedControl(preview, 'common.tabs.Tricks')
}

async function openEditor(preview) {
    await pressTranslatedControl(preview, 'common.tabs.Tricks')
    await pressTranslatedControl(preview, 'tricks.list.add')
}

async function saveTrick(preview) {
    await pressTranslatedControl(preview, 'common.save')
    await preview.getControl(preview.t('tricks.detail.train')).waitFor()
}

/** While reads stall, the list keeps the row of a deleted trick. */
async function deleteAndReopenTrick(preview, confirmKey) {
    await preview.clickPanelControl('Stall reads')
    await pressTranslatedControl(preview, confirmKey)
    await preview.pressControl(SAMPLE_TRICK_NAME)
    await preview.clickPanelControl('Stall reads')
}

test('tricks list', async ({ page, preview, saveScreenshot }) => {
    await pressTranslatedControl(preview, 'common.tabs.Tricks')
    await saveScreenshot('tricks-list-no-custom')

    await openSampleTricks(preview)
    await saveScreenshot('tricks-list')
    await scrollToEnd(page, preview)
    await saveScreenshot('tricks-list-end')

    await fillField(preview, 'tricks.list.search', 'kaskada')
    await saveScreenshot('tricks-list-search')
    await pressTranslatedControl(preview, 'common.propCount', { count: 4 })
    await saveScreenshot('tricks-list-no-results')
    await pressTranslatedControl(preview, 'tricks.list.clearSearch')
    await pressTranslatedControl(preview, 'tricks.list.sections.intermediate')
    await saveScreenshot('tricks-list-filtered')
})

test('tricks loading and error states', async ({ preview, saveScreenshot }) => {
    await preview.getControl(preview.t('common.tabs.Tricks')).waitFor()
    for (const [screenName, controlKey] of [
        ['list', 'common.tabs.Tricks'],
        ['detail', 'catalogue.cascade-3.name'],
    ]) {
        await preview.clickPanelControl('Stall reads')
        await pressTranslatedControl(preview, controlKey)
        await saveScreenshot(`tricks-${screenName}-loading`)

        await preview.clickPanelControl('Fail reads')
        await preview.clickPanelControl('Stall reads')
        await preview.getControl(preview.t('common.retry')).waitFor()
        await saveScreenshot(`tricks-${screenName}-error`)

        await preview.clickPanelControl('Fail reads')
        await pressTranslatedControl(preview, 'common.retry')
    }
})

test('built-in trick detail', async ({ page, preview, saveScreenshot }) => {
    await openSampleTricks(preview)
    await fillField(preview, 'tricks.list.search', '531')
    await preview.pressControl('531')
    await saveScreenshot('tricks-detail')

    await pressTranslatedControl(preview, 'tricks.viewer.halfSpeed')
    await pressTranslatedControl(preview, 'tricks.viewer.pause')
    await saveScreenshot('tricks-detail-paused')
    await pressTranslatedControl(preview, 'tricks.viewer.diagram')
    await saveScreenshot('tricks-detail-diagram')
    await scrollToEnd(page, preview)
    await saveScreenshot('tricks-detail-end')

    await pressTranslatedControl(preview, 'common.back')
    await fillField(preview, 'tricks.list.search', '(4,4)')
    await pressTranslatedControl(
        preview,
        'catalogue.synchronous-fountain-4.name',
    )
    await preview.getControl(preview.t('tricks.detail.train')).waitFor()
    await scrollToEnd(page, preview)
    await saveScreenshot('tricks-detail-no-attempts')
})

test.describe('with reduced motion', () => {
    test.use({ contextOptions: { reducedMotion: 'reduce' } })

    test('still trick detail', async ({ preview, saveScreenshot }) => {
        await pressTranslatedControl(preview, 'common.tabs.Tricks')
        await pressTranslatedControl(preview, 'catalogue.tennis.name')
        await saveScreenshot('tricks-detail-reduced-motion')
    })
})

test('custom trick deletion', async ({ preview, saveScreenshot }) => {
    await openSampleTricks(preview)
    await preview.pressControl(SAMPLE_TRICK_NAME)
    await saveScreenshot('tricks-detail-custom')
    await pressTranslatedControl(preview, 'tricks.detail.edit')
    await saveScreenshot('tricks-editor-stored-trick')
    await pressTranslatedControl(preview, 'common.cancel')
    await pressTranslatedControl(preview, 'tricks.detail.delete')
    await saveScreenshot('tricks-dialog-delete-trained')

    await deleteAndReopenTrick(preview, 'tricks.deletion.keepHistory')
    await preview.getText(preview.t('tricks.detail.hidden')).waitFor()
    await saveScreenshot('tricks-detail-hidden')
    await pressTranslatedControl(preview, 'tricks.detail.delete')
    await saveScreenshot('tricks-dialog-delete-hidden')
})

test('deleted trick', async ({ preview, saveScreenshot }) => {
    await openSampleTricks(preview)
    await preview.pressControl(SAMPLE_TRICK_NAME)
    await pressTranslatedControl(preview, 'tricks.detail.delete')
    await deleteAndReopenTrick(preview, 'tricks.deletion.deleteHistory')
    await preview.getText(preview.t('tricks.detail.missing.title')).waitFor()
    await saveScreenshot('tricks-detail-missing')
})

test('trick editor', async ({ page, preview, saveScreenshot }) => {
    await openEditor(preview)
    await saveScreenshot('tricks-editor-empty')
    await fillField(preview, 'tricks.editor.siteswap', '54')
    await pressTranslatedControl(preview, 'common.save')
    await saveScreenshot('tricks-editor-errors')

    await fillField(preview, 'tricks.editor.name', 'Festival routine')
    for (const [stateName, siteswap] of [
        ['collision', '543'],
        ['too-many-props', 'cake'],
        ['not-validated', '(6x,4)*'],
        ['valid', '534'],
    ]) {
        await fillField(preview, 'tricks.editor.siteswap', siteswap)
        await saveScreenshot(`tricks-editor-${stateName}`)
    }

    await pressTranslatedControl(preview, 'common.cancel')
    await saveScreenshot('tricks-dialog-discard')
    await pressTranslatedControl(preview, 'common.discard.cancel')

    await preview.clickPanelControl('Fail writes')
    await pressTranslatedControl(preview, 'common.save')
    await saveScreenshot('tricks-editor-save-failed')

    await fillField(
        preview,
        'tricks.notes',
        'Keep the 3s low.\nLook at the top of the 5s.',
    )
    await simulateKeyboard(page)
    await saveScreenshot('tricks-editor-above-keyboard')
})

test('unusual custom tricks', async ({ preview, saveScreenshot }) => {
    await openEditor(preview)
    await fillField(preview, 'tricks.editor.name', 'Neck stall')
    await saveTrick(preview)
    await saveScreenshot('tricks-detail-no-siteswap')
    await pressTranslatedControl(preview, 'tricks.detail.delete')
    await saveScreenshot('tricks-dialog-delete-untrained')
    await pressTranslatedControl(preview, 'common.cancel')
    await pressTranslatedControl(preview, 'common.back')

    await pressTranslatedControl(preview, 'tricks.list.add')
    await fillField(preview, 'tricks.editor.name', NAME_OF_80_CHARACTERS)
    await fillField(
        preview,
        'tricks.editor.siteswap',
        SITESWAP_OF_200_CHARACTERS,
    )
    await saveScreenshot('tricks-editor-long-texts')
    await saveTrick(preview)
    await saveScreenshot('tricks-detail-long-texts')
    await pressTranslatedControl(preview, 'common.back')
    await saveScreenshot('tricks-list-long-texts')
})
