import { App } from '../../src/App'
import { AppRegistry } from 'react-native'
import { createDeviceServices } from '../../src/services/device/create-device-services'
import { render } from '@testing-library/react-native'

jest.mock('../../src/App', () => ({ App: jest.fn() }))
jest.mock('../../src/services/device/create-device-services', () => ({
    createDeviceServices: jest.fn(() => 'device services'),
}))

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
require('../../index')
const [componentName, getRootComponent] = registerComponent.mock.lastCall
const Root = getRootComponent()

describe('index.js', () => {
    it('registers the component that the native projects render', () => {
        expect(componentName).toBe('Dropless')
    })

    it('passes the device services to App', () => {
        render(<Root />)

        expect(jest.mocked(App).mock.lastCall[0]).toEqual({
            services: 'device services',
        })
    })

    it('creates the services once when the root mounts twice', () => {
        render(<Root />).unmount()
        render(<Root />)

        expect(createDeviceServices).toHaveBeenCalledTimes(1)
    })
})
