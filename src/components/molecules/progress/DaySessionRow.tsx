import { AppIcon } from '../../atoms/AppIcon'
import { AppPressable } from '../../atoms/AppPressable'
import { AppText } from '../../atoms/AppText'
import type { DaySession } from '../../../models/statistics'
import type { ReactElement } from 'react'
import { TrickHeadingRow } from './TrickHeadingRow'
import { formatDate } from '../../../utils/format-date'
import { preventLineBreaks } from '../../../utils/prevent-line-breaks'
import { useLanguage } from '../../../hooks/use-language'
import { useOpenSession } from '../../../hooks/use-open-session'
import { useTranslation } from 'react-i18next'
import { useTrickName } from '../../../hooks/use-trick-name'

interface DaySessionRowProps {
    session: DaySession
}

/** A session with its best count. It opens the session's summary. */
export function DaySessionRow({ session }: DaySessionRowProps): ReactElement {
    const { t } = useTranslation()
    const language = useLanguage()
    const getTrickName = useTrickName()
    const openSession = useOpenSession()
    const name = getTrickName(session.trick, session.propId)
    const details = [
        formatDate(session.startedAt, 'HH:mm', language),
        t(`common.props.${session.propId}`),
        t('common.attemptCount', { count: session.attemptCount }),
    ]
    const bestText = `${t('progress.day.best')}: ${session.bestCatches}`

    return (
        <AppPressable
            accessibilityLabel={[name, ...details, bestText].join(', ')}
            onPress={() => openSession(session.id)}>
            <TrickHeadingRow
                trick={session.trick}
                name={name}
                detail={details.map(preventLineBreaks).join(' · ')}>
                <AppText preset="smallFigure">{session.bestCatches}</AppText>
                <AppIcon
                    name="chevron-right"
                    color="onSurfaceVariant"
                    size={18}
                />
            </TrickHeadingRow>
        </AppPressable>
    )
}
