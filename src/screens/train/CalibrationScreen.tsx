import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'

export function CalibrationScreen(): ReactElement {
    return <ScreenLayout title="Calibration">{null}</ScreenLayout>
}
