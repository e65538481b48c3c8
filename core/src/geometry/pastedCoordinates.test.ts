import { expect, it } from 'vitest';
import { findPastedCoordinates } from './pastedCoordinates';
import { getDistanceM } from './sphere';

const SUMMIT = { lat: 47.16667, lon: 9.56083 };

// The grid values are those of PostGIS's ST_Transform.
it.each([
  '47.16667, 9.56083',
  '47°10′00″N 9°33′39″E',
  'N47 10.000 E9 33.650',
  'N 47° 10.000 E 009° 33.650',
  '47 10 00 N 9 33 39 E',
  'Lat: 47.16667, Lon: 9.56083',
  'geo:47.16667,9.56083?z=15',
  'geo:0,0?q=47.16667,9.56083(Summit)',
  'https://www.google.com/maps/@47.16667,9.56083,15z',
  'https://www.google.com/maps/place/A/@47.2,9.5,15z/data=!3m1!8m2!3d47.16667!4d9.56083!16s',
  'https://maps.google.com/?q=47.16667%2C9.56083',
  'https://maps.apple.com/?sll=47.2,9.5&ll=47.16667,9.56083&q=Pin',
  'https://www.openstreetmap.org/?mlat=47.16667&mlon=9.56083#map=12/47.2/9.5',
  'https://www.openstreetmap.org/#map=16/47.16667/9.56083',
  'My position: 47.16667, 9.56083\n450 m north of Gafadura\nAltitude: 2,123 m',
  '32T 542505 5223838',
  "2'760'886 / 1'226'143",
  '760886, 226143',
])('reads %j', (text) => {
  expect(findPastedCoordinates(text).map((found) => getDistanceM(found, SUMMIT) < 3)).toEqual([
    true,
  ]);
});

it('offers east and west for the hemisphere O', () => {
  expect(findPastedCoordinates('46° 30′ N, 11° 15′ O')).toEqual([
    { lat: 46.5, lon: 11.25 },
    { lat: 46.5, lon: -11.25 },
  ]);
});

it.each(['lat=57.5&lon=-6.25', 'https://maps.example/@57.5,-6.25,9z'])(
  'keeps the sign in %j',
  (text) => {
    expect(findPastedCoordinates(text)).toEqual([{ lat: 57.5, lon: -6.25 }]);
  },
);

it.each([
  '',
  'Sentiero 401',
  'Weg 1.5, 2.5 km',
  'https://maps.example/AbC',
  'geo:91.5,9.5',
  'Lat 57.5071 Lon 6.1831 W',
])('finds none in %j', (text) => {
  expect(findPastedCoordinates(text)).toEqual([]);
});
