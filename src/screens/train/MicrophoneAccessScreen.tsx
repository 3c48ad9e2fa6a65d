import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'

export function MicrophoneAccessScreen(): ReactElement {
    return <ScreenLayout title="MicrophoneAccess">{null}</ScreenLayout>
}
