import { createTileReader, listWayNames } from '@forcella/test/builders/routing';
import { createPoint, createTrack, ORIGIN } from '@forcella/test/builders/track';
import { createRules } from '@forcella/test/builders/travelRules';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { getTileAddress } from '../geometry/tiles';
import { getTrackStatistics } from '../statistics/trackStatistics';
import { isWayAllowed } from '../ways/access';
import { findPath, findPathToNearest } from './findPath';
import { createTileGraph } from './tileGraph';
import { runTileTask } from './tileTask';

const QUERY = { from: ORIGIN, rules: createRules('hike'), maxOffsetM: 50 };
const GOAL = createPoint([1000, 0]);
const DIRECT = { name: 'Direct', points: '0,0 1000,0' };
const DETOUR = { name: 'Detour', points: '0,0 500,300 1000,0' };
const FORMAT_1 = { footAccess: 'unknown', bikeAccess: 'unknown' };

function searchNetwork(ways, { targets = [GOAL], network, ...query } = {}) {
  return runTileTask(
    findPath(createTileGraph(), { ...QUERY, ...query }, targets),
    createTileReader(ways, network),
  );
}

async function findWayNames(ways, options) {
  return listWayNames((await searchNetwork(ways, options)).path);
}

const isEastOf =
  (eastM) =>
  ({ x }) =>
    x > getTileAddress(createPoint([eastM, 0]), 14).x;

describe('the choice of ways', () => {
  it('is the shorter of two equal ways', async () => {
    expect(await findWayNames([DETOUR, DIRECT])).toEqual(['Direct']);
  });

  it('prefers a somewhat longer waymarked path', async () => {
    expect(await findWayNames([DIRECT, { ...DETOUR, hasHikingWaymark: true }])).toEqual(['Detour']);
  });

  it('leads around a hill', async () => {
    const getHillElevationM = (eastM, northM) => Math.max(0, 200 - Math.hypot(eastM - 500, northM));
    expect(
      await findWayNames([DIRECT, DETOUR], { network: { relief: getHillElevationM } }),
    ).toEqual(['Detour']);
  });

  it('ignores the hill above a tunnel', async () => {
    const getHillElevationM = (eastM, northM) => Math.max(0, 200 - Math.hypot(eastM - 500, northM));
    expect(
      await findWayNames([{ ...DIRECT, isTunnel: true }, DETOUR], {
        network: { relief: getHillElevationM },
      }),
    ).toEqual(['Direct']);
  });

  it('avoids a penalised edge', async () => {
    const getPenaltyFactor = ({ way }) => (way.name === 'Direct' ? 3 : 1);
    expect(await findWayNames([DIRECT, DETOUR], { getPenaltyFactor })).toEqual(['Detour']);
  });

  it('keeps a penalised edge that has no alternative', async () => {
    expect(await findWayNames([DIRECT], { getPenaltyFactor: () => 3 })).toEqual(['Direct']);
  });

  it('tells two mirrored ways of equal length apart', async () => {
    const banned = { points: '0,0 -300,500 0,1000', footAccess: 'none' };
    const targets = [createPoint([0, 1000])];
    expect(
      await findWayNames([banned, { name: 'East', points: '0,0 300,500 0,1000' }], { targets }),
    ).toEqual(['East']);
  });
});

describe('the ends of a path', () => {
  const from = createPoint([700, 20]);
  const targets = [createPoint([300, -40])];

  it('can lie within one edge', async () => {
    const { path } = await searchNetwork([DIRECT], { from, targets });
    expect(path.distanceM).toBeCloseTo(400, 0);
  });

  it('are not joined against a one-way edge', async () => {
    const { path } = await searchNetwork([{ ...DIRECT, footAccess: 'forward' }, DETOUR], {
      from,
      targets,
    });
    expect(listWayNames(path)).toEqual(['Direct', 'Detour']);
  });

  it('stay on the ground above a tunnel', async () => {
    const ways = [
      { ...DIRECT, isTunnel: true },
      { name: 'Above', points: '0,0 0,45 1000,45' },
    ];
    expect(await findWayNames(ways, { from, targets: [ORIGIN] })).toEqual(['Above']);
  });
});

describe('a blocked stretch', () => {
  const blockedLines = [
    createTrack([
      [500, 0],
      [550, 0],
    ]),
  ];

  it('is left by the open part of its own edge', async () => {
    const { path } = await searchNetwork([DIRECT, DETOUR], {
      from: createPoint([480, 0]),
      blockedLines,
    });
    expect(path.distanceM).toBeCloseTo(480 + 2 * Math.hypot(500, 300), -1);
  });

  it('gives no way if there is no detour', async () => {
    expect(await searchNetwork([DIRECT], { blockedLines })).toEqual({ status: 'noWay' });
  });

  it('leaves the side paths at its ends open', async () => {
    expect(await findWayNames([DIRECT, DETOUR], { blockedLines: [[ORIGIN, GOAL]] })).toEqual([
      'Detour',
    ]);
  });
});

describe('several targets', () => {
  const near = { ...createPoint([200, 0]), terminalCost: 5000 };
  const far = { ...GOAL, terminalCost: 100 };

  it('give the one whose path and terminal cost are least together', async () => {
    expect((await searchNetwork([DIRECT], { targets: [near, far] })).path.target).toBe(far);
  });

  it('give the best one within maxDistanceM', async () => {
    expect(
      (await searchNetwork([DIRECT], { targets: [near, far], maxDistanceM: 950 })).path.target,
    ).toBe(near);
  });
});

describe('the nearest match', () => {
  const createLandmark = (kind, name, point) => ({ kind, name, ...createPoint(point) });
  const readTile = createTileReader(
    [
      '0,0 6000,0',
      { points: '0,0 0,500', sacGrade: 5 },
      { points: '6000,-500 6000,0 6000,500', kind: 'road', traffic: 'dangerous' },
    ],
    {
      landmarks: [
        createLandmark('hut', 'Bivouac', [0, 500]),
        createLandmark('peak', 'Peak', [300, 0]),
        createLandmark('hut', 'Alp', [4000, 40]),
      ],
    },
  );
  const findNearest = (criteria) =>
    runTileTask(findPathToNearest(createTileGraph(), QUERY, criteria), readTile);

  it('is the hut that allowed ways reach first', async () => {
    expect((await findNearest({ isLandmark: ({ kind }) => kind === 'hut' })).path.target.name).toBe(
      'Alp',
    );
  });

  it('ends where it meets a road', async () => {
    expect(
      (await findNearest({ isEdge: ({ way }) => way.kind === 'road' })).path.distanceM,
    ).toBeCloseTo(6000, -1);
  });
});

describe('a failure', () => {
  const wideArc = '0,0 0,500 5000,500 9000,500 9000,0 5000,0 1000,0';

  it.each([
    ['noWay', 'unconnected ways', ['0,0 400,0', '600,0 1000,0'], {}],
    ['noPathNearby', 'a start far from any way', ['500,0 1000,0'], {}],
    ['noPathNearby', 'a start at the pole', [DIRECT], { from: { lat: 90, lon: 180 } }],
    ['tilesMissing', 'a start with no tile', [DIRECT], { network: { isMissing: () => true } }],
    [
      'tilesMissing',
      'a way that leaves the stored tiles',
      [wideArc],
      { network: { isMissing: isEastOf(3000) } },
    ],
    ['tilesOutdated', 'tiles of format 1', [{ ...DIRECT, ...FORMAT_1 }], {}],
    ['limitReached', 'a way that is too long', [wideArc], { maxDistanceM: 2000 }],
  ])('is %s for %s', async (status, _, ways, options) => {
    expect((await searchNetwork(ways, options)).status).toBe(status);
  });
});

describe('accepted tiles of format 1', () => {
  it('give a path that is marked as unknown', async () => {
    const { path } = await searchNetwork([{ ...DIRECT, ...FORMAT_1 }], {
      acceptsUnknownAccess: true,
    });
    expect(path.hasUnknownAccess).toBe(true);
  });

  it('still keep to the limit', async () => {
    const ways = [
      { ...DIRECT, ...FORMAT_1, sacGrade: 4 },
      { ...DETOUR, ...FORMAT_1 },
    ];
    expect(await findWayNames(ways, { acceptsUnknownAccess: true })).toEqual(['Detour']);
  });
});

describe('a graph', () => {
  const ways = ['0,0 1000,0 3000,0 6000,0 20000,0'];

  it('reads no tile beyond the reach of its search', async () => {
    const readTile = vi.fn(createTileReader(ways));
    await runTileTask(findPath(createTileGraph(), QUERY, [GOAL]), readTile);
    expect(
      readTile.mock.calls.filter(
        ([kind, address]) => kind === 'junctions' && isEastOf(1500)(address),
      ),
    ).toEqual([]);
  });

  it('takes a corrupt tile for a missing one', async () => {
    const readTile = async () => Uint8Array.of(2, 14, 255);
    expect(await runTileTask(findPath(createTileGraph(), QUERY, [GOAL]), readTile)).toEqual({
      status: 'tilesMissing',
    });
  });

  it('reads nothing for a repeated search', async () => {
    const graph = createTileGraph();
    await runTileTask(findPath(graph, QUERY, [GOAL]), createTileReader(ways));
    const readTile = vi.fn();
    await runTileTask(findPath(graph, QUERY, [GOAL]), readTile);
    expect(readTile).not.toHaveBeenCalled();
  });
});

describe('on a random grid across tile borders', () => {
  const SIZE = 6;
  const SPACING_M = 700;
  const getNode = (index) => [(index % SIZE) * SPACING_M, Math.floor(index / SIZE) * SPACING_M];
  const links = Array.from({ length: SIZE * SIZE }, (_, index) => [
    ...(index % SIZE < SIZE - 1 ? [[index, index + 1]] : []),
    ...(index < SIZE * (SIZE - 1) ? [[index, index + SIZE]] : []),
  ]).flat();
  const wayArbitrary = fc.constantFrom(
    {},
    {},
    {},
    { sacGrade: 4 },
    { footAccess: 'none' },
    { footAccess: 'backward' },
  );
  const nodeArbitrary = fc.nat(SIZE * SIZE - 1);

  /** Counts links by breadth-first search. */
  function countLinks(properties, fromIndex, toIndex) {
    const counts = new Map([[fromIndex, 0]]);
    for (const [index, count] of counts) {
      links.forEach(([first, second], linkIndex) => {
        const { sacGrade, footAccess } = properties[linkIndex];
        if (sacGrade || footAccess === 'none') return;
        if (first === index && !footAccess && !counts.has(second)) counts.set(second, count + 1);
        if (second === index && !counts.has(first)) counts.set(first, count + 1);
      });
    }
    return counts.get(toIndex);
  }

  it('a path is the shortest allowed one, and is found if there is one', async () => {
    const propertiesArbitrary = fc.array(wayArbitrary, {
      minLength: links.length,
      maxLength: links.length,
    });
    const property = fc.asyncProperty(
      propertiesArbitrary,
      nodeArbitrary,
      nodeArbitrary,
      async (properties, fromIndex, toIndex) => {
        const ways = links.map((link, index) => ({
          ...properties[index],
          points: link.map(getNode).join(' '),
        }));
        const [from, to] = [fromIndex, toIndex].map((index) => createPoint(getNode(index)));
        fc.pre(fromIndex !== toIndex);
        const { path } = await searchNetwork(ways, { from, targets: [to] });
        expect(path && Math.round(getTrackStatistics(path.line).distanceM / SPACING_M)).toBe(
          countLinks(properties, fromIndex, toIndex),
        );
        for (const { edge, isForward } of path?.steps ?? []) {
          expect(
            isWayAllowed(edge.way, isForward ? 'forward' : 'backward', createRules('hike')),
          ).toBe(true);
        }
      },
    );
    await fc.assert(property, { seed: 12, numRuns: 100 });
  });
});
