import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'

export function RecordsScreen(): ReactElement {
    return <ScreenLayout title="Records">{null}</ScreenLayout>
}
