import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'

export function ProgressScreen(): ReactElement {
    return <ScreenLayout title="Progress">{null}</ScreenLayout>
}
