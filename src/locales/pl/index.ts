import type { PolishMessages } from '../polish-messages'
import { catalogue } from './catalogue'
import { common } from './common'
import type { en } from '../en'
import { progress } from './progress'
import { settings } from './settings'
import { train } from './train'
import { transfer } from './transfer'
import { tricks } from './tricks'

export const pl: PolishMessages<typeof en> = {
    catalogue,
    common,
    progress,
    settings,
    train,
    transfer,
    tricks,
}
