import { runInThisContext } from 'node:vm'

/** Jest gives a test a copy of `process.env`, and only the original changes the time zone. */
const processEnvironment = runInThisContext('process.env')
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone

/** Applies until the end of the test. */
export function setTimeZone(timeZone) {
    processEnvironment.TZ = timeZone
}

afterEach(() => setTimeZone(initialTimeZone))
