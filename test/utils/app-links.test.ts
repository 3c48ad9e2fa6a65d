import { buildStoreUrl } from '../../src/utils/app-links'

it('links to Google Play on Android', () => {
    expect(buildStoreUrl('android')).toBe(
        'https://play.google.com/store/apps/details?id=app.dropless',
    )
})
