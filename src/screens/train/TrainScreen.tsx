import { AppButton } from '../../components/atoms/AppButton'
import { LogAttemptButton } from '../../components/organisms/train/LogAttemptButton'
import { MessageView } from '../../components/molecules/MessageView'
import { OutlinedCard } from '../../components/atoms/OutlinedCard'
import { PropPicker } from '../../components/molecules/train/PropPicker'
import { QueryView } from '../../components/molecules/QueryView'
import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'
import { SelectedTrickCard } from '../../components/organisms/train/SelectedTrickCard'
import { StatusBadge } from '../../components/atoms/StatusBadge'
import type { TabScreenProps } from '../../types/navigation'
import { spacing } from '../../theme/metrics'
import { useStartListening } from '../../hooks/use-start-listening'
import { useStreaks } from '../../hooks/train/use-streaks'
import { useTranslation } from 'react-i18next'
import { useUpdateSettings } from '../../hooks/use-update-settings'
import { StyleSheet, View } from 'react-native'
import {
    type TrainOverview,
    useTrainOverview,
} from '../../hooks/train/use-train-overview'

export function TrainScreen({
    navigation,
}: TabScreenProps<'Train'>): ReactElement {
    const { t } = useTranslation()
    const overviewQuery = useTrainOverview()
    const streakDays = useStreaks().data?.currentDays ?? 0
    const updateSettings = useUpdateSettings()
    const startListening = useStartListening()
    const openTricks = (): void => navigation.navigate('Tricks')

    function renderFooter({
        props,
        selectedPropId: propId,
        selectedTrick,
    }: TrainOverview): ReactElement | null {
        if (!selectedTrick) {
            return null
        }
        const trickId = selectedTrick.trick.id
        const needsCalibration = props.some(
            prop => prop.id === propId && !prop.calibration,
        )
        return (
            <View style={styles.footer}>
                <AppButton
                    isLarge
                    icon="microphone"
                    label={t('train.start')}
                    onPress={() =>
                        startListening({ propId, trickId, needsCalibration })
                    }
                />
                <LogAttemptButton
                    trickId={trickId}
                    propId={propId}
                    onLogged={sessionId =>
                        navigation.navigate('SessionSummary', { sessionId })
                    }
                />
            </View>
        )
    }

    return (
        <ScreenLayout
            title={t('common.tabs.Train')}
            actions={
                streakDays > 0 && (
                    <StatusBadge
                        icon="fire"
                        iconColor="tertiary"
                        label={t('train.streak', { count: streakDays })}
                    />
                )
            }
            footer={
                overviewQuery.isSuccess && renderFooter(overviewQuery.data)
            }>
            <QueryView query={overviewQuery}>
                {({ props, selectedPropId, selectedTrick }) => (
                    <>
                        {selectedTrick ? (
                            <SelectedTrickCard
                                selectedTrick={selectedTrick}
                                onChangeTrick={openTricks}
                            />
                        ) : (
                            <OutlinedCard style={styles.emptyCard}>
                                <MessageView
                                    icon="book-open-variant"
                                    title={t('train.noTrick.title')}
                                    message={t('train.noTrick.message')}>
                                    <AppButton
                                        label={t('train.noTrick.action')}
                                        onPress={openTricks}
                                    />
                                </MessageView>
                            </OutlinedCard>
                        )}
                        <PropPicker
                            props={props}
                            selectedPropId={selectedPropId}
                            onSelect={propId =>
                                updateSettings.mutate({
                                    selectedPropId: propId,
                                })
                            }
                        />
                    </>
                )}
            </QueryView>
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    // The link's touch target replaces the footer's bottom padding.
    footer: { marginBottom: -spacing.md },
    emptyCard: { flexGrow: 1 },
})
