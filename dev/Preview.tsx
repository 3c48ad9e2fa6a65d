import { App } from '../src/App'
import type { AppServices } from '../src/types/app-services'
import { ConditionControls } from './panel/ConditionControls'
import { DataControls } from './panel/DataControls'
import type { PreviewAudioSource } from './stand-ins/preview-audio-source'
import { SoundControls } from './panel/SoundControls'
import { type ReactElement, useState } from 'react'

interface PreviewProps {
    services: AppServices
    audioSource: PreviewAudioSource
}

export function Preview({ services, audioSource }: PreviewProps): ReactElement {
    const [launchCount, setLaunchCount] = useState(1)

    return (
        <>
            <main id="phone" data-launch-count={launchCount}>
                <App key={launchCount} services={services} />
            </main>
            <aside id="panel">
                <SoundControls audioSource={audioSource} />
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
