import { METERS_PER_DEGREE } from '@forcella/core/geometry/sphere';
import { createWay } from '@forcella/test/builders/junctionTiles';
import { createPoint, createTrack, ORIGIN } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { convertRelation } from './convertRelation';

const LANDMARKS = [
  { ...createPoint([100, 0]), kind: 'town', name: 'Aldein', ele: null },
  { ...createPoint([-40, 0]), kind: 'parking', name: 'Parkplatz Kirche', ele: null },
  { ...createPoint([0, -300]), kind: 'busStop', name: 'Post', ele: null },
  { ...createPoint([30, 2000]), kind: 'hut', name: 'Lärchenhütte', ele: 1400 },
  { ...createPoint([0, 2500]), kind: 'saddle', name: 'Kreuzjoch', ele: null },
  { ...createPoint([0, 3000]), kind: 'peak', name: 'Weißhorn', ele: 1612 },
  { ...createPoint([400, 1500]), kind: 'peak', name: 'Schwarzhorn', ele: 1900 },
];

function createMember(fromNorthM, toNorthM, attributes) {
  return {
    role: '',
    attributes: createWay(attributes),
    line: createTrack(
      [
        [0, fromNorthM],
        [0, toNorthM],
      ],
      500,
    ),
  };
}

const WAYS = [
  createMember(0, 2000, { kind: 'track' }),
  createMember(2000, 3000, { kind: 'path', sacGrade: 3 }),
];

function convertHike({
  tags = {},
  ways = WAYS,
  getElevationM = (northM) => 1000 + northM / 5,
} = {}) {
  const getElevations = async (line) =>
    line.map(({ lat }) => getElevationM((lat - ORIGIN.lat) * METERS_PER_DEGREE));
  return convertRelation(
    { id: '7', tags: { route: 'hiking', name: 'Gipfelweg', ...tags }, ways, landmarks: LANDMARKS },
    { getElevations },
  );
}

describe('convertRelation', () => {
  it('computes the statistics and invents no rating', async () => {
    expect(await convertHike()).toMatchObject({
      id: 'osm-7',
      distanceM: 3000,
      ascentM: 600,
      descentM: 0,
      ratingCount: 0,
    });
  });

  it('lists the highlights on the line in their order', async () => {
    expect((await convertHike()).highlights).toEqual(['Lärchenhütte', 'Kreuzjoch', 'Weißhorn']);
  });

  it('runs in the direction of its name', async () => {
    expect(await convertHike({ tags: { name: 'Weisshorn - Aldein Post' } })).toMatchObject({
      startName: 'Weißhorn',
      descentM: 600,
    });
  });

  it('names a way once while the itinerary stays on it', async () => {
    const ways = [createMember(0, 3000, { name: 'Almweg' })];
    expect((await convertHike({ ways })).description.en.match(/Almweg/g)).toHaveLength(1);
  });

  it('uses translated names', async () => {
    const { name } = await convertHike({ tags: { 'name:it': 'Via della cima' } });
    expect(name).toEqual({ de: 'Gipfelweg', en: 'Gipfelweg', it: 'Via della cima' });
  });

  it.each([
    [{ ref: '401' }, 'Trail 401: Aldein – Weißhorn'],
    [{ name: '13' }, 'Trail 13: Aldein – Weißhorn'],
    [{ from: 'Aldein Post', to: 'Gipfel' }, 'Aldein Post – Gipfel'],
    [{ route: 'piste', 'piste:type': 'skitour' }, 'Ski tour Aldein – Weißhorn'],
  ])('names a route with only %j "%s"', async (tags, expectedName) => {
    expect((await convertHike({ tags: { name: undefined, ...tags } })).name.en).toBe(expectedName);
  });

  it('lists a hiking route over a via ferrata as climbing', async () => {
    const ways = [WAYS[0], createMember(2000, 3000, { isViaFerrata: true })];
    expect((await convertHike({ ways })).activity).toBe('climbing');
  });

  it.each([
    [300, 'easy'],
    [700, 'medium'],
    [1287, 'hard'],
  ])('rates 18 km of track with %i m of ascent as %s', async (ascentM, expectedDifficulty) => {
    const { difficulty } = await convertHike({
      tags: { route: 'mtb' },
      ways: [createMember(0, 18_000, { kind: 'track' })],
      getElevationM: (northM) => 500 + (northM / 18_000) * ascentM,
    });
    expect(difficulty).toBe(expectedDifficulty);
  });

  it('makes keywords of the paths and places on the line', async () => {
    const ways = [createMember(0, 2000, { name: 'Fürstensteig' })];
    expect((await convertHike({ ways })).keywords).toEqual(['Fürstensteig', 'Aldein']);
  });

  it('calls a short one-way route to a summit a segment', async () => {
    expect((await convertHike()).category).toBe('segment');
  });

  it.each([
    ['Gratweg', 'route'],
    ['Aldein - Hochalm', 'segment'],
  ])('categorizes the one-way hike "%s" of 3.5 hours as a %s', async (name, category) => {
    const tour = await convertHike({ tags: { name }, ways: [createMember(0, 4500)] });
    expect(tour.durationMin).toBeCloseTo(210, -1);
    expect(tour.category).toBe(category);
  });

  it('states the season of a closure', async () => {
    const closures = [{ mode: 'foot', firstDay: '12-15', lastDay: '04-30', weekdays: null }];
    const { description } = await convertHike({ ways: [createMember(0, 2000, { closures })] });
    expect(description.en).toContain('closed at times: 15 December – 30 April.');
  });

  it('does not climb the mountain above a tunnel', async () => {
    const ways = [createMember(0, 2000, { kind: 'track', isTunnel: true })];
    const { ascentM } = await convertHike({
      ways,
      getElevationM: (northM) => 2000 - Math.abs(northM - 1000),
    });
    expect(ascentM).toBe(0);
  });

  it.each([
    [{ route: 'foot' }, 'walking'],
    [{ route: 'mtb' }, 'mountainBiking'],
    [{ route: 'bicycle' }, 'cycling'],
    [{ route: 'bicycle', 'bicycle:type': 'road' }, 'roadCycling'],
    [{ route: 'running' }, 'running'],
    [{ route: 'nordic_walking' }, 'nordicWalking'],
    [{ route: 'via_ferrata' }, 'climbing'],
    [{ route: 'piste', 'piste:type': 'skitour' }, 'skiTouring'],
    [{ route: 'ski', 'piste:type': 'nordic' }, 'crossCountrySkiing'],
  ])('maps %j to %s', async (tags, expectedActivity) => {
    expect((await convertHike({ tags })).activity).toBe(expectedActivity);
  });

  it.each([
    { route: 'piste', 'piste:type': 'downhill' },
    { name: 'Aldein - fixme' },
    { fixme: 'continue' },
    { state: 'proposed' },
    { distance: '12' },
    { distance: '3.2', roundtrip: 'yes' },
    { 'network:type': 'node_network' },
  ])('skips a route with %j', async (tags) => {
    expect(await convertHike({ tags })).toBeUndefined();
  });

  it('skips a route that leaves the elevation data', async () => {
    expect(
      await convertHike({ getElevationM: (northM) => (northM < 2000 ? 1000 : undefined) }),
    ).toBeUndefined();
  });

  it.each([
    ['en', 'This 3 km hike starts in Aldein and ends on the summit of Weißhorn (1,612 m).'],
    ['en', 'Expect 2 km on forest and farm tracks and 1 km on trails.'],
    ['en', 'It applies to 1 km in all, beginning after 2 km.'],
    ['de', 'Diese Wanderung beginnt in Aldein und endet nach 3 km auf dem Weißhorn (1.612 m).'],
    [
      'de',
      'Wegverlauf:\n• 2 km: Lärchenhütte (1.400 m)\n• 2,5 km: Kreuzjoch (Sattel)\n• 3 km: Weißhorn',
    ],
    ['de', 'Das Auto lässt du auf dem Parkplatz „Kirche“, direkt am Start.'],
    ['en', 'get off at the bus stop “Post” 300 m from the start.'],
    ['en', 'There is no stop near the end; going back the same way adds 3 km.'],
    ['it', 'Punti di ristoro: Lärchenhütte.'],
    ['it', 'Questa escursione inizia ad Aldein e termina dopo 3 km sulla cima Weißhorn'],
    ['it', 'La difficoltà massima rilevata è T3 sulla scala CAS'],
  ])('writes in %s: %s', async (language, sentence) => {
    const { description } = await convertHike();
    expect(description[language].replaceAll('\u00a0', ' ')).toContain(sentence);
  });

  it('says that an ungraded trail may be harder', async () => {
    const { description } = await convertHike({ ways: [createMember(0, 2000, { kind: 'path' })] });
    expect(description.en).toContain('it may be harder than shown');
  });
});

describe('tags of the relation', () => {
  const ways = [createMember(0, 3000, { kind: 'path', sacGrade: 1 })];

  it.each([
    ['E', 'easy'],
    ['EE', 'hard'],
    ['EEA:F', 'hard'],
  ])('rates a T1 path with cai_scale=%s as %s', async (grade, expectedDifficulty) => {
    const { difficulty } = await convertHike({
      ways,
      tags: { cai_scale: grade },
      getElevationM: () => 1000,
    });
    expect(difficulty).toBe(expectedDifficulty);
  });

  it('describes the CAI grade in place of an easier SAC grade', async () => {
    const { description } = await convertHike({ ways, tags: { cai_scale: 'EEA:F' } });
    expect(description.en).toMatch(/EEA: only for experienced hikers with via ferrata equipment.$/);
  });

  it.each([
    ['401A', '401A'],
    ['SV', undefined],
  ])('reads ref=%s as the route number %s', async (ref, expectedNumber) => {
    expect((await convertHike({ tags: { ref } })).routeNumber).toBe(expectedNumber);
  });

  it('cuts a long name after a word', async () => {
    const { name } = await convertHike({ tags: { name: 'Sentiero lungo, '.repeat(6) } });
    expect(name.it).toBe(`${'Sentiero lungo, '.repeat(4)}Sentiero…`);
  });
});
