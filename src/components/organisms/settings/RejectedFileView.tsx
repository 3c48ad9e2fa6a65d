import { FileSummary } from '../../molecules/settings/FileSummary'
import { MessageView } from '../../molecules/MessageView'
import { OutlinedCard } from '../../atoms/OutlinedCard'
import type { ReactElement } from 'react'
import type { RejectedFile } from '../../../models/import-file'
import { translateRejection } from '../../../locales/transfer-messages'
import { useAnnouncement } from '../../../hooks/use-announcement'
import { useTranslation } from 'react-i18next'

interface RejectedFileViewProps {
    file: RejectedFile
}

export function RejectedFileView({
    file,
}: RejectedFileViewProps): ReactElement {
    const { t } = useTranslation()
    const title = t('transfer.import.rejectedTitle')
    const message = translateRejection(t, file.rejection)
    useAnnouncement(`${title}. ${message}`)

    return (
        <>
            <MessageView
                isError
                icon="file-alert-outline"
                title={title}
                message={message}
            />
            <OutlinedCard>
                <FileSummary
                    fileName={file.fileName}
                    detail={t('transfer.import.unchanged')}
                />
            </OutlinedCard>
        </>
    )
}
