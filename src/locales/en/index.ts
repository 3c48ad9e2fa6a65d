import { catalogue } from './catalogue'
import { common } from './common'
import { progress } from './progress'
import { settings } from './settings'
import { train } from './train'
import { transfer } from './transfer'
import { tricks } from './tricks'

export const en = {
    catalogue,
    common,
    progress,
    settings,
    train,
    transfer,
    tricks,
}
