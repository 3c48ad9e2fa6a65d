import './preview.css'
import { Preview } from './Preview'
import { createBrowserServices } from './stand-ins/browser-services'
import { createRoot } from 'react-dom/client'
import { createScriptedAudioSource } from './stand-ins/scripted-audio-source'

const services = await createBrowserServices(createScriptedAudioSource())

createRoot(document.getElementById('root') as HTMLElement).render(
    <Preview services={services} />,
)
