import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'

export function TrickEditorScreen(): ReactElement {
    return <ScreenLayout title="TrickEditor">{null}</ScreenLayout>
}
