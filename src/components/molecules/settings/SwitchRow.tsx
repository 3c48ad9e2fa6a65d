import { AppPressable } from '../../atoms/AppPressable'
import type { ReactElement } from 'react'
import { RowContent } from './RowContent'
import { SwitchIndicator } from '../../atoms/SwitchIndicator'
import { AppIcon, type IconName } from '../../atoms/AppIcon'

interface SwitchRowProps {
    icon: IconName
    label: string
    hint: string
    isOn: boolean
    onChange: (isOn: boolean) => void
}

export function SwitchRow({
    icon,
    label,
    hint,
    isOn,
    onChange,
}: SwitchRowProps): ReactElement {
    return (
        <AppPressable
            role="switch"
            aria-checked={isOn}
            accessibilityLabel={label}
            accessibilityHint={hint}
            onPress={() => onChange(!isOn)}>
            <RowContent
                icon={<AppIcon name={icon} />}
                label={label}
                hint={hint}>
                <SwitchIndicator isOn={isOn} />
            </RowContent>
        </AppPressable>
    )
}
