// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import type { Language } from '@forcella/core/model/language';
import { createInstance, type i18n, type TFunction } from 'i18next';
import type { DeviceService } from '../services/device/deviceService';
import { createObservable, type Observable } from '../stores/observable';
import type { Settings } from '../stores/settings/settingsStore';
import { de } from './de/messages';
import { en } from './en/messages';
import { createFormatter, type Formatter } from './formatter';
import { it } from './it/messages';
import { resolveLocale } from './resolveLocale';

/** Text and number formats for code outside React, such as speech and the notification. */
export interface Localization {
  language: Language;
  t: TFunction;
  formatter: Formatter;
}

export interface LocalizationStore extends Observable<Localization> {
  i18next: i18n;
}

export function createLocalizationStore(
  settings: Observable<Pick<Settings, 'locale' | 'units'>>,
  device: Pick<DeviceService, 'getLanguageTags'>,
): LocalizationStore {
  const i18next = createInstance();
  void i18next.init({
    resources: { de: { translation: de }, en: { translation: en }, it: { translation: it } },
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });

  function createLocalization(): Localization {
    const { language, locale } = resolveLocale(
      settings.getState().locale,
      device.getLanguageTags(),
    );
    if (i18next.language !== language) void i18next.changeLanguage(language);
    return {
      language,
      t: i18next.getFixedT(language),
      formatter: createFormatter(locale, settings.getState().units),
    };
  }

  const { getState, setState, subscribe } = createObservable(createLocalization());
  settings.subscribe(() => {
    const { locale, unitSystem } = getState().formatter;
    const next = createLocalization();
    if (next.formatter.locale !== locale || next.formatter.unitSystem !== unitSystem)
      setState(next);
  });
  return { getState, subscribe, i18next };
}
