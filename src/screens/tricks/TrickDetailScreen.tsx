import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'

export function TrickDetailScreen(): ReactElement {
    return <ScreenLayout title="TrickDetail">{null}</ScreenLayout>
}
