import { createTour } from '@forcella/test/builders/tour';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSearchText } from './searchText';
import { searchTours } from './searchTours';

function findNames(tours, filters) {
  const candidates = tours.map((tour) => ({ tour, searchText: createSearchText(tour) }));
  return searchTours(candidates, filters).map(({ tour }) => tour.name);
}

function searchNames(names, text) {
  return findNames(
    names.map((name, index) => createTour({ id: `t${index}`, name })),
    { text },
  );
}

describe('text search', () => {
  it.each([
    ['huette', 'Hütte'],
    ['hutte', 'Huette'],
    ['HÜTTE', 'Pfälzerhütte'],
    ['Hu\u0308tte', 'Hütte'],
    ['weisshorn', 'Weißhorn'],
    ['citta', 'Giro della città'],
    ['ivrea', 'Serra d’Ivrea'],
    ['tromso', 'Tromsø'],
    ['lysica', 'Łysica'],
    ['ΟΛΥΜΠΟΣ', 'Όλυμπος'],
    ['мусала', 'Връх Мусала'],
    ['ma', 'Steg - Malbun'],
    ['malb steg', 'Steg - Malbun'],
  ])('finds %s in %s', (text, name) => {
    expect(searchNames([name, 'Other'], text)).toEqual([name]);
  });

  it('matches a short term only at the start of a word', () => {
    expect(searchNames(['Almweg', 'Salmhof'], 'alm')).toEqual(['Almweg']);
  });

  it('finds a tour by its route number', () => {
    const tours = [createTour({ name: 'Predamala', routeNumber: '401A' })];
    expect(findNames(tours, { text: '401' })).toEqual(['Predamala']);
  });

  it('requires every term', () => {
    expect(searchNames(['Steg - Malbun', 'Steg - Vaduz'], 'steg vaduz')).toEqual(['Steg - Vaduz']);
  });

  it('survives any one wrong, missing, extra or transposed letter', () => {
    const name = 'galinakopf';
    fc.assert(
      fc.property(fc.nat(name.length - 2), fc.constantFrom(...'bcxyz'), (index, letter) => {
        const [before, after] = [name.slice(0, index), name.slice(index + 1)];
        const typos = [
          before + letter + after,
          before + after,
          before + letter + name.slice(index),
          before + after[0] + name[index] + after.slice(1),
        ];
        for (const typo of typos) expect(searchNames([name, 'Other'], typo)).toEqual([name]);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('corrects no term that has an exact match', () => {
    expect(searchNames(['Steg', 'Steig'], 'steg')).toEqual(['Steg']);
  });

  it.each(['%', '_', '東京'])('finds nothing from %s', (text) => {
    expect(searchNames(['Uetliberg'], text)).toEqual([]);
  });

  it('corrects no number', () => {
    expect(searchNames(['Weg 1234'], '1235')).toEqual([]);
  });
});

describe('rank', () => {
  it('weighs a rating by its count', () => {
    const tours = [
      createTour({ id: 'a', name: 'One vote', ratingAvg: 5, ratingCount: 1 }),
      createTour({ id: 'b', name: 'Many votes', ratingAvg: 4.6, ratingCount: 80 }),
    ];
    expect(findNames(tours, {})).toEqual(['Many votes', 'One vote']);
  });

  it('orders unrated tours by their highlights', () => {
    const tours = [
      createTour({ id: 'a', name: 'Valley' }),
      createTour({ id: 'b', name: 'Summit', highlights: ['Horn'] }),
    ];
    expect(findNames(tours, {})).toEqual(['Summit', 'Valley']);
  });
});
