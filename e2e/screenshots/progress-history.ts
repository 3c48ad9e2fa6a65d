import { addDays, getLocalDate } from '../../src/utils/local-dates'
import {
    attemptFactory,
    sessionFactory,
} from '../../test/factories/history-factories'

export const TODAY = getLocalDate(Date.now())

/** Builds one attempt for each `[daysAgo, catches]` pair. */
export function buildHistory(results, trickId = 'cascade-3') {
    const sessions = results.map(([daysAgo]) =>
        sessionFactory.build({ trickId, localDate: addDays(TODAY, -daysAgo) }),
    )
    const attempts = results.map(([, catches], index) =>
        attemptFactory.build({
            trickId,
            sessionId: sessions[index].id,
            catches,
            durationMs: catches * 350,
        }),
    )
    return { sessions, attempts }
}

/** Replaces the stored history, restarts the app and opens the Progress tab. */
export async function openProgress({ page, preview }, history) {
    const progressTab = preview.getControl(preview.t('common.tabs.Progress'))
    // The app writes the database file while it starts.
    await progressTab.waitFor()
    await page.evaluate(async historyJson => {
        const { createBrowserDatabase } =
            await import('/stand-ins/browser-database.ts')
        const { insertHistory } = await import('/sample-history.ts')
        const database = await createBrowserDatabase()
        await database.open()
        await database.executeBatch([{ sql: 'DELETE FROM sessions' }])
        await insertHistory(database, JSON.parse(historyJson))
    }, JSON.stringify(history))
    await preview.loadPage()
    await preview.pressControl(preview.t('common.tabs.Progress'))
    await preview.getText(preview.t('progress.chart.title')).waitFor()
}
