import type { Settings } from '../models/settings'
import { SettingsContext } from '../context/settings-context'
import { useRequiredContext } from './use-required-context'

export function useSettings(): Settings {
    return useRequiredContext(SettingsContext)
}
