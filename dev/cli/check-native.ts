/** Runs the steps of a release build that need neither Xcode nor the Android SDK. */
import { dependencies } from '../../package.json'
import { execFileSync } from 'node:child_process'
import path from 'node:path'
import { tmpdir } from 'node:os'
import {
    mkdirSync,
    mkdtempSync,
    readFileSync,
    readdirSync,
    rmSync,
    statSync,
} from 'node:fs'

const PLATFORMS = ['android', 'ios'] as const

type Platform = (typeof PLATFORMS)[number]

interface AutolinkingConfig {
    dependencies: Record<
        string,
        { platforms: Record<Platform, object | null> } | undefined
    >
}

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules')
const REACT_NATIVE_PATH = path.join(MODULES_DIRECTORY, '.bin/react-native')
const CODEGEN_SCRIPT_PATH = path.join(
    MODULES_DIRECTORY,
    'react-native/scripts/generate-codegen-artifacts.js',
)
const HERMESC_PATH = path.join(
    MODULES_DIRECTORY,
    'hermes-compiler/hermesc',
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
    'hermesc',
)

/** Matched against paths relative to the project directory. */
const DEVELOPMENT_SOURCE_PATTERNS = [
    /^(bench|dev|e2e|test)\//,
    /node_modules\/(react-dom|react-native-web|sql\.js)\//,
]

/** Returns stdout. Throws an error that holds the command's output if it exits with a failure. */
function runCommand(
    executablePath: string,
    commandArguments: string[],
    environment: NodeJS.ProcessEnv = {},
): string {
    return execFileSync(executablePath, commandArguments, {
        cwd: PROJECT_DIRECTORY,
        encoding: 'utf8',
        env: { ...process.env, ...environment },
        stdio: 'pipe',
    })
}

function listFiles(directory: string): string[] {
    return readdirSync(directory, { recursive: true, withFileTypes: true })
        .filter(entry => entry.isFile())
        .map(entry => path.join(entry.parentPath, entry.name))
}

function formatTotalSize(filePaths: string[]): string {
    const sizeBytes = filePaths.reduce(
        (sum, filePath) => sum + statSync(filePath).size,
        0,
    )
    return `${(sizeBytes / 1e6).toFixed(1)} MB`
}

function hasNativeCode(packageName: string): boolean {
    return readdirSync(path.join(MODULES_DIRECTORY, packageName)).some(
        fileName => fileName === 'android' || fileName.endsWith('.podspec'),
    )
}

function checkAutolinking(platform: Platform): string {
    const config: AutolinkingConfig = JSON.parse(
        runCommand(REACT_NATIVE_PATH, ['config', `--platform=${platform}`]),
    )
    const libraryNames = Object.keys(dependencies).filter(
        name => name !== 'react-native' && hasNativeCode(name),
    )
    const unlinkedNames = libraryNames.filter(
        name => !config.dependencies[name]?.platforms[platform],
    )
    if (unlinkedNames.length > 0) {
        throw new Error(
            `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
        )
    }
    return `${libraryNames.length} libraries`
}

function runCodegen(platform: Platform, outputDirectory: string): string {
    const codegenDirectory = path.join(outputDirectory, `${platform}-codegen`)
    runCommand(
        process.execPath,
        [
            CODEGEN_SCRIPT_PATH,
            `--path=${PROJECT_DIRECTORY}`,
            `--targetPlatform=${platform}`,
            `--outputPath=${codegenDirectory}`,
            // Without this flag, React Native's own specs are written into node_modules.
            '--forceOutputPath',
        ],
        // The script does not delete its temporary directories.
        { TMPDIR: outputDirectory },
    )
    return `${listFiles(codegenDirectory).length} files`
}

function buildBundle(platform: Platform, bundlePath: string): string {
    const assetsDirectory = `${bundlePath}.assets`
    mkdirSync(assetsDirectory)
    runCommand(REACT_NATIVE_PATH, [
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        // Gradle and Xcode do not minify a bundle for Hermes either.
        '--minify=false',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
        `--assets-dest=${assetsDirectory}`,
    ])
    const assetsSize = formatTotalSize(listFiles(assetsDirectory))
    return `${formatTotalSize([bundlePath])} and ${assetsSize} of assets`
}

function checkBundleSources(bundlePath: string): string {
    const { sources }: { sources: string[] } = JSON.parse(
        readFileSync(`${bundlePath}.map`, 'utf8'),
    )
    const developmentSources = sources
        .map(source => path.relative(PROJECT_DIRECTORY, source))
        .filter(source =>
            DEVELOPMENT_SOURCE_PATTERNS.some(pattern => pattern.test(source)),
        )
    if (developmentSources.length > 0) {
        throw new Error(
            `${path.basename(bundlePath)} holds development code:\n${developmentSources.join('\n')}`,
        )
    }
    return `${sources.length} modules, no development code`
}

function compileBytecode(bundlePath: string): string {
    const bytecodePath = `${bundlePath}.hbc`
    runCommand(HERMESC_PATH, [
        '-O',
        '-w',
        '-emit-binary',
        `-out=${bytecodePath}`,
        bundlePath,
    ])
    return formatTotalSize([bytecodePath])
}

/** `step` returns the summary to print. */
function runStep(label: string, step: () => string): void {
    const startTimeMs = performance.now()
    const summary = step()
    const durationSeconds = (performance.now() - startTimeMs) / 1000
    console.log(`${label}: ${summary} (${durationSeconds.toFixed(0)} s)`)
}

function checkPlatform(platform: Platform, outputDirectory: string): void {
    const bundlePath = path.join(outputDirectory, `${platform}.bundle`)

    runStep(`${platform} autolinking`, () => checkAutolinking(platform))
    runStep(`${platform} codegen`, () => runCodegen(platform, outputDirectory))
    runStep(`${platform} bundle`, () => buildBundle(platform, bundlePath))
    runStep(`${platform} sources`, () => checkBundleSources(bundlePath))
    runStep(`${platform} bytecode`, () => compileBytecode(bundlePath))
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'dropless-'))
try {
    PLATFORMS.forEach(platform => checkPlatform(platform, temporaryDirectory))
} finally {
    rmSync(temporaryDirectory, { recursive: true })
}
