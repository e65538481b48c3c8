import { resolveLocale } from './resolveLocale';

it('takes the first supported language of the system', () => {
  expect(resolveLocale('system', ['fr-CH', 'it-CH', 'de-CH'])).toEqual({
    language: 'it',
    locale: 'it-CH',
  });
});

it('falls back to English', () => {
  expect(resolveLocale('system', ['sl-SI'])).toEqual({ language: 'en', locale: 'en-GB' });
});

it('prefers the setting to the system', () => {
  expect(resolveLocale('de', ['en-US'])).toEqual({ language: 'de', locale: 'de-DE' });
});
