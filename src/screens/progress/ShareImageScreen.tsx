import { AppButton } from '../../components/atoms/AppButton'
import { MessageView } from '../../components/molecules/MessageView'
import { QueryView } from '../../components/molecules/QueryView'
import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'
import { ShareImageEditor } from '../../components/organisms/progress/ShareImageEditor'
import type { StackScreenProps } from '../../types/navigation'
import { useTrainTrick } from '../../hooks/use-train-trick'
import { useTranslation } from 'react-i18next'
import { useTrickHistory } from '../../hooks/use-trick-history'

export function ShareImageScreen({
    navigation,
    route,
}: StackScreenProps<'ShareImage'>): ReactElement {
    const { trickId, card, propId = null } = route.params
    const { t } = useTranslation()
    const historyQuery = useTrickHistory(trickId)
    const trainTrick = useTrainTrick()
    const isEditorShown = historyQuery.isSuccess && historyQuery.data !== null

    return (
        <ScreenLayout
            title={t('common.share')}
            onClose={navigation.goBack}
            isScrollable={!isEditorShown}>
            <QueryView query={historyQuery}>
                {history =>
                    history ? (
                        <ShareImageEditor
                            history={history}
                            initialCardType={card}
                            initialPropId={propId}
                        />
                    ) : (
                        <MessageView
                            icon="image-outline"
                            title={t('progress.share.emptyTitle')}
                            message={t('progress.share.emptyMessage')}>
                            <AppButton
                                label={t('progress.share.emptyAction')}
                                onPress={() => trainTrick(trickId)}
                            />
                        </MessageView>
                    )
                }
            </QueryView>
        </ScreenLayout>
    )
}
