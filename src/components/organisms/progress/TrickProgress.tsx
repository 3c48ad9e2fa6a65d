import { IconAction } from '../../atoms/IconAction'
import { OutlinedCard } from '../../atoms/OutlinedCard'
import { PropFilter } from '../../molecules/PropFilter'
import type { PropId } from '../../../models/prop'
import { QueryView } from '../../molecules/QueryView'
import { ResultsChart } from './ResultsChart'
import { TrainedTrickPicker } from './TrainedTrickPicker'
import { TrickAchievements } from '../TrickAchievements'
import { getFilteredResults } from '../../../utils/trick-results'
import { spacing } from '../../../theme/metrics'
import { useSettings } from '../../../hooks/use-settings'
import { useTranslation } from 'react-i18next'
import { useTrickHistory } from '../../../hooks/use-trick-history'
import { useTrickName } from '../../../hooks/use-trick-name'
import type {
    AttemptFilter,
    TrickHistory,
    TrickSession,
} from '../../../models/statistics'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

interface TrickProgressProps {
    /** The latest session of each trained trick, newest first. Must not be empty. */
    latestSessions: TrickSession[]
    onDayPress: (localDate: string) => void
    onSharePress: (filter: AttemptFilter) => void
}

/** The chart and records of one trick: the one picked here, else the one on Train, else the last trained. */
export function TrickProgress({
    latestSessions,
    onDayPress,
    onSharePress,
}: TrickProgressProps): ReactElement {
    const { t } = useTranslation()
    const settings = useSettings()
    const getTrickName = useTrickName()
    const [selectedTrickId, setSelectedTrickId] = useState<string | null>(null)
    const [propId, setPropId] = useState<PropId | null>(null)
    const { trickId } =
        findSession(selectedTrickId) ??
        findSession(settings.selectedTrickId) ??
        latestSessions[0]
    const historyQuery = useTrickHistory(trickId)

    function findSession(id: string | null): TrickSession | undefined {
        return latestSessions.find(session => session.trickId === id)
    }

    function renderHistory(history: TrickHistory): ReactElement {
        const { trick } = history
        const results = getFilteredResults(history, propId)
        return (
            <>
                <OutlinedCard>
                    <View style={styles.header}>
                        <TrainedTrickPicker
                            latestSessions={latestSessions}
                            selectedTrickId={trick.id}
                            selectedTrickName={getTrickName(
                                trick,
                                results.countRecord.propId,
                            )}
                            onSelect={setSelectedTrickId}
                        />
                        <IconAction
                            icon="share-variant"
                            accessibilityLabel={t('progress.share.open')}
                            onPress={() =>
                                onSharePress({
                                    trickId: trick.id,
                                    propId: results.propId,
                                })
                            }
                        />
                    </View>
                    <PropFilter
                        history={history}
                        value={results.propId}
                        onChange={setPropId}
                    />
                    <ResultsChart results={results} onDayPress={onDayPress} />
                </OutlinedCard>
                <TrickAchievements history={history} results={results} />
            </>
        )
    }

    return (
        <QueryView query={historyQuery}>
            {history => history && renderHistory(history)}
        </QueryView>
    )
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        marginRight: -spacing.sm,
        marginBottom: spacing.xs,
    },
})
