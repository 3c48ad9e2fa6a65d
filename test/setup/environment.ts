jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
)

// Hermes has no Intl.PluralRules, so the tests must pass on the app's polyfill.
delete Intl.PluralRules

// Hermes reads the source of `from` as an array-like, so an iterator gives an empty array.
const createFloat64Array = Float64Array.from.bind(Float64Array)
Float64Array.from = (source, mapValue) =>
    createFloat64Array(Array.prototype.slice.call(source), mapValue)

// A playing animation would compute a frame for every 16 ms of fake time.
jest.mock('react-native-reanimated', () => ({
    __esModule: true,
    ...jest.requireActual('react-native-reanimated'),
    useReducedMotion: jest.fn(() => true),
}))
