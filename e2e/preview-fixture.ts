import { translators } from '../src/locales/translators'
import { test as baseTest, expect } from '@playwright/test'

/** Development notices of react-native-web and Reanimated, and the panel's crash. */
const EXPECTED_MESSAGE_PATTERN =
    /useNativeDriver|props\.pointerEvents is deprecated|"shadow\*" style props|Reduced motion setting|Simulated crash/

function createPreviewDriver(page, language) {
    const phone = page.locator('#phone')
    const panel = page.locator('#panel')
    // Inactive tabs stay in the page, behind the active one.
    const activeElements = page.locator(':visible:not([aria-hidden="true"] *)')

    /** Clicks a button or checkbox of the hidden panel. */
    async function clickPanelControl(label) {
        const button = panel.getByRole('button', {
            name: label,
            exact: true,
            includeHidden: true,
        })
        await button
            .or(panel.getByLabel(label, { exact: true }))
            .dispatchEvent('click')
    }

    function getControl(label) {
        return phone
            .getByLabel(label, { exact: true })
            .and(activeElements)
            .last()
    }

    function waitUntilInteractive() {
        return page.waitForFunction(
            () => !document.querySelector('[data-testid="double-tap-blocker"]'),
        )
    }

    return {
        phone,
        t: translators[language].t,
        clickPanelControl,
        getControl,
        waitUntilInteractive,
        async loadPage() {
            await page.goto('/')
            // Without the panel below it, the app cannot be scrolled out of view.
            await page.addStyleTag({ content: '#panel { display: none }' })
        },
        async pressControl(label) {
            await getControl(label).waitFor()
            await waitUntilInteractive()
            await getControl(label).click()
        },
        getText: text =>
            phone.getByText(text, { exact: true }).and(activeElements).last(),
        /** Runs an action of the panel's Data group and waits until the app has restarted. */
        async runDataAction(label) {
            const launchCount = Number(
                await phone.getAttribute('data-launch-count'),
            )
            await clickPanelControl(label)
            await expect(phone).toHaveAttribute(
                'data-launch-count',
                String(launchCount + 1),
            )
        },
    }
}

/** `preview` opens a fresh install and fails the test on any console error or warning. */
export const test = baseTest.extend({
    preview: async ({ page, locale, colorScheme }, runTest) => {
        const consoleMessages = []
        page.on('pageerror', error => consoleMessages.push(error.message))
        page.on('console', message => {
            const isProblem = ['error', 'warning'].includes(message.type())
            if (isProblem && !EXPECTED_MESSAGE_PATTERN.test(message.text())) {
                consoleMessages.push(message.text())
            }
        })
        const preview = createPreviewDriver(page, locale === 'pl' ? 'pl' : 'en')
        await preview.loadPage()
        await preview
            .getControl(preview.t('common.tabs.Settings'))
            .waitFor({ timeout: 90_000 })
        if (colorScheme === 'light') {
            await preview.runDataAction('Switch theme')
        }

        await runTest(preview)

        expect(consoleMessages).toEqual([])
    },
})
