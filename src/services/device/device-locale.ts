import type { DeviceLocale } from '../../types/app-services'
import { getLocales } from 'react-native-localize'

export const deviceLocale: DeviceLocale = {
    getLanguageCode: () => getLocales()[0].languageCode,
}
