import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'

export function ShareImageScreen(): ReactElement {
    return <ScreenLayout title="ShareImage">{null}</ScreenLayout>
}
