import type { PhoneOptions } from '../browser/openPhone';

export interface Variant extends PhoneOptions {
  locale: string;
  fontScale?: number;
}

const STANDARD_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 640 },
  safeAreaInsets: { top: 24, bottom: 0 },
};
const LARGE_PHONE = {
  viewport: { width: 430, height: 932 },
  safeAreaInsets: { top: 59, bottom: 34 },
};

export const VARIANTS: Record<string, Variant> = {
  light: { ...STANDARD_PHONE, locale: 'en-GB' },
  dark: { ...LARGE_PHONE, locale: 'it-IT', colorScheme: 'dark' },
  small: { ...SMALL_PHONE, locale: 'de-DE', fontScale: 1.3 },
};
