import { describe, expect, it } from 'vitest';
import { runToCompletion } from '../tasks/slicedTask';
import { createPlaceSearchText } from './placeRecord';
import { searchPlaces } from './rankPlaces';

const PLACES = ['Palon', 'Sankt Mamerten', 'Rifugio Maranza', 'Cima Verde', 'Val Verde'].map(
  (name) => ({ name, lat: 46, lon: 11, importance: 0, searchText: createPlaceSearchText([name]) }),
);

function findNames(text) {
  return runToCompletion(searchPlaces(PLACES, text)).map(({ name }) => name);
}

describe('searchPlaces', () => {
  it.each([
    ['cima palon', 'Palon'],
    ['Palon 2090 m', 'Palon'],
    ['St. Mamerten', 'Sankt Mamerten'],
    ['Maranza Hütte', 'Rifugio Maranza'],
  ])('ignores the generic terms of "%s" to find %s', (text, expectedName) => {
    expect(findNames(text)).toEqual([expectedName]);
  });

  it('requires a generic term when a name matches all terms', () => {
    expect(findNames('cima verde')).toEqual(['Cima Verde']);
  });

  it.each(['palon maranza', 'lake hut'])('finds nothing for "%s"', (text) => {
    expect(findNames(text)).toEqual([]);
  });
});
