import type { Settings } from '../models/settings'
import { createContext } from 'react'

export const SettingsContext = createContext<Settings | null>(null)
SettingsContext.displayName = 'SettingsContext'
