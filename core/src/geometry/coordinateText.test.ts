import { expect, it } from 'vitest';
import { formatCoordinate, parseCoordinate } from './coordinateText';

it.each([
  '46.5, 11.25',
  '46.5,11.25',
  ' 46,5 \u00a011,25\n',
  '46,5; 11,25',
  '46,5, 11,25',
  '46,5,11,25',
  '(46.5, 11.25)',
  '46,5° N, 11,25° E',
  'n46.5 e11.25',
  "N 46° 30.000' E 011° 15.000'",
  '46°30\'00.0"N 11°15\'00.0"E',
])('reads %j', (text) => {
  expect(parseCoordinate(text)).toEqual({ lat: 46.5, lon: 11.25 });
});

it.each(['-0.5, -6.25', '−0,5 −6,25', "0°30'S 6°15'W"])('reads %j as south and west', (text) => {
  expect(parseCoordinate(text)).toEqual({ lat: -0.5, lon: -6.25 });
});

it.each(['', '46.5', '46,5', '46,5,11', '91, 11', '46 181', '46N 11O', '-46S 11E', "46°61' 11°"])(
  'refuses %j',
  (text) => expect(parseCoordinate(text)).toBeNull(),
);

it('reads what it formats', () => {
  const coordinate = { lat: 57.50712, lon: -6.18311 };
  expect(parseCoordinate(formatCoordinate(coordinate))).toEqual(coordinate);
});
