import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'

export function PracticeDayScreen(): ReactElement {
    return <ScreenLayout title="PracticeDay">{null}</ScreenLayout>
}
