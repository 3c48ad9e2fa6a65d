import type { AppServices } from '../types/app-services'
import { ServicesContext } from '../context/services-context'
import { useRequiredContext } from './use-required-context'

export function useServices(): AppServices {
    return useRequiredContext(ServicesContext)
}
