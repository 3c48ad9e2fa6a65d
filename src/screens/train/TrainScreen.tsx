import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'

export function TrainScreen(): ReactElement {
    return <ScreenLayout title="Train">{null}</ScreenLayout>
}
