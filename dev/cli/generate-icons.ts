/** Renders assets/brand/mark.svg to the PNG files that the platforms and stores require. */
import { chromium } from '@playwright/test'
import { findChromiumPath } from '../chromium'
import path from 'node:path'
import { readFileSync } from 'node:fs'

interface Icon {
    outputPath: string
    sizePx: number
    /** A square is opaque, so Chromium omits the alpha channel, which the App Store rejects. */
    shape: 'square' | 'circle' | 'markOnly'
}

const CSS_BY_SHAPE: Record<Icon['shape'], string> = {
    square: '',
    circle: 'svg { clip-path: circle(46%) }',
    markOnly: 'rect { display: none }',
}

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')
const IOS_ASSETS_DIRECTORY = 'ios/Dropless/Images.xcassets'

/** Android 7 has no adaptive icons. Later versions use res/drawable/mark.xml. */
const ANDROID_SIZE_PX_BY_DENSITY = {
    mdpi: 48,
    hdpi: 72,
    xhdpi: 96,
    xxhdpi: 144,
    xxxhdpi: 192,
}

/** Gives the mark the size that it has on Android's launch screen. */
const LAUNCH_MARK_SIZE_PT = 192

const ICONS: Icon[] = [
    {
        outputPath: 'assets/brand/play-store-icon.png',
        sizePx: 512,
        shape: 'square',
    },
    {
        outputPath: `${IOS_ASSETS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
        sizePx: 1024,
        shape: 'square',
    },
    ...[2, 3].map((scale): Icon => ({
        outputPath: `${IOS_ASSETS_DIRECTORY}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
        sizePx: LAUNCH_MARK_SIZE_PT * scale,
        shape: 'markOnly',
    })),
    ...Object.entries(ANDROID_SIZE_PX_BY_DENSITY).map(
        ([density, sizePx]): Icon => ({
            outputPath: `android/app/src/main/res/mipmap-${density}/ic_launcher.png`,
            sizePx,
            shape: 'circle',
        }),
    ),
]

async function generateIcons(): Promise<void> {
    const markSvg = readFileSync(
        path.join(PROJECT_DIRECTORY, 'assets/brand/mark.svg'),
        'utf8',
    )
    const browser = await chromium.launch({
        executablePath: findChromiumPath(),
    })
    try {
        const page = await browser.newPage()
        for (const { outputPath, sizePx, shape } of ICONS) {
            await page.setViewportSize({ width: sizePx, height: sizePx })
            await page.setContent(
                `<style>body { margin: 0 } svg { display: block } ${CSS_BY_SHAPE[shape]}</style>${markSvg}`,
            )
            await page.screenshot({
                path: path.join(PROJECT_DIRECTORY, outputPath),
                omitBackground: shape !== 'square',
            })
            console.log(outputPath)
        }
    } finally {
        await browser.close()
    }
}

generateIcons()
