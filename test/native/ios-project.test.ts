import { darkPalette } from '../../src/theme/colors'
import { existsSync } from 'node:fs'
import { fontFamilies } from '../../src/theme/typography'
import path from 'node:path'
import { version } from '../../package.json'
import xcode from 'xcode'
import {
    IOS_ASSETS,
    listFileNames,
    readJson,
    readPlist,
    readText,
    resolveProjectPath,
} from './project-files'
import { name as appName, applicationId, displayName } from '../../app.json'

const USAGE_DESCRIPTION_KEYS = [
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
]

const project = xcode
    .project(resolveProjectPath('ios/Dropless.xcodeproj/project.pbxproj'))
    .parseSync()
const appDelegate = readText('ios/Dropless/AppDelegate.swift')
const infoPlist = readPlist('ios/Dropless/Info.plist')
const podfile = readText('ios/Podfile')
const privacyManifest = readPlist('ios/Dropless/PrivacyInfo.xcprivacy')

function getBuildSetting(name: string, configuration: string): string {
    const value = project.getBuildProperty(name, configuration, 'Dropless')
    return String(value).replaceAll('"', '')
}

/** Returns the path of a file reference, or of each localization of a variant group. */
function resolveFilePaths(id: string): string[] {
    const { PBXFileReference, PBXGroup, PBXVariantGroup } =
        project.hash.project.objects
    const group = Object.values(PBXGroup).find(({ children }) =>
        children?.some(child => child.value === id),
    )
    const fileIds = PBXVariantGroup[id]?.children.map(child => child.value) ?? [
        id,
    ]
    return fileIds.map(fileId =>
        path
            .join('ios', group.path ?? '', PBXFileReference[fileId].path)
            .replaceAll('"', ''),
    )
}

function readUsageDescriptions(language: string): Record<string, string> {
    const text = readText(`ios/Dropless/${language}.lproj/InfoPlist.strings`)
    const matches = [...text.matchAll(/^"(\w+)" = "([^"]+)";$/gm)]
    return Object.fromEntries(matches.map(([, key, value]) => [key, value]))
}

describe.each(['Debug', 'Release'])('iOS %s configuration', configuration => {
    it('has the application id of app.json', () => {
        expect(
            getBuildSetting('PRODUCT_BUNDLE_IDENTIFIER', configuration),
        ).toBe(applicationId)
    })

    it('has the version of package.json', () => {
        expect(getBuildSetting('MARKETING_VERSION', configuration)).toBe(
            version,
        )
    })

    it('has the build number of the Android app', () => {
        const buildNumber = getBuildSetting(
            'CURRENT_PROJECT_VERSION',
            configuration,
        )

        expect(readText('android/app/build.gradle')).toContain(
            `versionCode ${buildNumber}\n`,
        )
    })
})

describe('iOS resources', () => {
    const resourcePaths = project
        .pbxResourcesBuildPhaseObj()
        .files.flatMap(({ value }) =>
            resolveFilePaths(project.pbxBuildFileSection()[value].fileRef),
        )

    it.each([
        ...listFileNames('assets', '.ttf').map(name => `assets/${name}`),
        ...listFileNames('assets', '.wav').map(name => `assets/${name}`),
        'ios/Dropless/PrivacyInfo.xcprivacy',
        'ios/Dropless/en.lproj/InfoPlist.strings',
        'ios/Dropless/pl.lproj/InfoPlist.strings',
    ])('bundles %s', filePath => {
        expect(resourcePaths).toContain(filePath)
    })

    it('refers to no missing file', () => {
        expect(
            resourcePaths.filter(
                filePath => !existsSync(resolveProjectPath(filePath)),
            ),
        ).toEqual([])
    })

    it("registers the theme's fonts and the icon font", () => {
        expect(infoPlist.UIAppFonts).toEqual([
            ...Object.values(fontFamilies).map(family => `${family}.ttf`),
            'MaterialDesignIcons.ttf',
        ])
    })

    it("launches on the dark theme's background", () => {
        const { colors } = readJson(
            `${IOS_ASSETS}/${infoPlist.UILaunchScreen.UIColorName}.colorset/Contents.json`,
        )
        const { red, green, blue } = colors[0].color.components

        expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(
            darkPalette.background,
        )
    })
})

describe('Info.plist', () => {
    it('has the display name of app.json', () => {
        expect(infoPlist.CFBundleDisplayName).toBe(displayName)
    })

    it('declares English and Polish', () => {
        expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'pl'])
    })

    it('stores the database in Application Support, which is backed up', () => {
        expect(infoPlist.RNNitroSQLite_DatabaseLocation).toBe(
            'ApplicationSupport',
        )
    })

    it('stays in portrait', () => {
        expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
            'UIInterfaceOrientationPortrait',
        ])
    })

    it('lets the stack navigator set the status bar style', () => {
        expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true)
    })
})

describe('iOS scene life cycle', () => {
    it('names SceneDelegate in the scene manifest', () => {
        const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest

        expect(
            UISceneConfigurations.UIWindowSceneSessionRoleApplication,
        ).toMatchObject([
            {
                UISceneDelegateClassName:
                    '$(PRODUCT_MODULE_NAME).SceneDelegate',
            },
        ])
    })

    it("starts React Native in the scene's window", () => {
        expect(appDelegate).toMatch(
            /class SceneDelegate.*UIWindow\(windowScene:.*startReactNative/s,
        )
    })

    it('renders the component that index.js registers', () => {
        expect(appDelegate).toContain(`withModuleName: "${appName}"`)
    })
})

describe('iOS privacy', () => {
    it('describes only the microphone and Photos', () => {
        expect(
            Object.keys(infoPlist).filter(key =>
                key.endsWith('UsageDescription'),
            ),
        ).toEqual(USAGE_DESCRIPTION_KEYS)
    })

    it.each(['en', 'pl'])('has every usage description in %s', language => {
        expect(Object.keys(readUsageDescriptions(language))).toEqual(
            USAGE_DESCRIPTION_KEYS,
        )
    })

    it('falls back to the English usage descriptions', () => {
        expect(infoPlist).toMatchObject(readUsageDescriptions('en'))
    })

    it('declares no tracking and no collected data', () => {
        expect(privacyManifest).toMatchObject({
            NSPrivacyCollectedDataTypes: [],
            NSPrivacyTracking: false,
        })
    })

    it.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
        'gives a reason for the %s APIs',
        category => {
            expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
                NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
                NSPrivacyAccessedAPITypeReasons: [expect.any(String)],
            })
        },
    )
})

describe('Podfile', () => {
    it('compiles the microphone and notification permission handlers', () => {
        expect(podfile).toMatch(
            /^setup_permissions\(\['Microphone', 'Notifications'\]\)$/m,
        )
    })

    it('raises the deployment targets after installation', () => {
        expect(podfile).toMatch(
            /post_install do.*raise_deployment_targets\(installer\)/s,
        )
    })
})
