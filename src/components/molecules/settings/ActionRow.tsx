import { AppPressable } from '../../atoms/AppPressable'
import { AppText } from '../../atoms/AppText'
import { MAX_CONTROL_FONT_SCALE } from '../../../theme/typography'
import type { ReactElement } from 'react'
import { RowContent } from './RowContent'
import { StyleSheet } from 'react-native'
import { AppIcon, type IconName } from '../../atoms/AppIcon'

interface ActionRowProps {
    icon: IconName
    label: string
    hint?: string
    /** The current value of the setting that the row opens. */
    value?: string
    isDestructive?: boolean
    onPress: () => void
}

export function ActionRow({
    icon,
    label,
    hint,
    value,
    isDestructive,
    onPress,
}: ActionRowProps): ReactElement {
    const color = isDestructive ? 'error' : undefined
    return (
        <AppPressable
            accessibilityLabel={label}
            accessibilityHint={hint}
            aria-valuetext={value}
            onPress={() => onPress()}>
            <RowContent
                icon={<AppIcon name={icon} color={color} />}
                label={label}
                labelColor={color}
                hint={hint}>
                {value !== undefined && (
                    <AppText
                        color="onSurfaceVariant"
                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                        style={styles.value}>
                        {value}
                    </AppText>
                )}
                <AppIcon name="chevron-right" color="onSurfaceVariant" />
            </RowContent>
        </AppPressable>
    )
}

const styles = StyleSheet.create({
    value: { flexShrink: 1 },
})
