import { getTileAddress } from '@forcella/core/geometry/tiles';
import { decodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import { listJunctionTiles } from '@forcella/core/junctions/tilesAlongTrack';
import { listManeuvers } from '@forcella/test/builders/junctionTiles';
import { parseTags } from '@forcella/test/builders/osm';
import { createRoute, parsePoints } from '@forcella/test/builders/progress';
import { createPoint } from '@forcella/test/builders/track';
import { importFixture } from '@forcella/test/database/importFixture';
import { afterAll, describe, expect, it } from 'vitest';
import { wayImportStep } from '../ways/wayImportStep';
import { junctionImportStep } from './junctionImportStep';
import { createJunctionTileSource } from './junctionTileSource';

function createWay(points: string, tags = {}) {
  return { points: parsePoints(points), tags: { highway: 'path', ...tags } };
}

function createHikingRoute(network: string, ref: string) {
  return { members: [1], tags: { type: 'route', route: 'hiking', network, ref, cai_scale: 'EE' } };
}

const region = await importFixture(
  {
    nodes: [
      { point: [600, 3000], tags: { natural: 'saddle', name: 'Forcella' } },
      { point: [300, 6000], tags: { ladder: 'yes' } },
      { point: [0, 9000], tags: { highway: 'bus_stop', name: 'Post', ele: '1,234 m' } },
      { point: [1, 9000], tags: { natural: 'spring' } },
      { point: [2, 9000], tags: { natural: 'spring', drinking_water: 'no' } },
      { point: [3, 9000], tags: { amenity: 'parking', access: 'private' } },
    ],
    ways: [
      createWay('300,0 300,300', { name: 'Höhenweg' }),
      createWay('0,0 300,0 600,0'),
      createWay('0,1000 300,1000 300,1300', { bridge: 'yes' }),
      createWay('200,1100 400,900'),
      createWay('0,2000 300,2000', { sac_scale: 'demanding_mountain_hiking' }),
      createWay('300,2000 600,2000', { sac_scale: 'alpine_hiking' }),
      createWay('600,2000 900,2000', { via_ferrata_scale: '2' }),
      createWay('0,3000 900,3000'),
      {
        points: parsePoints('300,3010 310,3010 310,3020 300,3010'),
        tags: { tourism: 'alpine_hut', name: 'Rifugio' },
      },
      createWay('0,4000 300,4000 300,4300'),
      createWay('300,4000 400,4000', { highway: 'service', service: 'driveway' }),
      createWay('300,5000 315,4985 330,5000 315,5015 300,5000', {
        highway: 'tertiary',
        junction: 'roundabout',
      }),
      createWay('0,5000 300,5000', { highway: 'tertiary' }),
      createWay('330,5000 600,5000', { highway: 'tertiary' }),
      createWay('280,6000 300,6000 320,6000'),
      {
        points: parsePoints('-5000,12000 5000,12000 0,22000 -5000,12000'),
        tags: parseTags(
          'boundary=protected_area protect_class=14 access:conditional=no @ (Dec 15-Apr 30)',
        ),
      },
    ],
    relations: [createHikingRoute('iwn', 'E5'), createHikingRoute('lwn', 'O401')],
  },
  [wayImportStep, junctionImportStep],
);
const source = createJunctionTileSource(region.database, {
  getElevations: async (points) => points.map(() => 1000),
});
afterAll(region.removeStorage);

async function fetchManeuvers(points: string) {
  const tiles = await Promise.all(
    listJunctionTiles(createRoute(points).track).map((address) => source.getTile(address)),
  );
  return listManeuvers(points, tiles.filter(Boolean).map(decodeJunctionTile));
}

async function fetchTile(point) {
  return decodeJunctionTile(await source.getTile(getTileAddress(createPoint(point), 14)));
}

describe('junction tiles', () => {
  it('give a turn at a shared node, with the name and the most local route number', async () => {
    expect(await fetchManeuvers('0,0 300,0 300,300')).toMatchObject([
      { side: 'left', junction: { pathName: 'Höhenweg', routeNumber: 'O401' } },
      { type: 'warning' },
    ]);
  });

  it('have no junction where a bridge crosses a path', async () => {
    expect(await fetchManeuvers('0,1000 300,1000 300,1300')).toEqual([]);
  });

  it('mark hard paths and via ferratas', async () => {
    expect(await fetchManeuvers('0,2000 900,2000')).toMatchObject([
      { hazard: 'T3' },
      { hazard: 'T4' },
      { hazard: 'viaFerrata' },
    ]);
  });

  it('hold landmarks that are mapped as buildings or as nodes', async () => {
    expect(await fetchManeuvers('0,3000 900,3000')).toMatchObject([
      { kind: 'hut', name: 'Rifugio' },
      { kind: 'saddle', name: 'Forcella' },
    ]);
  });

  it('tell a driveway from a way on', async () => {
    expect(await fetchManeuvers('0,4000 300,4000 300,4300')).toEqual([]);
  });

  it('mark the ring of a roundabout', async () => {
    expect(await fetchManeuvers('0,5000 300,5000 315,4985 330,5000 600,5000')).toMatchObject([
      { type: 'straight', junction: { isRoundabout: true } },
    ]);
  });

  it("give a way its route's waymark and CAI grade", async () => {
    const { way } = (await fetchTile([300, 100])).edges.find(({ way }) => way.name === 'Höhenweg');
    expect(way).toMatchObject({ hasHikingWaymark: true, caiGrade: 'EE' });
  });

  it('hold a ladder on a node as an edge of its own', async () => {
    const { edges } = await fetchTile([300, 6000]);
    expect(edges.filter(({ way }) => way.hasLadder)).toHaveLength(1);
  });

  it('hold the usable landmarks, with the mapped height or that of the terrain', async () => {
    expect((await fetchTile([0, 9000])).landmarks).toMatchObject([
      { kind: 'stop', name: 'Post', ele: 1234 },
      { kind: 'water', name: null, ele: 1000 },
    ]);
  });

  it('hold a sanctuary and its season where there is no path', async () => {
    expect(await fetchTile([0, 16_000])).toMatchObject({
      edges: [],
      sanctuaries: [{ closures: [{ firstDay: '12-15', lastDay: '04-30' }] }],
    });
  });

  it('are absent where nothing is mapped', async () => {
    expect(await source.getTile(getTileAddress(createPoint([50_000, 0]), 14))).toBeNull();
  });
});
