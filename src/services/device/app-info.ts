import type { AppInfo } from '../../types/app-services'
import { getBuildNumber, getVersion } from 'react-native-device-info'

export const appInfo: AppInfo = { getVersion, getBuildNumber }
