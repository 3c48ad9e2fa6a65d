import { AppButton } from '../../components/atoms/AppButton'
import { AppText } from '../../components/atoms/AppText'
import { ButtonRow } from '../../components/molecules/ButtonRow'
import { CustomTrickActions } from './CustomTrickActions'
import { NoticeBanner } from '../../components/molecules/NoticeBanner'
import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'
import { TrickDescription } from '../../components/molecules/tricks/TrickDescription'
import type { TrickDetail } from '../../hooks/tricks/use-trick-detail'
import { TrickLoader } from './TrickLoader'
import { TrickMetadata } from '../../components/molecules/TrickMetadata'
import { TrickStatistics } from '../../components/organisms/tricks/TrickStatistics'
import { TrickViewer } from '../../components/organisms/tricks/TrickViewer'
import { useNavigation } from '@react-navigation/native'
import { useRestoreTrick } from '../../hooks/tricks/use-restore-trick'
import { useTrainTrick } from '../../hooks/use-train-trick'
import { useTranslation } from 'react-i18next'
import { useTrickName } from '../../hooks/use-trick-name'
import type { StackNavigation, StackScreenProps } from '../../types/navigation'

/** The header of a small phone truncates a longer name beside the Edit and Delete buttons. */
const MAX_HEADER_NAME_LENGTH = 26

function TrickDetailContent({
    trick,
    attemptCount,
}: TrickDetail): ReactElement {
    const { t } = useTranslation()
    const navigation = useNavigation<StackNavigation>()
    const getTrickName = useTrickName()
    const trainTrick = useTrainTrick()
    const restoreMutation = useRestoreTrick()
    const name = getTrickName(trick)
    const isNameInHeader =
        trick.builtIn || name.length <= MAX_HEADER_NAME_LENGTH

    function shareProgress(): void {
        navigation.navigate('ShareImage', {
            trickId: trick.id,
            card: 'progress',
        })
    }

    return (
        <ScreenLayout
            title={isNameInHeader ? name : t('tricks.detail.customTitle')}
            onBack={navigation.goBack}
            actions={
                !trick.builtIn && (
                    <CustomTrickActions
                        trick={trick}
                        attemptCount={attemptCount}
                    />
                )
            }
            footer={
                <ButtonRow>
                    <AppButton
                        variant="outlined"
                        label={t('tricks.detail.share')}
                        onPress={shareProgress}
                    />
                    {!trick.deleted && (
                        <AppButton
                            label={t('tricks.detail.train')}
                            onPress={() => trainTrick(trick.id)}
                        />
                    )}
                </ButtonRow>
            }>
            {!isNameInHeader && (
                <AppText role="heading" preset="title">
                    {name}
                </AppText>
            )}
            {trick.deleted && (
                <NoticeBanner
                    message={t('tricks.detail.hidden')}
                    action={{
                        label: t('tricks.detail.restore'),
                        onPress: () => restoreMutation.mutate(trick.id),
                    }}
                />
            )}
            <TrickViewer trick={trick} />
            <TrickMetadata trick={trick} siteswapLineCount={0} />
            <TrickDescription trick={trick} />
            <TrickStatistics trick={trick} />
        </ScreenLayout>
    )
}

export function TrickDetailScreen({
    route,
}: StackScreenProps<'TrickDetail'>): ReactElement {
    return (
        <TrickLoader trickId={route.params.trickId}>
            {detail => <TrickDetailContent {...detail} />}
        </TrickLoader>
    )
}
