import { parsePoints } from '@forcella/test/builders/progress';
import { importCoast } from '@forcella/test/database/importCoast';
import { createSquare, readAreaKinds } from '@forcella/test/database/readBaseFeatures';
import { createTemporaryStorage } from '@forcella/test/database/temporaryStorage';
import { afterAll, describe, expect, it } from 'vitest';

/** Runs north, so the sea lies east of it. It has an inlet 4 m wide. */
const COAST = parsePoints('0,-9000 0,-2 -3000,-2 -3000,2 0,2 0,9000');
const BORDER = parsePoints('-5000,-5000 50000,-5000 50000,5000 -5000,5000 -5000,-5000');
const ISLAND = createSquare([30_000, 3000], 200);
const LAND_POINT = [-1000, 3000];
const SEA_POINT = [1000, 3000];
const NO_ZONE_REASON = 'no coast lies in a complete national boundary';

async function importCountry(overrides) {
  const storage = await createTemporaryStorage();
  afterAll(storage.removeStorage);
  const { database, warning } = await importCoast(storage, {
    coastlines: [COAST],
    countries: [{ borders: [BORDER], tags: { name: 'Marina' } }],
    pathStarts: [LAND_POINT],
    box: parsePoints('-10000,-20000 60000,20000'),
    ...overrides,
  });
  afterAll(() => database.end());
  return {
    warning,
    isSea: async (point, zoom) => (await readAreaKinds(database, point, zoom)).includes('sea'),
    readSeaRows: async () =>
      (await database.query(`SELECT ST_AsText(geom) FROM map_areas WHERE kind = 'sea'`)).rows,
  };
}

describe('a complete national boundary', async () => {
  const enclave = createSquare([10_000, 0], 2000);
  const inlandSea = createSquare([-4000, -3000], 500).toReversed();
  const { isSea, warning } = await importCountry({
    coastlines: [COAST, ISLAND, inlandSea],
    countries: [{ borders: [BORDER, enclave] }],
  });

  describe.each([9, 14])('at zoom %i', (zoom) => {
    it.each([
      ['off the coast', SEA_POINT],
      ['far from any coast', [49_000, 0]],
      ['in an inland sea', [-4000, -3000]],
    ])('has sea %s', async (_description, point) => {
      expect(await isSea(point, zoom)).toBe(true);
    });
  });

  it('has sea in a narrow inlet', async () => {
    expect(await isSea([-2900, 0])).toBe(true);
  });

  it.each([
    ['the shore', [-2, 3000]],
    ['an island', [30_000, 3000]],
    ['an enclave', [10_000, 0]],
    ['the area beyond the boundary', [1000, 6000]],
  ])('has no sea on %s', async (_description, point) => {
    expect(await isSea(point)).toBe(false);
  });

  it('warns that the rest of the sea needs --sea', () => {
    expect(warning).toMatch(/only inside complete national boundaries\. .* --sea$/);
  });
});

describe('a boundary that follows a foreign shore', async () => {
  const foreignShore = parsePoints('9000,5000 7000,1000 8000,-5000');
  const { isSea } = await importCountry({
    coastlines: [COAST, foreignShore],
    countries: [
      { borders: [foreignShore, parsePoints('8000,-5000 -5000,-5000 -5000,5000 9000,5000')] },
    ],
  });

  it('has sea up to that shore', async () => {
    expect([await isSea([6995, 1000]), await isSea([7005, 1000])]).toEqual([true, false]);
  });
});

describe('a country with one complete part and one cut part', async () => {
  const cutPart = ['55000,0 90000,0', '90000,0 90000,900', '90000,900 55000,0'].map(parsePoints);
  const { isSea } = await importCountry({ countries: [{ borders: [BORDER, ...cutPart] }] });

  it('has sea in the complete part', async () => {
    expect(await isSea(SEA_POINT)).toBe(true);
  });
});

describe('two countries, one with a reversed coastline', async () => {
  const { isSea, warning } = await importCountry({
    coastlines: [COAST, ISLAND.toReversed()],
    countries: [
      { borders: [BORDER], tags: { name: 'Marina' } },
      { borders: [createSquare([0, 7000], 3000)], tags: { name: 'Borealia' } },
    ],
    pathStarts: [LAND_POINT, [-1000, 7000]],
  });

  it('has sea in the other country', async () => {
    expect(await isSea([1000, 7000])).toBe(true);
  });

  it('names the country without sea', () => {
    expect(warning).toContain('is missing in Marina, where');
  });
});

describe.each([
  ['no boundary', { countries: [] }, NO_ZONE_REASON],
  ['an open boundary', { countries: [{ borders: [BORDER.slice(1)] }] }, NO_ZONE_REASON],
  [
    'a land_area relation',
    { countries: [{ borders: [BORDER], tags: { boundary: 'land_area' } }] },
    NO_ZONE_REASON,
  ],
  [
    'an enclave with an open boundary',
    { countries: [{ borders: [BORDER, createSquare([10_000, 0], 2000).slice(1)] }] },
    NO_ZONE_REASON,
  ],
  [
    'a boundary that the cutting tool completed',
    {
      coastlines: [COAST, ISLAND],
      countries: [{ borders: BORDER.slice(1).map((end, index) => [BORDER[index], end]) }],
      box: parsePoints('-10000,-20000 20000,20000'),
      cutArguments: ['--set-bounds', '--strategy=smart', '--option=types=any'],
    },
    NO_ZONE_REASON,
  ],
  ['no bounding box', { cutArguments: [] }, 'has no bounding box'],
  [
    'a coastline that lacks nodes',
    {
      coastlines: [parsePoints('0,-9000 0,0 70000,0 70000,900 0,900 0,9000')],
      cutArguments: ['--set-bounds', '--strategy=simple'],
    },
    'lack nodes',
  ],
  ['a coastline that ends', { coastlines: [COAST.slice(0, -1)] }, 'missing in Marina'],
  [
    'a gap of 1 m in a coastline',
    { coastlines: ['0,-9000 0,0', '0,1 0,9000'].map(parsePoints) },
    'missing in Marina',
  ],
  [
    'a reversed coastline through several cells',
    {
      coastlines: ['0,-9000 0,0', '45000,0 0,0', '45000,0 45000,9000'].map(parsePoints),
    },
    'missing in Marina',
  ],
  ['a reversed island', { coastlines: [COAST, ISLAND.toReversed()] }, 'missing in Marina'],
  [
    'crossing coastlines',
    { coastlines: [COAST, createSquare([0, 900], 200)] },
    'missing in Marina',
  ],
  ['a wholly reversed coast', { coastlines: [COAST.toReversed()] }, 'missing in Marina'],
  ['a lake that is mapped as an island', { coastlines: [ISLAND] }, 'missing in Marina'],
  [
    'a reversed island as the only land',
    { coastlines: [ISLAND.toReversed()], pathStarts: [[0, 9000]] },
    'missing in Marina',
  ],
])('an extract with %s', async (_description, overrides, expectedReason) => {
  const { readSeaRows, warning } = await importCountry(overrides);

  it('has no sea', async () => {
    expect(await readSeaRows()).toEqual([]);
  });

  it('warns with the reason and names --sea', () => {
    expect(warning).toMatch(new RegExp(`${expectedReason}.* --sea$`));
  });
});
