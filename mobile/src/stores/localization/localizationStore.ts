// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { createObservable, type Observable } from '../../events/observable';
import { de } from '../../i18n/de/messages';
import { en } from '../../i18n/en/messages';
import { createFormatter } from '../../i18n/formatter';
import { it } from '../../i18n/it/messages';
import type { Localization } from '../../i18n/localization';
import { resolveLocale } from '../../i18n/resolveLocale';
import type { DeviceService } from '../../services/device/deviceService';
import type { Settings } from '../settings/settingsStore';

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
