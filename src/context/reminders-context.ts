import type { ObservableReminders } from '../services/data/reminders'
import { createContext } from 'react'

export const RemindersContext = createContext<ObservableReminders | null>(null)
RemindersContext.displayName = 'RemindersContext'
