import { defineConfig } from '@playwright/test'
import { findChromiumPath } from './dev/chromium'

const port = Number(process.env.PREVIEW_PORT ?? 5174)

export default defineConfig({
    testDir: 'e2e',
    testMatch: '*.spec.ts',
    timeout: 120_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    workers: 2,
    // The microphone test runs in real time, so it starts first and the others run beside it.
    projects: [
        { name: 'microphone', testMatch: 'microphone.spec.ts' },
        { name: 'preview', testIgnore: 'microphone.spec.ts' },
    ],
    use: {
        baseURL: `http://localhost:${port}`,
        actionTimeout: 30_000,
        colorScheme: 'dark',
        viewport: { width: 390, height: 844 },
        launchOptions: { executablePath: findChromiumPath() },
    },
    webServer: {
        command: `npm run dev -- --port ${port} --strictPort`,
        cwd: __dirname,
        port,
    },
})
