jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
)

// Hermes has no Intl.PluralRules, so the tests must pass on the app's polyfill.
delete Intl.PluralRules

// A playing animation would compute a frame for every 16 ms of fake time.
jest.mock('react-native-reanimated', () => ({
    __esModule: true,
    ...jest.requireActual('react-native-reanimated'),
    useReducedMotion: jest.fn(() => true),
}))
