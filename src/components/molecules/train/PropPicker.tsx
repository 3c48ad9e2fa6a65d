import { AppIcon } from '../../atoms/AppIcon'
import { AppPressable } from '../../atoms/AppPressable'
import { AppText } from '../../atoms/AppText'
import { MAX_CONTROL_FONT_SCALE } from '../../../theme/typography'
import { OutlinedCard } from '../../atoms/OutlinedCard'
import { PropIcon } from '../../atoms/PropIcon'
import type { ReactElement } from 'react'
import { spacing } from '../../../theme/metrics'
import { useTranslation } from 'react-i18next'
import type { Prop, PropId } from '../../../models/prop'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

/** In a narrower window, the Polish status fills its card without the check mark. */
const MIN_CHECK_MARK_WINDOW_WIDTH = 360

interface PropPickerProps {
    props: Prop[]
    selectedPropId: PropId
    onSelect: (propId: PropId) => void
}

export function PropPicker({
    props,
    selectedPropId,
    onSelect,
}: PropPickerProps): ReactElement {
    const { t } = useTranslation()
    const hasCheckMark =
        useWindowDimensions().width >= MIN_CHECK_MARK_WINDOW_WIDTH

    function renderOption({ id, calibration }: Prop): ReactElement {
        const isSelected = id === selectedPropId
        const name = t(`common.props.${id}`)
        const status = t(
            calibration ? 'common.calibrated' : 'common.notCalibrated',
        )
        return (
            <AppPressable
                key={id}
                role="radio"
                aria-checked={isSelected}
                accessibilityLabel={`${name}, ${status}`}
                onPress={() => onSelect(id)}
                style={styles.option}>
                <OutlinedCard isHighlighted={isSelected} style={styles.card}>
                    <PropIcon
                        propId={id}
                        size={28}
                        color={isSelected ? 'primary' : 'onSurfaceVariant'}
                    />
                    <AppText
                        preset="bodyStrong"
                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                        {name}
                    </AppText>
                    <View style={styles.status}>
                        {calibration && hasCheckMark && (
                            <AppIcon
                                name="check-circle"
                                color="success"
                                size={13}
                            />
                        )}
                        <AppText
                            preset="caption"
                            color={calibration ? 'success' : 'onSurfaceVariant'}
                            align="center"
                            maxFontSizeMultiplier={1.15}
                            style={styles.statusText}>
                            {status}
                        </AppText>
                    </View>
                </OutlinedCard>
            </AppPressable>
        )
    }

    return (
        <View
            role="radiogroup"
            accessibilityLabel={t('train.prop')}
            style={styles.row}>
            {props.map(renderOption)}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    option: { flex: 1 },
    card: {
        flexGrow: 1,
        alignItems: 'center',
        paddingHorizontal: 0,
        paddingVertical: spacing.sm,
    },
    status: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        columnGap: 2,
    },
    statusText: { fontSize: 12 },
})
