import { darkPalette } from '../../src/theme/colors'
import { readFileSync } from 'node:fs'
import {
    ANDROID_RESOURCES,
    IOS_ASSETS,
    readJson,
    readXml,
    resolveProjectPath,
} from './project-files'

const PNG_COLOR_TYPE_RGB = 2

/** Reads the IHDR chunk, which has a fixed offset in every PNG file. */
function readPngHeader(relativePath: string) {
    const bytes = readFileSync(resolveProjectPath(relativePath))
    return {
        width: bytes.readUInt32BE(16),
        height: bytes.readUInt32BE(20),
        colorType: bytes[25],
    }
}

const markPaths = readXml('assets/brand/mark.svg').svg.path

describe('mark.svg', () => {
    it("has balls in the dark theme's sky blue, yellow and coral", () => {
        const [, ...balls] = markPaths

        expect(balls.map(({ fill }) => fill)).toEqual([
            darkPalette.secondary,
            darkPalette.primary,
            darkPalette.tertiary,
        ])
    })
})

describe('Android icons', () => {
    const markDrawable = readXml(
        `${ANDROID_RESOURCES}/drawable/mark.xml`,
    ).vector
    const notificationIcon = readXml(
        `${ANDROID_RESOURCES}/drawable/ic_notification.xml`,
    ).vector.group

    it.each([
        ['mark.xml', markDrawable],
        ['ic_notification.xml', notificationIcon],
    ])('draws the paths of mark.svg in %s', (_fileName, drawable) => {
        expect(drawable.path.map(({ pathData }) => pathData)).toEqual(
            markPaths.map(({ d }) => d),
        )
    })

    it('draws the notification icon in white only', () => {
        const colors = notificationIcon.path.map(
            ({ fillColor, strokeColor }) => fillColor ?? strokeColor,
        )

        expect(new Set(colors)).toEqual(new Set(['#FFFFFF']))
    })

    it('has an adaptive icon with a monochrome layer', () => {
        const icon = readXml(
            `${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`,
        )

        expect(icon['adaptive-icon']).toEqual({
            background: { drawable: '@color/app_background' },
            foreground: { drawable: '@drawable/mark' },
            monochrome: { drawable: '@drawable/mark' },
        })
    })

    it.each([
        ['mdpi', 48],
        ['hdpi', 72],
        ['xhdpi', 96],
        ['xxhdpi', 144],
        ['xxxhdpi', 192],
    ])('has a launcher icon for %s of %i pixels', (density, size) => {
        expect(
            readPngHeader(
                `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
            ),
        ).toMatchObject({ width: size, height: size })
    })
})

describe('iOS icon', () => {
    const directory = `${IOS_ASSETS}/AppIcon.appiconset`
    const { images } = readJson(`${directory}/Contents.json`)
    const header = readPngHeader(`${directory}/${images[0].filename}`)

    it('is 1,024 pixels square', () => {
        expect(header).toMatchObject({ width: 1024, height: 1024 })
    })

    it('has no alpha channel', () => {
        expect(header.colorType).toBe(PNG_COLOR_TYPE_RGB)
    })
})
