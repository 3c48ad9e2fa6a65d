import type { ReactElement } from 'react'
import { ScreenLayout } from '../components/organisms/ScreenLayout'
import {
    FailureView,
    type FailureViewProps,
} from '../components/molecules/FailureView'

export function FailureScreen(props: FailureViewProps): ReactElement {
    return (
        <ScreenLayout>
            <FailureView {...props} />
        </ScreenLayout>
    )
}
