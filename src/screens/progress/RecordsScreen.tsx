import { AppButton } from '../../components/atoms/AppButton'
import { MessageView } from '../../components/molecules/MessageView'
import { QueryView } from '../../components/molecules/QueryView'
import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'
import type { StackScreenProps } from '../../types/navigation'
import type { TrickHistory } from '../../models/statistics'
import { TrickRecordsCard } from '../../components/organisms/progress/TrickRecordsCard'
import { spacing } from '../../theme/metrics'
import { useTranslation } from 'react-i18next'
import { useTrickHistories } from '../../hooks/progress/use-trick-histories'
import { FlatList, StyleSheet } from 'react-native'

/** Enough cards to fill a tall phone. */
const INITIAL_CARD_COUNT = 6

export function RecordsScreen({
    navigation,
}: StackScreenProps<'Records'>): ReactElement {
    const { t } = useTranslation()
    const historiesQuery = useTrickHistories()

    function renderEmptyState(): ReactElement {
        return (
            <MessageView
                icon="trophy-outline"
                title={t('progress.records.emptyTitle')}
                message={t('progress.records.emptyMessage')}>
                <AppButton
                    label={t('progress.empty.action')}
                    onPress={() =>
                        navigation.popTo('Main', { screen: 'Train' })
                    }
                />
            </MessageView>
        )
    }

    function renderCard(history: TrickHistory): ReactElement {
        const trickId = history.trick.id
        return (
            <TrickRecordsCard
                history={history}
                onTrickPress={() =>
                    navigation.navigate('TrickDetail', { trickId })
                }
                onSharePress={() =>
                    navigation.navigate('ShareImage', {
                        trickId,
                        card: 'record',
                    })
                }
            />
        )
    }

    return (
        <ScreenLayout
            title={t('progress.records.title')}
            onBack={navigation.goBack}
            isScrollable={!historiesQuery.isSuccess}>
            <QueryView query={historiesQuery}>
                {histories => (
                    <FlatList
                        data={histories}
                        keyExtractor={history => history.trick.id}
                        initialNumToRender={INITIAL_CARD_COUNT}
                        contentContainerStyle={styles.list}
                        ListEmptyComponent={renderEmptyState()}
                        renderItem={({ item }) => renderCard(item)}
                    />
                )}
            </QueryView>
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
})
