import { AppButton } from '../atoms/AppButton'
import { MessageView } from './MessageView'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

const FAILURE_ICONS = {
    load: 'alert-circle-outline',
    database: 'database-alert-outline',
    newerVersion: 'cellphone-arrow-down',
    crash: 'alert-circle-outline',
} as const

export interface FailureViewProps {
    failure: keyof typeof FAILURE_ICONS
    onRetry: () => void
}

export function FailureView({
    failure,
    onRetry,
}: FailureViewProps): ReactElement {
    const { t } = useTranslation()
    return (
        <MessageView
            isError
            icon={FAILURE_ICONS[failure]}
            title={t(`common.failures.${failure}.title`)}
            message={t(`common.failures.${failure}.message`)}>
            <AppButton label={t('common.retry')} onPress={onRetry} />
        </MessageView>
    )
}
