import type { PolishMessages } from '../polish-messages'
import type { train as english } from '../en/train'

export const train: PolishMessages<typeof english> = {}
