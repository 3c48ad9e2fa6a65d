import { AppButton } from '../../components/atoms/AppButton'
import { LogAttemptButton } from '../../components/organisms/train/LogAttemptButton'
import { MessageView } from '../../components/molecules/MessageView'
import { NoticeBanner } from '../../components/molecules/NoticeBanner'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'
import type { StackScreenProps } from '../../types/navigation'
import { getListeningRoute } from '../../hooks/use-start-listening'
import { useMicrophonePermission } from '../../hooks/train/use-microphone-permission'
import { useTranslation } from 'react-i18next'
import { type ReactElement, useEffect } from 'react'

export function MicrophoneAccessScreen({
    navigation,
    route,
}: StackScreenProps<'MicrophoneAccess'>): ReactElement {
    const { t } = useTranslation()
    const { request } = route.params
    const { status, requestPermission, openSettings } = useMicrophonePermission(
        route.params.isDenied ? 'denied' : 'requestable',
    )
    const isDenied = status === 'denied'

    useEffect(() => {
        if (status === 'granted') {
            navigation.replace(...getListeningRoute(request))
        }
    }, [navigation, request, status])

    const permissionButton = isDenied ? (
        <AppButton label={t('common.openSettings')} onPress={openSettings} />
    ) : (
        <AppButton
            label={t('train.microphone.allow')}
            onPress={requestPermission}
        />
    )

    return (
        <ScreenLayout
            onClose={navigation.goBack}
            footer={
                <>
                    {permissionButton}
                    {request.trickId !== undefined && (
                        <LogAttemptButton
                            trickId={request.trickId}
                            propId={request.propId}
                            onLogged={sessionId =>
                                navigation.replace('SessionSummary', {
                                    sessionId,
                                })
                            }
                        />
                    )}
                </>
            }>
            {isDenied && (
                <NoticeBanner
                    isAnnounced
                    message={t('train.microphone.denied')}
                />
            )}
            <MessageView
                icon={isDenied ? 'microphone-off' : 'microphone'}
                title={t('train.microphone.title')}
                message={t('train.microphone.message')}
            />
        </ScreenLayout>
    )
}
