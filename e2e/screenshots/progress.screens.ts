import { customTrickFactory } from '../../test/factories/history-factories'
import { formatDate } from '../../src/utils/format-date'
import { generateSampleHistory } from '../../dev/sample-history'
import { join } from 'node:path'
import { test } from './screenshot-fixture'
import { TODAY, buildHistory, openProgress } from './progress-history'

const LONG_NAME =
    'Żonglerka na monocyklu z zamkniętymi oczami, piruetem i przerzutem pod lewą nogą'

/** Scrolls the app until `text` is near its top. */
function scrollToText(preview, text) {
    return preview.getText(text).evaluate(element => {
        element.style.scrollMarginTop = '20px'
        element.scrollIntoView()
    })
}

function scrollToChart(preview) {
    return scrollToText(preview, preview.t('progress.chart.title'))
}

/** Shares the card and stores the image beside the screenshots. */
async function saveSharedImage({ page, preview }, name) {
    const download = page.waitForEvent('download')
    await preview.pressControl(preview.t('progress.share.action'))
    await (
        await download
    ).saveAs(join('screenshots', test.info().project.name, `${name}.png`))
}

test('progress of three months', async ({
    preview,
    saveScreenshot,
    locale,
}) => {
    const { t } = preview
    await preview.pressControl(t('common.tabs.Progress'))
    await saveScreenshot('progress-empty')

    await preview.runDataAction('Load 3 months of history')
    await preview.pressControl(t('common.tabs.Progress'))
    await preview.getText(t('progress.chart.title')).waitFor()
    await saveScreenshot('progress-top')

    await preview.pressControl(formatDate(TODAY, 'dddd, D MMMM', locale))
    await saveScreenshot('progress-day')
    await preview.pressControl(t('common.back'))

    await scrollToChart(preview)
    await preview.waitUntilInteractive()
    await preview.phone.getByRole('slider').click()
    await saveScreenshot('progress-chart-touched')

    await preview.getText(t('progress.chart.title')).click()
    await saveScreenshot('progress-trick-picker')
    await preview.pressControl(t('common.cancel'))

    await scrollToText(preview, t('progress.propBests'))
    await saveScreenshot('progress-bottom')

    await preview.pressControl(t('progress.records.link'))
    await saveScreenshot('progress-records')

    await preview.getText(t('catalogue.cascade-3.name')).click()
    await scrollToText(preview, t('progress.recentAttempts'))
    await saveScreenshot('progress-recent-attempts')
    await scrollToText(preview, t('progress.allProps'))
    await saveScreenshot('progress-trick-statistics')
})

test('charts of few points', async ({ page, preview, saveScreenshot }) => {
    const resultsByName = {
        'one-point': [[0, 7]],
        'two-points': [
            [3, 24],
            [0, 9],
        ],
        'equal-values': [
            [9, 20],
            [2, 20],
            [1, 20],
        ],
        'old-results': [
            [90, 12],
            [60, 31],
        ],
    }
    for (const [name, results] of Object.entries(resultsByName)) {
        await openProgress({ page, preview }, buildHistory(results))
        await scrollToChart(preview)
        await saveScreenshot(`progress-chart-${name}`)
    }

    await preview.pressControl(preview.t('progress.ranges.month.name'))
    await saveScreenshot('progress-chart-empty-range')

    await preview.getText(preview.t('progress.streak')).scrollIntoViewIfNeeded()
    await saveScreenshot('progress-broken-streak')

    await preview.pressControl(preview.t('progress.share.open'))
    await preview.pressControl(preview.t('progress.ranges.month.name'))
    await saveScreenshot('share-empty-range')
})

test('progress of ten years', async ({
    page,
    preview,
    saveScreenshot,
    locale,
}) => {
    const history = generateSampleHistory({
        attemptCount: 40_000,
        dayCount: 3653,
        today: TODAY,
    })
    await openProgress({ page, preview }, history)
    await preview.getText(formatDate(TODAY, 'MMMM YYYY', locale)).click()
    await saveScreenshot('progress-month-picker')
    await preview.pressControl(preview.t('common.cancel'))

    for (const range of ['year', 'all']) {
        await preview.pressControl(preview.t(`progress.ranges.${range}.name`))
        await scrollToChart(preview)
        await saveScreenshot(`progress-chart-ten-years-${range}`)
    }
})

test('lists after the last session is deleted', async ({
    page,
    preview,
    saveScreenshot,
    locale,
}) => {
    const { t } = preview
    const controlLabels = {
        day: formatDate(TODAY, 'dddd, D MMMM', locale),
        records: t('progress.records.link'),
    }
    for (const [name, label] of Object.entries(controlLabels)) {
        await openProgress({ page, preview }, buildHistory([[0, 77]]))
        await preview.pressControl(label)
        await preview.getControl(t('common.back')).waitFor()
        await preview.pressControl(/: 77/)
        await preview.pressControl(t('train.summary.deleteSession.action'))
        await preview.pressControl(t('common.delete'))
        await preview.getText(t(`progress.${name}.emptyTitle`)).waitFor()
        await saveScreenshot(`progress-${name}-empty`)
        await preview.pressControl(t('common.back'))
    }
})

const SHARED_HISTORIES = {
    typical: generateSampleHistory({
        attemptCount: 500,
        dayCount: 40,
        today: TODAY,
    }),
    'first-day': buildHistory([[0, 7]]),
    'long-name': {
        customTricks: [
            customTrickFactory.build({
                id: 'long-name',
                name: LONG_NAME,
                siteswap: '(6x,4)(2,4x)'.repeat(5),
            }),
        ],
        ...buildHistory(
            [
                [400, 10_450],
                [30, 31_200],
                [0, 48_888],
            ],
            'long-name',
        ),
    },
}

for (const [name, history] of Object.entries(SHARED_HISTORIES)) {
    test(`share cards: ${name}`, async ({ page, preview, saveScreenshot }) => {
        const chipLabels = {
            record: preview.t('common.record'),
            duration: preview.t('common.longest'),
            progress: preview.t('progress.share.progressChip'),
        }
        await openProgress({ page, preview }, history)
        await preview.pressControl(preview.t('progress.share.open'))
        for (const [card, label] of Object.entries(chipLabels)) {
            await preview.pressControl(label)
            await saveScreenshot(`share-${name}-${card}`)
            await saveSharedImage(
                { page, preview },
                `shared-image-${name}-${card}`,
            )
        }
    })
}

test('progress loading and error states', async ({
    preview,
    saveScreenshot,
    locale,
}) => {
    const { t } = preview

    async function saveQueryStates(name, controlLabel) {
        await preview.clickPanelControl('Stall reads')
        await preview.pressControl(controlLabel)
        await saveScreenshot(`${name}-loading`)
        await preview.clickPanelControl('Fail reads')
        await preview.clickPanelControl('Stall reads')
        await preview.getControl(t('common.retry')).waitFor()
        await saveScreenshot(`${name}-error`)
        await preview.clickPanelControl('Fail reads')
        await preview.pressControl(t('common.retry'))
    }

    await preview.runDataAction('Load 3 months of history')
    await preview.getControl(t('common.tabs.Progress')).waitFor()
    await saveQueryStates('progress', t('common.tabs.Progress'))
    await saveQueryStates(
        'progress-day',
        formatDate(TODAY, 'dddd, D MMMM', locale),
    )
    await preview.pressControl(t('common.back'))
    await saveQueryStates('progress-records', t('progress.records.link'))
    await saveQueryStates('share', `${t('common.share')}: Festival routine`)
})

test('share image without attempts', async ({ preview, saveScreenshot }) => {
    await preview.pressControl(preview.t('common.tabs.Tricks'))
    await preview.pressControl(preview.t('catalogue.cascade-3.name'))
    await preview.pressControl(preview.t('tricks.detail.share'))
    await saveScreenshot('share-empty')
})
