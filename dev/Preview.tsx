import { App } from '../src/App'
import type { AppServices } from '../src/types/app-services'
import { ConditionControls } from './panel/ConditionControls'
import { DataControls } from './panel/DataControls'
import { type ReactElement, useState } from 'react'

interface PreviewProps {
    services: AppServices
}

export function Preview({ services }: PreviewProps): ReactElement {
    const [launchCount, setLaunchCount] = useState(1)

    return (
        <>
            <main id="phone" data-launch-count={launchCount}>
                <App key={launchCount} services={services} />
            </main>
            <aside id="panel">
                <DataControls
                    services={services}
                    onRestart={() => setLaunchCount(count => count + 1)}
                />
                <ConditionControls />
                <ul id="event-log" />
            </aside>
        </>
    )
}
