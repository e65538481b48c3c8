import { type Language, LANGUAGES } from '@forcella/core/model/language';

const FALLBACK_LANGUAGE: Language = 'en';
const DEFAULT_LOCALES: Record<Language, string> = { de: 'de-DE', en: 'en-GB', it: 'it-IT' };

function findLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => language === languageTag.split('-')[0]);
}

/** Picks the app's language, and the user's regional variant of it for numbers and dates. */
export function resolveLocale(
  setting: Language | 'system',
  deviceLanguageTags: string[],
): { language: Language; locale: string } {
  const systemLanguage = deviceLanguageTags.map(findLanguage).find(Boolean) ?? FALLBACK_LANGUAGE;
  const language = setting === 'system' ? systemLanguage : setting;
  const deviceLocale = deviceLanguageTags.find((tag) => findLanguage(tag) === language);
  return { language, locale: deviceLocale ?? DEFAULT_LOCALES[language] };
}
