import { AppButton } from '../../components/atoms/AppButton'
import { DeleteSessionButton } from '../../components/organisms/train/DeleteSessionButton'
import { EmptySessionView } from '../../components/organisms/train/EmptySessionView'
import { MessageView } from '../../components/molecules/MessageView'
import type { NewRecord } from '../../utils/new-records'
import { QueryView } from '../../components/molecules/QueryView'
import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'
import type { Session } from '../../models/session'
import { SessionSummaryList } from '../../components/organisms/train/SessionSummaryList'
import type { StackScreenProps } from '../../types/navigation'
import { useDayFormatter } from '../../hooks/use-day-formatter'
import { useTranslation } from 'react-i18next'
import { useTrickName } from '../../hooks/use-trick-name'
import {
    type SessionSummary,
    useSessionSummary,
} from '../../hooks/train/use-session-summary'

export function SessionSummaryScreen({
    navigation,
    route,
}: StackScreenProps<'SessionSummary'>): ReactElement {
    const { t } = useTranslation()
    const { sessionId } = route.params
    const summaryQuery = useSessionSummary(sessionId)
    const getTrickName = useTrickName()
    const formatDay = useDayFormatter()

    function formatSubtitle({ session, trick }: SessionSummary): string {
        return [
            formatDay(session.localDate),
            t(`common.props.${session.propId}`),
            getTrickName(trick, session.propId),
        ].join(' · ')
    }

    function shareRecord(
        { trickId, propId }: Session,
        record: NewRecord,
    ): void {
        navigation.navigate('ShareImage', {
            trickId,
            card: record.metric === 'catches' ? 'record' : 'duration',
            propId: record.scope === 'prop' ? propId : undefined,
        })
    }

    function renderSummary(summary: SessionSummary | null): ReactElement {
        if (summary) {
            return (
                <SessionSummaryList
                    summary={summary}
                    onShare={record => shareRecord(summary.session, record)}
                    onSessionDeleted={navigation.goBack}
                />
            )
        }
        return sessionId === null ? (
            <EmptySessionView />
        ) : (
            <MessageView
                icon="trash-can-outline"
                title={t('train.summary.deleted.title')}
                message={t('train.summary.deleted.message')}
            />
        )
    }

    const { data } = summaryQuery
    return (
        <ScreenLayout
            isScrollable={!data}
            title={t('train.summary.title')}
            subtitle={data ? formatSubtitle(data) : undefined}
            onClose={navigation.goBack}
            actions={
                data && (
                    <DeleteSessionButton
                        sessionId={data.session.id}
                        attemptCount={data.attempts.length}
                        onDeleted={navigation.goBack}
                    />
                )
            }
            footer={
                <AppButton
                    variant="outlined"
                    label={t('common.done')}
                    onPress={navigation.goBack}
                />
            }>
            <QueryView query={summaryQuery}>{renderSummary}</QueryView>
        </ScreenLayout>
    )
}
