import { darkPalette } from '../../src/theme/colors'
import { version } from '../../package.json'
import {
    ANDROID_RESOURCES,
    listFileNames,
    readText,
    readXml,
} from './project-files'
import { name as appName, applicationId, displayName } from '../../app.json'

const DATABASE_FILES = [
    { domain: 'file', path: 'dropless.sqlite' },
    { domain: 'file', path: 'dropless.sqlite-journal' },
]

function readManifest(sourceSet: string) {
    return readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`).manifest
}

function readThemeItems(directory: string, themeName: string) {
    const { resources } = readXml(
        `${ANDROID_RESOURCES}/${directory}/styles.xml`,
    )
    return resources.style.find(({ name }) => name === themeName).item
}

const { application } = readManifest('main')
const buildScript = readText('android/app/build.gradle')
const mainActivity = readText(
    'android/app/src/main/java/app/dropless/MainActivity.kt',
)

describe('Android identity', () => {
    it('has the application id of app.json', () => {
        expect(buildScript).toContain(`applicationId "${applicationId}"`)
    })

    it('has the version of package.json', () => {
        expect(buildScript).toContain(`versionName "${version}"`)
    })

    it('has the display name of app.json', () => {
        const { resources } = readXml(`${ANDROID_RESOURCES}/values/strings.xml`)

        expect(resources.string).toEqual({
            name: 'app_name',
            text: displayName,
        })
    })
})

describe('Android permissions', () => {
    it.each([
        'INTERNET',
        'FOREGROUND_SERVICE',
        'ACCESS_NOTIFICATION_POLICY',
        'WRITE_EXTERNAL_STORAGE',
        'READ_EXTERNAL_STORAGE',
    ])('removes %s from the release build', permission => {
        expect(readManifest('release')['uses-permission']).toContainEqual({
            name: `android.permission.${permission}`,
            node: 'remove',
        })
    })

    it('lets the debug build reach Metro', () => {
        expect(readManifest('debug')['uses-permission']).toEqual([
            { name: 'android.permission.INTERNET' },
        ])
    })

    it('excludes the Install Referrer library', () => {
        expect(buildScript).toContain(
            'exclude group: "com.android.installreferrer"',
        )
    })
})

describe('Android backup', () => {
    it('is enabled with both rule files', () => {
        expect(application).toMatchObject({
            allowBackup: 'true',
            dataExtractionRules: '@xml/data_extraction_rules',
            fullBackupContent: '@xml/backup_rules',
        })
    })

    it('covers only the database up to Android 11', () => {
        const rules = readXml(`${ANDROID_RESOURCES}/xml/backup_rules.xml`)

        expect(rules['full-backup-content'].include).toEqual(DATABASE_FILES)
    })

    it.each(['cloud-backup', 'device-transfer'])(
        'covers only the database in a %s from Android 12',
        transport => {
            const rules = readXml(
                `${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`,
            )

            expect(rules['data-extraction-rules'][transport].include).toEqual(
                DATABASE_FILES,
            )
        },
    )
})

describe('MainActivity', () => {
    it('renders the component that index.js registers', () => {
        expect(mainActivity).toContain(
            `getMainComponentName(): String = "${appName}"`,
        )
    })

    it('installs the fragment factory before super.onCreate', () => {
        expect(mainActivity).toMatch(
            /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
        )
    })

    it('stays in portrait', () => {
        expect(application.activity.screenOrientation).toBe('portrait')
    })

    it('draws edge to edge', () => {
        expect(readText('android/gradle.properties')).toMatch(
            /^edgeToEdgeEnabled=true$/m,
        )
    })

    it('starts in the launch theme', () => {
        expect(application.activity.theme).toBe('@style/LaunchTheme')
    })
})

describe('Android resources', () => {
    it.each(listFileNames(ANDROID_RESOURCES, '.xml'))(
        'has well-formed XML in %s',
        fileName => {
            expect(() =>
                readXml(`${ANDROID_RESOURCES}/${fileName}`),
            ).not.toThrow()
        },
    )

    it('takes app_background from the dark theme', () => {
        const { resources } = readXml(`${ANDROID_RESOURCES}/values/colors.xml`)

        expect(resources.color).toEqual({
            name: 'app_background',
            text: darkPalette.background,
        })
    })

    it.each([
        ['values', 'AppTheme', 'android:windowBackground'],
        ['values-v31', 'LaunchTheme', 'android:windowSplashScreenBackground'],
    ])('uses app_background in %s/%s', (directory, themeName, name) => {
        expect(readThemeItems(directory, themeName)).toContainEqual({
            name,
            text: '@color/app_background',
        })
    })

    it('copies the fonts into the assets', () => {
        expect(buildScript).toMatch(
            /from\("\.\.\/\.\.\/assets\/fonts"\) {[^}]*into "assets\/fonts"/,
        )
    })

    it('copies the tones into res/raw', () => {
        expect(buildScript).toMatch(
            /from\("\.\.\/\.\.\/assets\/sounds"\) {[^}]*into "res\/raw"/,
        )
    })

    it.each(listFileNames('assets/sounds', '.wav'))(
        'accepts %s as a resource name',
        fileName => {
            expect(fileName).toMatch(/^[a-z][a-z0-9_]*\.wav$/)
        },
    )
})

describe('Android signing', () => {
    it('uses the debug key for the debug build only', () => {
        const matches = buildScript.matchAll(
            /(\w+) {[^{}]*signingConfigs\.debug/g,
        )

        expect([...matches].map(([, buildType]) => buildType)).toEqual([
            'debug',
        ])
    })

    it.each(['storeFile', 'storePassword', 'keyAlias', 'keyPassword'])(
        'takes the release %s from a Gradle property',
        field => {
            expect(buildScript).toMatch(
                new RegExp(`${field} .*property\\("DROPLESS_UPLOAD_`),
            )
        },
    )
})
