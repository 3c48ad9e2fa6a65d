import type { LiveState } from '../../../models/live-state'
import { NoticeBanner } from '../../molecules/NoticeBanner'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

interface LiveNoticeProps {
    state: LiveState
    onRetrySave: () => void
    onRecalibrate: () => void
}

/** Shows the most urgent condition alone, which leaves the count its space. */
export function LiveNotice({
    state,
    onRetrySave,
    onRecalibrate,
}: LiveNoticeProps): ReactElement | null {
    const { t } = useTranslation()

    if (state.hasUnsavedAttempts) {
        return (
            <NoticeBanner
                isError
                message={t('live.unsaved.notice')}
                action={{ label: t('common.retry'), onPress: onRetrySave }}
            />
        )
    }
    if (state.pauseReason !== null && state.pauseReason !== 'stopped') {
        return (
            <NoticeBanner
                isAnnounced
                message={t(`live.pauseReasons.${state.pauseReason}`)}
            />
        )
    }
    if (state.isRoomTooLoud) {
        return (
            <NoticeBanner
                isError
                message={t('live.tooLoud')}
                action={{
                    label: t('common.recalibrate'),
                    onPress: onRecalibrate,
                }}
            />
        )
    }
    return state.isTapAudible && state.attempts.length === 0 ? (
        <NoticeBanner message={t('live.tapAudible')} />
    ) : null
}
