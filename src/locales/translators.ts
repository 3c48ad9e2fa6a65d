// Hermes has no Intl.PluralRules, without which i18next uses English plural forms for Polish.
import 'intl-pluralrules'

import { en } from './en'
import { pl } from './pl'
import type { Language, Settings } from '../models/settings'
import { createInstance, type i18n } from 'i18next'

function createTranslator(language: Language): i18n {
    const translator = createInstance()
    translator.init({
        lng: language,
        fallbackLng: 'en',
        resources: { en: { translation: en }, pl: { translation: pl } },
        initAsync: false,
        // React Native renders plain text, so HTML escapes would be visible.
        interpolation: { escapeValue: false },
    })
    return translator
}

export const translators: Record<Language, i18n> = {
    en: createTranslator('en'),
    pl: createTranslator('pl'),
}

export function resolveLanguage(
    setting: Settings['language'],
    systemLanguageCode: string,
): Language {
    if (setting !== 'system') {
        return setting
    }
    return systemLanguageCode === 'pl' ? 'pl' : 'en'
}
