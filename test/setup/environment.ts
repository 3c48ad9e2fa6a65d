jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
)

// Hermes has no Intl.PluralRules, so the tests must pass on the app's polyfill.
delete Intl.PluralRules
