import { XMLParser } from 'fast-xml-parser'
import path from 'node:path'
import plist from 'plist'
import { readFileSync, readdirSync } from 'node:fs'

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')
const REPEATABLE_ELEMENTS = [
    'include',
    'item',
    'path',
    'style',
    'uses-permission',
]

export const ANDROID_RESOURCES = 'android/app/src/main/res'
export const IOS_ASSETS = 'ios/Dropless/Images.xcassets'

export function resolveProjectPath(relativePath: string): string {
    return path.join(PROJECT_DIRECTORY, relativePath)
}

export function readText(relativePath: string): string {
    return readFileSync(resolveProjectPath(relativePath), 'utf8')
}

export function readJson(relativePath: string) {
    return JSON.parse(readText(relativePath))
}

export function readPlist(relativePath: string) {
    return plist.parse(readText(relativePath))
}

/** Attributes become properties without their namespace: `android:name` is `name`. */
export function readXml(relativePath: string) {
    const parser = new XMLParser({
        attributeNamePrefix: '',
        ignoreAttributes: false,
        removeNSPrefix: true,
        textNodeName: 'text',
        isArray: (name, _jsonPath, _isLeaf, isAttribute) =>
            !isAttribute && REPEATABLE_ELEMENTS.includes(name),
    })
    return parser.parse(readText(relativePath), true)
}

export function listFileNames(directory: string, extension: string): string[] {
    return readdirSync(resolveProjectPath(directory), {
        encoding: 'utf8',
        recursive: true,
    }).filter(name => name.endsWith(extension))
}
