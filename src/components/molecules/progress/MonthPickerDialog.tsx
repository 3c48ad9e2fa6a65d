import { AppButton } from '../../atoms/AppButton'
import { AppDialog } from '../AppDialog'
import { ChipGroup } from '../ChipGroup'
import type { ReactElement } from 'react'
import { SectionHeader } from '../SectionHeader'
import { formatDate } from '../../../utils/format-date'
import { groups } from 'd3-array'
import { useLanguage } from '../../../hooks/use-language'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface MonthPickerDialogProps {
    /** YYYY-MM, oldest first. */
    months: string[]
    selectedMonth: string
    onSelect: (month: string) => void
    onDismiss: () => void
}

export function MonthPickerDialog({
    months,
    selectedMonth,
    onSelect,
    onDismiss,
}: MonthPickerDialogProps): ReactElement {
    const { t } = useTranslation()
    const language = useLanguage()
    const monthsByYear = groups(months, month =>
        formatDate(month, 'YYYY', language),
    ).reverse()

    return (
        <AppDialog
            title={t('progress.calendar.chooseMonth')}
            onDismiss={onDismiss}
            actions={
                <AppButton
                    variant="text"
                    label={t('common.cancel')}
                    onPress={onDismiss}
                />
            }>
            {monthsByYear.map(([year, yearMonths]) => (
                <View key={year}>
                    <SectionHeader title={year} />
                    <ChipGroup
                        accessibilityLabel={year}
                        options={yearMonths.map(month => ({
                            value: month,
                            label: formatDate(month, 'MMM', language),
                            accessibilityLabel: formatDate(
                                month,
                                'MMMM YYYY',
                                language,
                            ),
                        }))}
                        value={selectedMonth}
                        onChange={onSelect}
                        chipStyle={styles.month}
                    />
                </View>
            ))}
        </AppDialog>
    )
}

const styles = StyleSheet.create({
    // Four columns and the gaps between them.
    month: { minWidth: '22%' },
})
