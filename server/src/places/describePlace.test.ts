import { createPlaceRecord } from '@forcella/test/builders/place';
import { expect, it } from 'vitest';

const describeHut = (tagText) => createPlaceRecord('hut', 'Hut', [0, 0], tagText);

it.each([
  ['website=www.hut.example', 'https://www.hut.example/'],
  ['contact:website=http://hut.example/a;http://b.example', 'http://hut.example/a'],
  ['website=javascript:alert(1)', undefined],
  ['website=intent://hut.example', undefined],
  ['website=none', undefined],
])('reads %s as the website %s', (tagText, website) => {
  expect(describeHut(tagText).website).toBe(website);
});

it('takes the first of several phone numbers', () => {
  expect(describeHut('phone=+39 0000 111111; +39 0000 222222').phone).toBe('+39 0000 111111');
});

it.each([
  ['winter_room=yes', true],
  ['winter_room=no', false],
  ['', undefined],
])('reads %j as hasWinterRoom %s', (tagText, expected) => {
  expect(describeHut(tagText).hasWinterRoom).toBe(expected);
});

it('searches other names, but not tags about the name', () => {
  expect(describeHut('alt_name=Baita;Cabane name:etymology=Smith').searchText).toBe(
    '| hut | baita | cabane |',
  );
});
