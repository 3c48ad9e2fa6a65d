import { defineConfig } from 'vite'
import react from '@vitejs/plugin-react'
import { transformAsync } from '@babel/core'

// The libraries' own browser builds end in `.web.js`; the app has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json']

const workletsPlugin = {
    name: 'worklets',
    transform: {
        filter: { id: { include: /\.tsx?$/, exclude: /node_modules/ } },
        handler: (code, filename) =>
            transformAsync(code, {
                filename,
                configFile: false,
                sourceMaps: true,
                plugins: ['react-native-worklets/plugin'],
            }),
    },
}

export default defineConfig(({ mode }) => ({
    root: 'dev',
    plugins: [react(), workletsPlugin],
    define: { global: 'globalThis', __DEV__: mode !== 'production' },
    resolve: {
        alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
        extensions,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
}))
