import { Linking } from 'react-native'
import { linkOpener } from '../../../src/services/device/link-opener'

const MAIL_URL = 'mailto:author@dropless.example'

describe('linkOpener', () => {
    it('passes the URL to the system', async () => {
        await linkOpener.openUrl(MAIL_URL)

        expect(Linking.openURL).toHaveBeenCalledWith(MAIL_URL)
    })

    it('rejects when no app handles the URL', async () => {
        jest.mocked(Linking.openURL).mockRejectedValueOnce(
            new Error('No Activity found'),
        )

        await expect(linkOpener.openUrl(MAIL_URL)).rejects.toThrow(
            'No Activity found',
        )
    })
})
