module.exports = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver.js',
    // The default leaves one core idle, which is half of a two-core machine.
    maxWorkers: '100%',
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    // The first render of <App> in a worker transforms React Native when the cache is empty.
    testTimeout: 120_000,
    transform: {
        '\\.mjs$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
        'node_modules/(?!(@react-native[^/]*|react-native[^/]*|@react-navigation|@faker-js|d3-[^/]*|internmap|nanoid)/)',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/fail-on-console.ts'],
    setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '<rootDir>/test/setup/environment.ts',
    ],
}
