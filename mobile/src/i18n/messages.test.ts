import { de } from './de/messages';
import { en } from './en/messages';
import { it as italian } from './it/messages';

function listPlaceholders(messages, path = '') {
  if (typeof messages === 'string')
    return (messages.match(/\{\{\w+/g) ?? []).map((name) => path + name);
  return Object.entries(messages).flatMap(([key, value]) =>
    listPlaceholders(value, `${path}${key}.`),
  );
}

it.each([
  ['German', de],
  ['Italian', italian],
])('has the English placeholders in every %s message', (_, messages) => {
  expect(new Set(listPlaceholders(messages))).toEqual(new Set(listPlaceholders(en)));
});
