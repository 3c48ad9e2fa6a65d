import type { LiveAttempt } from '../../models/live-state'
import type { LiveSetup } from '../../services/data/live-setup'
import { invalidateStoredData } from '../stored-data-cache'
import { translateRecordTitle } from '../../locales/record-title'
import { useQueryClient } from '@tanstack/react-query'
import { useReminders } from '../use-reminders'
import { useServices } from '../use-services'
import { useTranslation } from 'react-i18next'
import {
    type LiveSession,
    createLiveSession,
} from '../../services/data/live-session'
import { useEffect, useState } from 'react'

export type { LiveSession }

/** Listens while the component is mounted. Unmounting saves the running attempt. */
export function useLiveSession(setup: LiveSetup): LiveSession {
    const { t } = useTranslation()
    const services = useServices()
    const reminders = useReminders()
    const queryClient = useQueryClient()

    function describeAttempt({ catches, newRecord }: LiveAttempt): string {
        const countText = t('common.catchCount', { count: catches })
        return newRecord
            ? `${countText}. ${translateRecordTitle(t, newRecord, setup.propId)}`
            : countText
    }

    const [session] = useState(() =>
        createLiveSession(services, {
            setup,
            reminders,
            describeAttempt,
            onSaved: () => invalidateStoredData(queryClient),
        }),
    )

    useEffect(() => {
        session.startListening()
        return () => session.pauseSession('stopped')
    }, [session])

    return session
}
