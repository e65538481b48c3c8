import { getBounds } from '@forcella/core/geometry/bounds';
import { getHikeGrade } from '@forcella/core/ways/difficulty';
import { parseTags } from '@forcella/test/builders/osm';
import { parsePoints } from '@forcella/test/builders/progress';
import { createPoint } from '@forcella/test/builders/track';
import { importFixture } from '@forcella/test/database/importFixture';
import { afterAll, describe, expect, it } from 'vitest';
import { wayImportStep } from './wayImportStep';
import { readWaysWithin } from './wayTable';

const ROUTE_TAGS = parseTags('type=route route=hiking cai_scale=EEA');

const region = await importFixture(
  {
    ways: [
      ['0,0 100,0', 'highway=path name=approach sac_scale=mountain_hiking'],
      ['100,0 200,0', 'highway=via_ferrata name=wall'],
      ['0,100 200,100', 'highway=path name=undivided sac_scale=mountain_hiking'],
    ].map(([points, tags]) => ({ points: parsePoints(points), tags: parseTags(tags) })),
    relations: [[1, 2], [3]].map((members) => ({ members, tags: ROUTE_TAGS })),
  },
  [wayImportStep],
);
afterAll(region.removeStorage);

describe('wayImportStep', () => {
  it('limits the grade of an EEA route to its via ferrata only where that is mapped', async () => {
    const bounds = getBounds(parsePoints('-50,-50 250,150').map((point) => createPoint(point)));
    const ways = await readWaysWithin(region.database, bounds);
    expect(Object.fromEntries(ways.map(({ way }) => [way.name, getHikeGrade(way)]))).toEqual({
      approach: 'T2',
      wall: 'viaFerrata',
      undivided: 'viaFerrata',
    });
  });
});
