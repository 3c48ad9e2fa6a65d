import { ChipGroup } from './ChipGroup'
import type { PropId } from '../../models/prop'
import type { ReactElement } from 'react'
import type { TrickHistory } from '../../models/statistics'
import { useTranslation } from 'react-i18next'

interface PropFilterProps {
    history: TrickHistory
    /** Null selects all props. */
    value: PropId | null
    onChange: (propId: PropId | null) => void
}

/** Renders nothing until the trick has been trained with more than one prop. */
export function PropFilter({
    history: { overallResults, propResults },
    value,
    onChange,
}: PropFilterProps): ReactElement | null {
    const { t } = useTranslation()
    if (propResults.length === 0) {
        return null
    }
    return (
        <ChipGroup
            accessibilityLabel={t('progress.propFilter')}
            options={[overallResults, ...propResults].map(({ propId }) => ({
                value: propId,
                label: propId
                    ? t(`common.props.${propId}`)
                    : t('progress.allProps'),
            }))}
            value={value}
            onChange={onChange}
        />
    )
}
