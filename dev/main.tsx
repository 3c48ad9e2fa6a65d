import './preview.css'
import { Preview } from './Preview'
import { createBrowserServices } from './stand-ins/browser-services'
import { createPreviewAudioSource } from './stand-ins/preview-audio-source'
import { createRoot } from 'react-dom/client'

const audioSource = createPreviewAudioSource()
const services = await createBrowserServices(audioSource)

createRoot(document.getElementById('root') as HTMLElement).render(
    <Preview services={services} audioSource={audioSource} />,
)
