import type { AppServices } from '../types/app-services'
import { createContext } from 'react'

export const ServicesContext = createContext<AppServices | null>(null)
ServicesContext.displayName = 'ServicesContext'
