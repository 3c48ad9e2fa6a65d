import type { LinkOpener } from '../../types/app-services'
import { Linking } from 'react-native'

export const linkOpener: LinkOpener = {
    // Unlike canOpenURL, openURL needs no list of URL schemes in the native projects.
    openUrl: url => Linking.openURL(url),
}
