import { parsePoints } from '@forcella/test/builders/progress';
import { createPoint } from '@forcella/test/builders/track';
import { importCoast } from '@forcella/test/database/importCoast';
import { createSquare, readAreaKinds } from '@forcella/test/database/readBaseFeatures';
import { createTemporaryStorage } from '@forcella/test/database/temporaryStorage';
import { afterAll, describe, expect, it } from 'vitest';

/** Runs north, so the sea lies east of it. */
const COAST = parsePoints('0,-9000 0,9000');
const BORDER = parsePoints('-2000,-7000 12000,-7000 12000,7000 -2000,7000 -2000,-7000');

/** Each shape is a square: its centre, half its width, and its elevation. The first match wins. */
function createRelief(shoreEastM, shapes) {
  return (eastM, northM) => {
    const shape = shapes.find(
      ([[x, y], radiusM]) => Math.max(Math.abs(eastM - x), Math.abs(northM - y)) < radiusM,
    );
    return shape ? shape[2] : eastM < shoreEastM ? 50 : 0;
  };
}

async function importCountry({ shoreEastM = 0, shapes = [], islands = [], fileEastM = 13_000 }) {
  const storage = await createTemporaryStorage();
  afterAll(storage.removeStorage);
  const { database, warning } = await importCoast(storage, {
    coastlines: [COAST, ...islands],
    countries: [{ borders: [BORDER] }],
    pathStarts: [[-1000, 0]],
    box: parsePoints('-10000,-10000 20000,10000'),
    elevation: {
      relief: createRelief(shoreEastM, shapes),
      southWest: [-3000, -8000],
      northEast: [fileEastM, 8000],
    },
  });
  afterAll(() => database.end());
  return {
    warning,
    isSea: async (point) => (await readAreaKinds(database, point)).includes('sea'),
  };
}

describe('an extract that omits islands', async () => {
  const { isSea, warning } = await importCountry({
    shapes: [
      [[3000, 0], 16, 0.1],
      [[3000, 2000], 200, -2],
      [[3000, -2000], 200, NaN],
      [[250, 0], 16, 1],
      [[560, 4000], 500, 3],
      [[8000, 0], 200, 0],
      [[8000, 0], 3000, 2],
    ],
  });

  it.each([
    ['an islet of one cell that is 0.1 m high', [3000, 0]],
    ['an island below sea level', [3000, 2000]],
    ['a void', [3000, -2000]],
    ['an islet 250 m off the coastline', [250, 0]],
    ['the near shore of an island 60 m off the coastline', [70, 4000]],
    ['a hollow at 0 m in an island', [8000, 0]],
  ])('has no sea on %s', async (_description, point) => {
    expect(await isSea(point)).toBe(false);
  });

  it('has no sea on any part of an island that spans several tiles', async () => {
    const offsetsM = Array.from({ length: 13 }, (_, index) => 499 * (index - 6));
    const points = offsetsM.flatMap((x) => offsetsM.map((y) => [8000 + x, y]));
    expect(await Promise.all(points.map(isSea))).not.toContain(true);
  });

  it.each(parsePoints('3200,0 4800,0 10,-2000'))('keeps the sea at %i,%i', async (...point) => {
    expect(await isSea(point)).toBe(true);
  });

  it('warns with a position on the largest island', async () => {
    const [, lat, lon] = warning.match(/not 0 m, such as at ([\d.]+), ([\d.]+)\. /).map(Number);
    const expected = createPoint([8000, 0]);
    expect([lat, lon]).toEqual([expect.closeTo(expected.lat, 1), expect.closeTo(expected.lon, 1)]);
  });
});

describe('elevation that ends within the boundary', async () => {
  const { isSea } = await importCountry({ fileEastM: 2000 });

  it('has sea where the file is', async () => {
    expect(await isSea([1800, 0])).toBe(true);
  });

  it.each([2100, 11_900])('has no sea beyond it, %i m off the coast', async (eastM) => {
    expect(await isSea([eastM, 0])).toBe(false);
  });
});

describe('elevation whose shores are offset from the coastlines', async () => {
  const { isSea, warning } = await importCountry({
    shoreEastM: 200,
    islands: [createSquare([3000, 0], 40)],
    shapes: [
      [[3060, 0], 40, 4],
      [[0, 2000], 150, NaN],
    ],
  });

  it.each([
    ['the mainland', [5, 0]],
    ['a void at the shore', [5, 2000]],
    ['a mapped islet', [3060, 0]],
  ])('has sea up to the coastline of %s', async (_description, point) => {
    expect(await isSea(point)).toBe(true);
  });

  it('reports no missing sea', () => {
    expect(warning).toMatch(/only inside complete national boundaries\. /);
  });
});

describe('round islets that the extract holds', async () => {
  const islets = Array.from({ length: 24 }, (_, index) => ({
    centre: [2000 + 1500 * (index % 6), -3000 + 1500 * Math.floor(index / 6)],
    radiusM: 15 + 7 * index,
  }));
  const { warning } = await importCountry({
    islands: islets.map(({ centre: [x, y], radiusM }) =>
      Array.from({ length: 33 }, (_, index) => {
        const angle = (2 * Math.PI * (index % 32)) / 32;
        return [x + radiusM * Math.cos(angle), y + radiusM * Math.sin(angle)];
      }),
    ),
    shapes: islets.map(({ centre, radiusM }) => [centre, radiusM + 30, 5]),
  });

  it('remove no sea', () => {
    expect(warning).toMatch(/only inside complete national boundaries\. /);
  });
});
