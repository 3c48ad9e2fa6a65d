import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'

export function SessionSummaryScreen(): ReactElement {
    return <ScreenLayout title="SessionSummary">{null}</ScreenLayout>
}
