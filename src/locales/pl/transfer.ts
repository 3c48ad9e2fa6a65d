import type { PolishMessages } from '../polish-messages'
import type { transfer as english } from '../en/transfer'

export const transfer: PolishMessages<typeof english> = {}
