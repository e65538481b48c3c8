import { readFileSync } from 'node:fs';
import { getPremiumTileSet } from '@forcella/core/api/serverInfo';
import { getTilePath, TILE_SETS } from '@forcella/core/api/tileSets';
import { getTileAddress } from '@forcella/core/geometry/tiles';
import { ACTIVITIES, getRoutingProfile } from '@forcella/core/model/activity';
import { ORIGIN } from '@forcella/test/builders/track';
import { afterAll, describe, expect, it } from 'vitest';
import { SAMPLE_FILES, SAMPLE_PREMIUM_MAP } from '../sample-region/sampleFiles';
import { readSampleGraph } from './sampleGraph';
import { startFakeServer } from './startFakeServer';
import { SAMPLE_TOURS } from './tours/createSampleTours';
import { traceItinerary } from './traceItinerary';

const server = await startFakeServer();
afterAll(server.close);
const graph = await readSampleGraph();

it.each(Object.entries({ ...TILE_SETS, premium: getPremiumTileSet(SAMPLE_PREMIUM_MAP) }))(
  'serves a %s tile at the centre of the sample region',
  async (_, tileSet) => {
    const response = await fetch(
      server.url + getTilePath(tileSet, getTileAddress(ORIGIN, tileSet.maxZoom)),
    );
    await response.arrayBuffer();
    expect(response.status).toBe(200);
  },
);

describe('the sample paths', () => {
  const { ways } = JSON.parse(readFileSync(SAMPLE_FILES.network, 'utf8'));

  it.each([
    ['sacGrade', [1, 2, 3, 4, 5, 6]],
    ['mtbGrade', [0, 1, 2, 3, 4, 5, 6]],
    ['isViaFerrata', [true]],
  ])('include %s %j', (key, values) => {
    expect(ways.map(({ attributes }) => attributes[key])).toEqual(expect.arrayContaining(values));
  });

  it('meet in at least 40 junctions', () => {
    const vertices = ways
      .flatMap(({ positions }) => positions)
      .map(([lon, lat]) => graph.findNearestVertex({ lat, lon }, () => true));
    expect(new Set(vertices.filter(({ edges }) => edges.length > 2)).size).toBeGreaterThanOrEqual(
      40,
    );
  });
});

describe('the sample tours', () => {
  it('cover every activity', () => {
    expect(new Set(SAMPLE_TOURS.map(({ activity }) => activity))).toEqual(new Set(ACTIVITIES));
  });

  it('are easy only on ways up to T1 and S1', () => {
    const hasHarderWay = ({ via, activity }) =>
      traceItinerary(graph, via, getRoutingProfile(activity)).ways.some(
        (way) => way.sacGrade > 1 || way.mtbGrade > 1,
      );
    expect(
      SAMPLE_TOURS.filter(({ difficulty }) => difficulty === 'easy').filter(hasHarderWay),
    ).toEqual([]);
  });
});
