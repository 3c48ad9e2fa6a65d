import { errorCodes, isErrorWithCode } from '@react-native-documents/picker'

/** Resolves with the first document of a document picker request, or null if the user cancels. */
export async function waitForDocument<Document>(
    request: Promise<Document[]>,
): Promise<Document | null> {
    try {
        const documents = await request
        return documents[0]
    } catch (error) {
        if (
            isErrorWithCode(error) &&
            error.code === errorCodes.OPERATION_CANCELED
        ) {
            return null
        }
        throw error
    }
}
