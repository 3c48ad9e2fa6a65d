import { calibration } from './calibration'
import { catalogue } from './catalogue'
import { common } from './common'
import { live } from './live'
import { progress } from './progress'
import { settings } from './settings'
import { train } from './train'
import { transfer } from './transfer'
import { tricks } from './tricks'

export const en = {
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
