import { useTranslation } from 'react-i18next'
import { DIFFICULTIES, type Difficulty } from '../models/trick'

export function useDifficultyOptions(): { value: Difficulty; label: string }[] {
    const { t } = useTranslation()
    return DIFFICULTIES.map(value => ({
        value,
        label: t(`common.difficulties.${value}`),
    }))
}
