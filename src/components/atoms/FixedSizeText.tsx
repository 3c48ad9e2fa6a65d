import { AppText } from './AppText'
import type { ComponentProps, ReactElement } from 'react'

/** Text inside a picture of fixed dimensions, which ignores the system font size. */
export function FixedSizeText(
    textProps: ComponentProps<typeof AppText>,
): ReactElement {
    return <AppText allowFontScaling={false} {...textProps} />
}
