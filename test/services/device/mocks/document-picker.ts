/** @react-native-documents/picker with its native calls replaced. */
export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' }
export const types = { allFiles: '*/*' }

export const keepLocalCopy = jest.fn()
export const pick = jest.fn()
export const saveDocuments = jest.fn()

export function isErrorWithCode(error: object): boolean {
    return 'code' in error
}

/** A plain object, because a rejection on iOS is not always an Error. */
export const CANCELLATION = { code: 'OPERATION_CANCELED' }
