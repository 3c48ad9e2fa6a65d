import type { PolishMessages } from '../polish-messages'
import { calibration } from './calibration'
import { catalogue } from './catalogue'
import { common } from './common'
import type { en } from '../en'
import { live } from './live'
import { progress } from './progress'
import { settings } from './settings'
import { train } from './train'
import { transfer } from './transfer'
import { tricks } from './tricks'

export const pl: PolishMessages<typeof en> = {
    calibration,
    catalogue,
    common,
    live,
    progress,
    settings,
    train,
    transfer,
    tricks,
}
