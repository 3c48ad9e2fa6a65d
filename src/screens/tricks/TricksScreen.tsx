import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'

export function TricksScreen(): ReactElement {
    return <ScreenLayout title="Tricks">{null}</ScreenLayout>
}
