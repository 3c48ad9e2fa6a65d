import type { PropId } from '../models/prop'
import { useSettings } from './use-settings'
import { useTranslation } from 'react-i18next'
import { type NamedTrick, translateTrickName } from '../locales/trick-name'

/** Returns a function that names a trick for `propId`, which defaults to the selected prop. */
export function useTrickName(): (trick: NamedTrick, propId?: PropId) => string {
    const { t } = useTranslation()
    const { selectedPropId } = useSettings()
    return (trick, propId = selectedPropId) =>
        translateTrickName(t, trick, propId)
}
