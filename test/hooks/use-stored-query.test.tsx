import { QueryClientProvider } from '@tanstack/react-query'
import { ServicesContext } from '../../src/context/services-context'
import { createQueryClient } from '../../src/context/query-client'
import { invalidateStoredData } from '../../src/hooks/stored-data-cache'
import { useIsFocused } from '@react-navigation/native'
import { useStoredQuery } from '../../src/hooks/use-stored-query'
import { act, renderHook } from '@testing-library/react-native'

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }))
jest.useFakeTimers()

const READ_DURATION_MS = 100

let queryClient
let storedRecord

beforeEach(() => {
    queryClient = createQueryClient()
    storedRecord = 30
    useIsFocused.mockReturnValue(true)
})

function Providers({ children }) {
    return (
        <ServicesContext value={{}}>
            <QueryClientProvider client={queryClient}>
                {children}
            </QueryClientProvider>
        </ServicesContext>
    )
}

/** Resolves with the value that was stored when the read started. */
function readRecord() {
    return new Promise(resolve =>
        setTimeout(resolve, READ_DURATION_MS, storedRecord),
    )
}

function writeRecord(record) {
    storedRecord = record
    return act(async () => invalidateStoredData(queryClient))
}

function completeReads() {
    return act(() => jest.runAllTimersAsync())
}

function renderRecordQuery() {
    return renderHook(() => useStoredQuery(['record'], readRecord).data, {
        wrapper: Providers,
    })
}

function setFocus({ rerender }, isFocused) {
    useIsFocused.mockReturnValue(isFocused)
    rerender()
}

it('reloads a focused screen after a write', async () => {
    const query = renderRecordQuery()
    await completeReads()

    await writeRecord(31)
    await completeReads()

    expect(query.result.current).toBe(31)
})

describe('a write while the screen is covered', () => {
    let coveredQuery

    beforeEach(async () => {
        coveredQuery = renderRecordQuery()
        await completeReads()
        setFocus(coveredQuery, false)
        await writeRecord(31)
    })

    it('is loaded when the screen regains focus', async () => {
        setFocus(coveredQuery, true)
        await completeReads()

        expect(coveredQuery.result.current).toBe(31)
    })

    it('leaves that screen its content during the reload', () => {
        setFocus(coveredQuery, true)

        expect(coveredQuery.result.current).toBe(30)
    })

    it('keeps the outdated data from a screen that opens later', () => {
        useIsFocused.mockReturnValue(true)

        expect(renderRecordQuery().result.current).toBeUndefined()
    })
})

it.each([
    ['focused', true],
    ['covered', false],
])(
    'discards the read of a %s screen that started before a write',
    async (_, isFocused) => {
        const query = renderRecordQuery()
        setFocus(query, isFocused)

        await writeRecord(31)
        await completeReads()
        setFocus(query, true)
        await completeReads()

        expect(query.result.current).toBe(31)
    },
)
