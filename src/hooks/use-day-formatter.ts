import { addDays } from '../utils/local-dates'
import { formatShortDate } from '../utils/format-date'
import { useLanguage } from './use-language'
import { useToday } from './use-today'
import { useTranslation } from 'react-i18next'

/** Returns a function that formats a local date as "Today", "Yesterday" or a short date. */
export function useDayFormatter(): (localDate: string) => string {
    const { t } = useTranslation()
    const language = useLanguage()
    const today = useToday()

    return localDate => {
        if (localDate === today) {
            return t('common.today')
        }
        if (localDate === addDays(today, -1)) {
            return t('common.yesterday')
        }
        return formatShortDate(localDate, today, language)
    }
}
