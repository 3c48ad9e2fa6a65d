import { AppText } from '../../atoms/AppText'
import { ChipGroup } from '../ChipGroup'
import { ChoiceChip } from '../../atoms/ChoiceChip'
import { DIFFICULTIES } from '../../../models/trick'
import type { TrickFilter } from '../../../catalogue/trick-sections'
import { spacing } from '../../../theme/metrics'
import { useTranslation } from 'react-i18next'
import type { PropsWithChildren, ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

interface TrickFilterChipsProps {
    filter: TrickFilter
    propCounts: number[]
    onChange: (filter: TrickFilter) => void
}

function ScrollingRow({ children }: PropsWithChildren): ReactElement {
    return (
        <ScrollView
            horizontal
            alwaysBounceHorizontal={false}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.row}
            contentContainerStyle={styles.rowContent}>
            {children}
        </ScrollView>
    )
}

export function TrickFilterChips({
    filter,
    propCounts,
    onChange,
}: TrickFilterChipsProps): ReactElement {
    const { t } = useTranslation()
    const difficultyOptions = DIFFICULTIES.map(value => ({
        value,
        label: t(`tricks.list.sections.${value}`),
    }))

    function togglePropCount(propCount: number): void {
        onChange({
            ...filter,
            propCount: propCount === filter.propCount ? null : propCount,
        })
    }

    return (
        <>
            <ScrollingRow>
                <ChipGroup
                    accessibilityLabel={t('tricks.difficulty')}
                    options={[
                        {
                            value: null,
                            label: t('tricks.list.allDifficulties'),
                        },
                        ...difficultyOptions,
                    ]}
                    value={filter.difficulty}
                    onChange={difficulty => onChange({ ...filter, difficulty })}
                />
            </ScrollingRow>
            <ScrollingRow>
                <AppText preset="label" color="onSurfaceVariant">
                    {t('tricks.list.props')}
                </AppText>
                {propCounts.map(propCount => (
                    <ChoiceChip
                        key={propCount}
                        role="checkbox"
                        label={String(propCount)}
                        accessibilityLabel={t('common.propCount', {
                            count: propCount,
                        })}
                        isSelected={propCount === filter.propCount}
                        onPress={() => togglePropCount(propCount)}
                    />
                ))}
            </ScrollingRow>
        </>
    )
}

const styles = StyleSheet.create({
    // Offsets the list's padding, so that the chips scroll to the edges of the screen.
    row: { marginHorizontal: -spacing.lg },
    rowContent: {
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
    },
})
