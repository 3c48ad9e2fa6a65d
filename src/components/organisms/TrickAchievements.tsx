import { MilestoneTrack } from '../molecules/MilestoneTrack'
import { OutlinedCard } from '../atoms/OutlinedCard'
import { PropBestList } from '../molecules/PropBestList'
import type { ReactElement } from 'react'
import { SectionHeader } from '../molecules/SectionHeader'
import { useTranslation } from 'react-i18next'
import type { TrickHistory, TrickResults } from '../../models/statistics'

interface TrickAchievementsProps {
    history: TrickHistory
    /** The results that the prop filter selects. */
    results: TrickResults
}

/** The sections for milestones and for each prop's best. */
export function TrickAchievements({
    history: { trick, propResults },
    results,
}: TrickAchievementsProps): ReactElement {
    const { t } = useTranslation()
    return (
        <>
            <SectionHeader title={t('progress.milestones.title')} />
            <MilestoneTrack propCount={trick.propCount} results={results} />
            {propResults.length > 0 && (
                <>
                    <SectionHeader title={t('progress.propBests')} />
                    <OutlinedCard hasRows>
                        <PropBestList propResults={propResults} />
                    </OutlinedCard>
                </>
            )}
        </>
    )
}
