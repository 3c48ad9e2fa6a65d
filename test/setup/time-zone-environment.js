const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')

/** Defines the global `setTimeZone(name)`. A test sees only a copy of `process.env`, which has no effect on dates. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
    initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone

    async setup() {
        await super.setup()
        this.global.setTimeZone = timeZone => {
            process.env.TZ = timeZone
        }
    }

    async teardown() {
        process.env.TZ = this.initialTimeZone
        await super.teardown()
    }
}
