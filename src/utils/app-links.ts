import appConfig from '../../app.json'

export const AUTHOR_EMAIL = appConfig.authorEmail

/** The store's app opens its own https links, and a browser does on a phone without it. */
export function buildStoreUrl(platform: string): string {
    return platform === 'ios'
        ? `https://apps.apple.com/app/id${appConfig.appStoreId}?action=write-review`
        : `https://play.google.com/store/apps/details?id=${appConfig.applicationId}`
}

export function buildMailUrl(appVersion: string): string {
    const subject = `${appConfig.displayName} ${appVersion}`
    return `mailto:${AUTHOR_EMAIL}?subject=${encodeURIComponent(subject)}`
}
