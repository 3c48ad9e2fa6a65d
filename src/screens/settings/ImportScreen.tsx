import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'

export function ImportScreen(): ReactElement {
    return <ScreenLayout title="Import">{null}</ScreenLayout>
}
