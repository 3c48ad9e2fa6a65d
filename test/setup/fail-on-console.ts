import { format } from 'node:util'

let consoleMessages = []

beforeEach(() => {
    consoleMessages = []
    for (const method of ['error', 'warn']) {
        jest.spyOn(console, method).mockImplementation((...values) =>
            consoleMessages.push(format(...values)),
        )
    }
})

afterEach(() => {
    if (consoleMessages.length > 0) {
        throw new Error(
            `Expected no console error or warning, got:\n${consoleMessages.join('\n')}`,
        )
    }
})
