import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'

export function LiveSessionScreen(): ReactElement {
    return <ScreenLayout title="LiveSession">{null}</ScreenLayout>
}
