import { App } from './src/App'
import { AppRegistry } from 'react-native'
import { name as appName } from './app.json'
import { createDeviceServices } from './src/services/device/create-device-services'

// Created outside Root, which mounts again when Android recreates the activity.
const services = createDeviceServices()

function Root() {
    return <App services={services} />
}

AppRegistry.registerComponent(appName, () => Root)
