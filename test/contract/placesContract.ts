import { getPlacesPath, MAX_PLACE_COUNT, placeListSchema } from '@forcella/core/api/places';
import { startHttpServer } from '@forcella/server/http/startHttpServer';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestApp } from '../builders/serverApp';
import { createPlaceRecord } from '../builders/place';
import { createPoint, ORIGIN } from '../builders/track';

export const CONTRACT_PLACES = [
  createPlaceRecord('hut', 'Pfälzer Hütte', [3000, 0], 'phone=+423 000 00 00 capacity=60'),
  createPlaceRecord('peak', 'Augstenberg', [400_000, 0]),
  createPlaceRecord('peak', 'Großer Rosskopf', [2000, 0]),
  createPlaceRecord('peak', 'Schönberg', [4000, 0]),
  createPlaceRecord('peak', 'Schönberg', [90_000, 0]),
  createPlaceRecord('stop', 'Schönberg', [500, 0]),
  createPlaceRecord('hut', 'Schönberghaus', [100, 0]),
  createPlaceRecord(
    'city',
    'Bolzano - Bozen',
    [0, 500_000],
    'name:de=Bozen name:it=Bolzano name:lld=Bulsan',
  ),
  createPlaceRecord('peak', 'Όλυμπος', [900_000, -600_000]),
  createPlaceRecord('village', 'Au', [30_000, 0]),
  createPlaceRecord('hut', 'Auzzo', [200, 0]),
  // More keys than one search reads, all of which sort before "Auzzo".
  ...Array.from({ length: 3000 }, (_, index) =>
    createPlaceRecord('stop', `Auweg ${index}`, [1000 + index * 50, 1000]),
  ),
];

/** What the app expects of the places API. `openRepository` must provide `CONTRACT_PLACES`. */
export function describePlacesContract(title, openRepository) {
  let server;

  async function searchPlaces(text, query = {}) {
    const response = await fetch(
      server.url + getPlacesPath({ text, near: ORIGIN, language: 'en', ...query }),
    );
    return placeListSchema.parse(await response.json()).places;
  }

  describe(title, () => {
    beforeAll(async () => {
      server = await startHttpServer(createTestApp({ placeRepository: await openRepository() }));
    });
    afterAll(() => server.close());

    it.each([
      ['pfalzer hutte', 'Pfälzer Hütte'],
      ['PFAELZERHUETTE', 'Pfälzer Hütte'],
      ['rosskopf grosser', 'Großer Rosskopf'],
      ['grosserrosskopf', 'Großer Rosskopf'],
      ['gr ro', 'Großer Rosskopf'],
      ['stenberg', 'Augstenberg'],
      ['augstneberg', 'Augstenberg'],
      ['ougstenberg', 'Augstenberg'],
      ['bulsan', 'Bolzano - Bozen'],
      ['b', 'Bolzano - Bozen'],
      ['ολιμπος', 'Όλυμπος'],
      ['au', 'Au'],
      ['auweg 2999', 'Auweg 2999'],
      ['mount augstenberg 2359 m', 'Augstenberg'],
      ['Augstenberg, Liechtenstein', 'Augstenberg'],
      ['Monte Augstenberg, Triesen, Liechtenstein', 'Augstenberg'],
      ['rosskopf hutte', 'Großer Rosskopf'],
    ])('finds %j as %j', async (text, name) => {
      expect((await searchPlaces(text))[0].name).toBe(name);
    });

    it.each(['', ' ', '%', '_', '|', "'; --", 'erg', 'matterhorn', 'rosskopf pfalzer'])(
      'finds nothing for %j',
      async (text) => {
        expect(await searchPlaces(text)).toEqual([]);
      },
    );

    it('weighs the match against importance and distance', async () => {
      const places = await searchPlaces('schonberg');
      expect(places.map(({ kind }) => kind)).toEqual(['peak', 'hut', 'stop', 'peak']);
    });

    it('ranks the nearer of two places of the same name first', async () => {
      const near = createPoint([90_000, 0]);
      expect((await searchPlaces('schonberg', { near }))[0]).toMatchObject(near);
    });

    it('finds a near hut among thousands of matches', async () => {
      const places = await searchPlaces('au');
      expect(places).toHaveLength(MAX_PLACE_COUNT);
      expect(places[1].name).toBe('Auzzo');
    });

    it('ranks by importance without near', async () => {
      expect((await searchPlaces('schonberg', { near: undefined })).at(-1).kind).toBe('stop');
    });

    it('gives the name in the requested language', async () => {
      expect((await searchPlaces('bolzano', { language: 'de' }))[0].name).toBe('Bozen');
    });

    it('gives what is mapped, and no field of the index', async () => {
      const response = await fetch(`${server.url}/places?q=pfalzer&near=&lang=`);
      expect((await response.json()).places).toEqual([
        {
          name: 'Pfälzer Hütte',
          kind: 'hut',
          ...createPoint([3000, 0]),
          phone: '+423 000 00 00',
          bedCount: 60,
        },
      ]);
    });

    it('forbids caching', async () => {
      expect((await fetch(`${server.url}/places?q=au`)).headers.get('Cache-Control')).toBe(
        'no-store',
      );
    });

    it.each([
      'q=a&near=91,0',
      'q=a&near=46',
      'q=a&lang=fr',
      'q=a&q=b',
      'text=a',
      `q=${'a'.repeat(101)}`,
    ])('refuses %s', async (query) => {
      expect((await fetch(`${server.url}/places?${query}`)).status).toBe(400);
    });
  });
}
