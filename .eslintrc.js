const { builtinModules } = require('node:module')

const NATIVE_LIBRARIES = {
    group: [
        '@react-native-documents/picker',
        '@sayem314/react-native-keep-awake',
        'react-native-date-picker',
        'react-native-device-info',
        'react-native-fs',
        'react-native-haptic-feedback',
        'react-native-live-audio-stream',
        'react-native-localize',
        'react-native-nitro-*',
        'react-native-notify-kit',
        'react-native-permissions',
        'react-native-share',
        'react-native-sound',
        'react-native-view-shot',
    ],
    message: 'Only src/services/device imports a native library.',
}
const DEVICE_ADAPTERS = {
    group: ['**/device/*'],
    message: 'Only index.js imports src/services/device; use AppServices.',
}
const DEVELOPMENT_CODE = {
    group: [
        '**/dev/*',
        '**/test/*',
        '**/bench/*',
        '**/e2e/*',
        'node:*',
        'react-dom',
        'react-native-web',
        'sql.js',
    ],
    message: 'src must not import development code.',
}
const REACT = {
    group: ['react', 'react-*', '@react-*', '@tanstack/*'],
    message: 'This layer is plain TypeScript and must not import React.',
}
const D3_QUANTILES = {
    name: 'd3-array',
    importNames: ['median', 'quantile'],
    message:
        'It returns undefined on Hermes, whose Float64Array.from ignores iterators; use quantileSorted.',
}

function forbidLayers(...directories) {
    return {
        group: directories.map(directory => `**/${directory}/*`),
        message:
            'Imports point one way: screens, components, hooks, services/data, services/local, pure directories.',
    }
}

function restrictImports(files, ...patterns) {
    return {
        files,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    paths: [...builtinModules, D3_QUANTILES],
                    patterns: [DEVELOPMENT_CODE, ...patterns],
                },
            ],
        },
    }
}

function restrictLayer(files, ...patterns) {
    return restrictImports(
        files,
        NATIVE_LIBRARIES,
        DEVICE_ADAPTERS,
        ...patterns,
    )
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context']
const NOT_IN_HERMES = 'Hermes does not implement this API.'

const RESTRICTED_GLOBALS = [
    ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map(name => ({
        name,
        message: 'The app makes no network call.',
    })),
    ...[
        'Buffer',
        'crypto',
        'structuredClone',
        'TextDecoder',
        'WebAssembly',
        'document',
        'localStorage',
        'navigator',
        'window',
    ].map(name => ({ name, message: NOT_IN_HERMES })),
    ...['global', 'globalThis', 'self'].map(name => ({
        name,
        message: 'Name the global directly, so that lint can check it.',
    })),
]

const RESTRICTED_PROPERTIES = [
    { property: 'toSorted' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Uint8Array', property: 'fromBase64' },
    { object: 'Intl', property: 'ListFormat' },
    { object: 'Intl', property: 'PluralRules' },
    { object: 'Intl', property: 'RelativeTimeFormat' },
    { object: 'Intl', property: 'Segmenter' },
].map(restriction => ({ ...restriction, message: NOT_IN_HERMES }))

const RESTRICTED_SYNTAX = [
    {
        selector: 'ImportExpression, CallExpression[callee.name="require"]',
        message: 'Use an import declaration, so that lint can check it.',
    },
]

module.exports = {
    root: true,
    extends: ['@react-native'],
    ignorePatterns: ['!.*.js', '/android', '/ios', '/coverage', 'build'],
    rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-shadow': 'error',
        'no-shadow': 'off',
        'no-empty': 'error',
        'sort-imports': [
            'error',
            {
                memberSyntaxSortOrder: ['none', 'all', 'single', 'multiple'],
                allowSeparatedGroups: true,
            },
        ],
    },
    plugins: ['@typescript-eslint'],
    overrides: [
        {
            files: ['*.js', '*.mjs'],
            parser: '@typescript-eslint/parser',
        },
        {
            files: ['{src,dev,bench}/**/*.{ts,tsx}'],
            rules: {
                '@typescript-eslint/explicit-function-return-type': [
                    'error',
                    { allowExpressions: true },
                ],
                '@typescript-eslint/no-non-null-assertion': 'error',
            },
        },
        {
            files: ['src/**', 'index.js'],
            rules: {
                'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
                'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
                'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
            },
        },
        restrictImports(['index.js']),
        restrictLayer(['src/**'], forbidLayers('services/local')),
        restrictLayer(
            ['src/{screens,navigation}/**'],
            forbidLayers('services'),
        ),
        restrictLayer(
            ['src/components/**'],
            forbidLayers('screens', 'navigation', 'services'),
        ),
        restrictLayer(
            ['src/{context,hooks}/**'],
            forbidLayers(
                'screens',
                'navigation',
                'components',
                'services/local',
            ),
        ),
        restrictLayer(
            ['src/services/data/**'],
            REACT,
            forbidLayers(...UI_LAYERS),
        ),
        restrictLayer(
            ['src/services/local/**'],
            REACT,
            forbidLayers(...UI_LAYERS, 'data'),
        ),
        restrictLayer(
            ['src/{catalogue,detection,locales,models,siteswap,utils}/**'],
            REACT,
            forbidLayers(...UI_LAYERS, 'services', 'theme'),
        ),
        restrictLayer(
            ['src/{theme,types}/**'],
            forbidLayers(...UI_LAYERS, 'services'),
        ),
        restrictImports(
            ['src/services/device/**'],
            forbidLayers(...UI_LAYERS, 'data', 'local'),
        ),
        {
            files: ['test/**'],
            env: { jest: true, node: true, es2021: true },
            extends: ['plugin:jest/recommended'],
            plugins: ['testing-library'],
            rules: {
                'testing-library/await-async-queries': 'error',
                'testing-library/await-async-utils': 'error',
                'testing-library/no-debugging-utils': 'error',
                'jest/no-restricted-matchers': [
                    'error',
                    { toMatchSnapshot: null, toMatchInlineSnapshot: null },
                ],
            },
        },
        {
            files: ['{dev,e2e,bench}/**'],
            env: { browser: true, node: true, es2021: true },
        },
    ],
}
