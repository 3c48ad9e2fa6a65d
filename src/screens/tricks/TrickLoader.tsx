import { AppButton } from '../../components/atoms/AppButton'
import { MessageView } from '../../components/molecules/MessageView'
import { QueryView } from '../../components/molecules/QueryView'
import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import {
    type TrickDetail,
    useTrickDetail,
} from '../../hooks/tricks/use-trick-detail'

interface TrickLoaderProps {
    trickId: string
    children: (detail: TrickDetail) => ReactElement
}

/** Renders the screen of a stored trick, or a whole screen for its loading, error or deleted state. */
export function TrickLoader({
    trickId,
    children,
}: TrickLoaderProps): ReactElement {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const detailQuery = useTrickDetail(trickId)

    if (detailQuery.isSuccess && detailQuery.data !== null) {
        return children(detailQuery.data)
    }
    return (
        <ScreenLayout onBack={navigation.goBack}>
            <QueryView query={detailQuery}>
                {() => (
                    <MessageView
                        icon="trash-can-outline"
                        title={t('tricks.detail.missing.title')}
                        message={t('tricks.detail.missing.message')}>
                        <AppButton
                            label={t('common.close')}
                            onPress={navigation.goBack}
                        />
                    </MessageView>
                )}
            </QueryView>
        </ScreenLayout>
    )
}
