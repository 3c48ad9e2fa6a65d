import { AppButton } from '../../atoms/AppButton'
import { AppDialog } from '../../molecules/AppDialog'
import { AppIcon } from '../../atoms/AppIcon'
import { AppPressable } from '../../atoms/AppPressable'
import { AppText } from '../../atoms/AppText'
import { TrickHeadingRow } from '../../molecules/progress/TrickHeadingRow'
import type { TrickSession } from '../../../models/statistics'
import { useDayFormatter } from '../../../hooks/use-day-formatter'
import { useTranslation } from 'react-i18next'
import { useTrickName } from '../../../hooks/use-trick-name'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

interface TrainedTrickPickerProps {
    /** The latest session of each trick that can be chosen. */
    latestSessions: TrickSession[]
    selectedTrickId: string
    selectedTrickName: string
    onSelect: (trickId: string) => void
}

/** The heading of the chart, which opens a dialog with the trained tricks. */
export function TrainedTrickPicker({
    latestSessions,
    selectedTrickId,
    selectedTrickName,
    onSelect,
}: TrainedTrickPickerProps): ReactElement {
    const { t } = useTranslation()
    const formatDay = useDayFormatter()
    const getTrickName = useTrickName()
    const [isOpen, setIsOpen] = useState(false)

    function closeDialog(): void {
        setIsOpen(false)
    }

    function renderOption({
        trick,
        propId,
        localDate,
    }: TrickSession): ReactElement {
        const name = getTrickName(trick, propId)
        const isSelected = trick.id === selectedTrickId
        return (
            <AppPressable
                key={trick.id}
                role="radio"
                aria-checked={isSelected}
                accessibilityLabel={name}
                onPress={() => {
                    onSelect(trick.id)
                    closeDialog()
                }}>
                <TrickHeadingRow
                    trick={trick}
                    name={name}
                    detail={
                        trick.deleted
                            ? t('progress.deletedTrick')
                            : formatDay(localDate)
                    }>
                    {isSelected && <AppIcon name="check" />}
                </TrickHeadingRow>
            </AppPressable>
        )
    }

    return (
        <>
            <AppPressable
                accessibilityLabel={`${t('progress.chooseTrick')}: ${selectedTrickName}`}
                onPress={() => setIsOpen(true)}
                style={styles.button}>
                <AppText preset="label" color="onSurfaceVariant">
                    {t('progress.chart.title')}
                </AppText>
                <View style={styles.nameLine}>
                    <AppText
                        preset="title"
                        numberOfLines={2}
                        style={styles.name}>
                        {selectedTrickName}
                    </AppText>
                    <AppIcon name="menu-down" />
                </View>
            </AppPressable>
            {isOpen && (
                <AppDialog
                    title={t('progress.chooseTrick')}
                    onDismiss={closeDialog}
                    actions={
                        <AppButton
                            variant="text"
                            label={t('common.cancel')}
                            onPress={closeDialog}
                        />
                    }>
                    <View role="radiogroup">
                        {latestSessions.map(renderOption)}
                    </View>
                </AppDialog>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    button: { flex: 1 },
    nameLine: { flexDirection: 'row', alignItems: 'center' },
    name: { flexShrink: 1 },
})
