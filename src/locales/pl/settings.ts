import type { PolishMessages } from '../polish-messages'
import type { settings as english } from '../en/settings'

export const settings: PolishMessages<typeof english> = {}
