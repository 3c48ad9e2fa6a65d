import type { PolishMessages } from '../polish-messages'
import type { progress as english } from '../en/progress'

export const progress: PolishMessages<typeof english> = {}
