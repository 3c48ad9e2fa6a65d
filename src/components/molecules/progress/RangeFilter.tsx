import { ChipGroup } from '../ChipGroup'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { CHART_RANGES, type ChartRange } from '../../../utils/progress-series'

interface RangeFilterProps {
    value: ChartRange
    onChange: (range: ChartRange) => void
}

export function RangeFilter({
    value,
    onChange,
}: RangeFilterProps): ReactElement {
    const { t } = useTranslation()
    return (
        <ChipGroup
            accessibilityLabel={t('progress.chart.range')}
            options={CHART_RANGES.map(range => ({
                value: range,
                label: t(`progress.ranges.${range}.name`),
            }))}
            value={value}
            onChange={onChange}
        />
    )
}
