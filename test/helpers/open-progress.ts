import { createFakeServices } from '../fakes/fake-services'
import { seedSession } from './seed-database'
import { pressControl, renderApp } from './render-app'

/** Stores one session with one attempt for each entry: `{ catches, durationMs, ...sessionFields }`. */
export async function seedResults(services, results) {
    for (const {
        catches = 10,
        durationMs = 3000,
        ...sessionFields
    } of results) {
        await seedSession(services, sessionFields, [{ catches, durationMs }])
    }
}

/** Starts the app with `results` stored, opens the Progress tab and returns the services. */
export async function openProgress(results, existingServices) {
    const services = existingServices ?? (await createFakeServices())
    await seedResults(services, results)
    await renderApp(services)
    await pressControl(/^(Progress|Postępy)$/)
    return services
}
