import { getPremiumTileSet } from '@forcella/core/api/serverInfo';
import { getTilePath, TILE_SETS } from '@forcella/core/api/tileSets';
import { getTileAddress, getTileRange, listTiles } from '@forcella/core/geometry/tiles';
import { connectEdge } from '@forcella/core/junctions/pathGraph';
import { decodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import { ACTIVITIES, getRoutingProfile } from '@forcella/core/model/activity';
import { ORIGIN } from '@forcella/test/builders/track';
import { FAKE_PURCHASE_PROOF } from '@forcella/test/fakes/fakePurchaseProof';
import { afterAll, describe, expect, it } from 'vitest';
import { getSquareBounds, MAPPED_RADIUS_M } from '../sample-region/plane';
import { SAMPLE_PREMIUM_MAP } from '../sample-region/sampleFiles';
import { readSampleTiles } from './sampleTiles';
import { startFakeServer } from './startFakeServer';
import { SAMPLE_TOURS } from './tours/createSampleTours';
import { traceItinerary } from './traceItinerary';

const server = await startFakeServer();
afterAll(server.close);
const tokenResponse = await fetch(`${server.url}/premium-token`, {
  method: 'POST',
  headers: { 'Content-Type': 'application/json' },
  body: JSON.stringify(FAKE_PURCHASE_PROOF),
});
const { token } = await tokenResponse.json();
const sources = await readSampleTiles();

it.each(Object.entries({ ...TILE_SETS, premium: getPremiumTileSet(SAMPLE_PREMIUM_MAP) }))(
  'serves a %s tile at the centre of the sample region',
  async (_, tileSet) => {
    const response = await fetch(
      server.url + getTilePath(tileSet, getTileAddress(ORIGIN, tileSet.maxZoom)),
      { headers: { Authorization: `Bearer ${token}` } },
    );
    await response.arrayBuffer();
    expect(response.status).toBe(200);
  },
);

describe('the sample paths', async () => {
  const range = getTileRange(getSquareBounds(MAPPED_RADIUS_M), TILE_SETS.junctions.maxZoom);
  const contents = await Promise.all(
    listTiles(range).map((address) => sources.junctions.getTile(address)),
  );
  const edges = contents.flatMap((bytes) => (bytes ? decodeJunctionTile(bytes).edges : []));

  it.each([
    ['sacGrade', [1, 2, 3, 4, 5, 6]],
    ['mtbGrade', [0, 1, 2, 3, 4, 5, 6]],
    ['isViaFerrata', [true]],
  ])('include %s %j', (key, values) => {
    expect(edges.map(({ way }) => way[key])).toEqual(expect.arrayContaining(values));
  });

  it('meet in at least 40 junctions', () => {
    const nodes = new Map();
    edges.forEach((edge) => connectEdge(edge, nodes));
    expect(
      [...nodes.values()].filter(({ branches }) => branches.length > 2).length,
    ).toBeGreaterThanOrEqual(40);
  });
});

describe('the sample tours', () => {
  it('cover every activity', () => {
    expect(new Set(SAMPLE_TOURS.map(({ activity }) => activity))).toEqual(new Set(ACTIVITIES));
  });

  it('are easy only on ways up to T1 and S1', async () => {
    for (const { via, activity } of SAMPLE_TOURS.filter(
      ({ difficulty }) => difficulty === 'easy',
    )) {
      const { ways } = await traceItinerary(sources, via, getRoutingProfile(activity));
      expect(ways.filter((way) => way.sacGrade > 1 || way.mtbGrade > 1)).toEqual([]);
    }
  });
});
