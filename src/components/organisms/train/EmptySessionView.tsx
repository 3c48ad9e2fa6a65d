import { AppButton } from '../../atoms/AppButton'
import { LogAttemptButton } from './LogAttemptButton'
import { MessageView } from '../../molecules/MessageView'
import type { ReactElement } from 'react'
import type { StackNavigation } from '../../../types/navigation'
import { useNavigation } from '@react-navigation/native'
import { useSettings } from '../../../hooks/use-settings'
import { useTranslation } from 'react-i18next'

/** The summary of a live session without attempts, which used the selected trick and prop. */
export function EmptySessionView(): ReactElement {
    const { t } = useTranslation()
    const navigation = useNavigation<StackNavigation>()
    const { selectedTrickId: trickId, selectedPropId: propId } = useSettings()

    return (
        <MessageView
            icon="ear-hearing"
            title={t('train.summary.empty.title')}
            message={t('train.summary.empty.message')}>
            {trickId !== null && (
                <>
                    <AppButton
                        label={t('common.recalibrate')}
                        onPress={() =>
                            navigation.replace('Calibration', {
                                propId,
                                trickId,
                            })
                        }
                    />
                    <LogAttemptButton
                        trickId={trickId}
                        propId={propId}
                        onLogged={sessionId =>
                            navigation.replace('SessionSummary', { sessionId })
                        }
                    />
                </>
            )}
        </MessageView>
    )
}
