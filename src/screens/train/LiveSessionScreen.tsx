import { LiveSessionView } from '../../components/organisms/train/LiveSessionView'
import { QueryView } from '../../components/molecules/QueryView'
import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'
import type { StackScreenProps } from '../../types/navigation'
import { useLiveSetup } from '../../hooks/train/use-live-setup'

export function LiveSessionScreen({
    navigation,
    route,
}: StackScreenProps<'LiveSession'>): ReactElement {
    const setupQuery = useLiveSetup(route.params.trickId, route.params.propId)

    return setupQuery.isSuccess ? (
        <LiveSessionView setup={setupQuery.data} />
    ) : (
        <ScreenLayout onClose={navigation.goBack}>
            <QueryView query={setupQuery}>{() => null}</QueryView>
        </ScreenLayout>
    )
}
