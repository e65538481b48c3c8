import type { Language } from '@forcella/core/model/language';
import type { TFunction } from 'i18next';
import type { Formatter } from './formatter';

/** Text and number formats for code outside React, such as speech and the notification. */
export interface Localization {
  language: Language;
  t: TFunction;
  formatter: Formatter;
}

export type TextFormatters = Pick<Localization, 't' | 'formatter'>;
