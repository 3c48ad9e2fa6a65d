import type { AppServices } from '../../types/app-services'

/** The first parameter of a use case that only reads or writes stored data. */
export type DataServices = Pick<AppServices, 'clock' | 'database'>
