// Hermes has no Intl.PluralRules, and without it i18next silently knows only "one" and "other".
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { LANGUAGES, LANGUAGE_TAGS, type Language } from '@shiftlark/core/account/types';
import { TRANSLATIONS } from './locales';

/** The first of the phone's languages that the app speaks. */
export function pickLanguage(languageTags: readonly string[]): Language {
  const spoken = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.split('-')[0]?.toLowerCase()),
  );
  return spoken[0] ?? 'en';
}

/** Ready at once, and free of React, since notifications are worded with no screen mounted. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    // Words take the plural rules of the tag that they are filed under, so "pt" is sent on to "pt-PT".
    fallbackLng: Object.fromEntries(LANGUAGES.map((code) => [code, [LANGUAGE_TAGS[code]]])),
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map((code) => [LANGUAGE_TAGS[code], { translation: TRANSLATIONS[code] }]),
    ),
    // Words only ever land in native text views, where nothing is markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
