import { createJunctionTiles, listManeuvers } from '@forcella/test/builders/junctionTiles';
import { SHAPES } from '@forcella/test/builders/progress';
import { describe, expect, it } from 'vitest';

const APPROACH = '0,-200 0,0';

function getBranchEnd(angleDeg: number): string {
  const angleRad = (angleDeg * Math.PI) / 180;
  return `${200 * Math.sin(angleRad)},${200 * Math.cos(angleRad)}`;
}

/** The route comes from the south and takes the first of `branches`. */
function listManeuversAt(branches, approach = {}, activity = 'hiking') {
  const ways = branches.map(({ angleDeg, ...properties }) => ({
    points: `0,0 ${getBranchEnd(angleDeg)}`,
    ...properties,
  }));
  const tiles = createJunctionTiles([{ points: APPROACH, ...approach }, ...ways]);
  return listManeuvers(`${APPROACH} ${getBranchEnd(branches[0].angleDeg)}`, tiles, activity);
}

describe('instruction at a junction', () => {
  it.each([
    { anglesDeg: [-90, 0], expected: { type: 'turn', side: 'left', sharpness: 'normal' } },
    { anglesDeg: [90, -90], expected: { type: 'turn', side: 'right', sharpness: 'normal' } },
    { anglesDeg: [50, 0], expected: { type: 'turn', side: 'right', sharpness: 'slight' } },
    { anglesDeg: [-150, 0], expected: { type: 'turn', side: 'left', sharpness: 'sharp' } },
    { anglesDeg: [-15, 20], expected: { type: 'keep', side: 'left' } },
    { anglesDeg: [20, -15], expected: { type: 'keep', side: 'right' } },
    { anglesDeg: [0, -25, 25], expected: { type: 'straight' } },
  ])('is $expected.type for the first of the branches $anglesDeg', ({ anglesDeg, expected }) => {
    expect(listManeuversAt(anglesDeg.map((angleDeg) => ({ angleDeg })))).toMatchObject([expected]);
  });

  it('is straight on where the main path bends away', () => {
    const branches = [{ angleDeg: 0 }, { angleDeg: 70, kind: 'track' }];
    expect(listManeuversAt(branches, { kind: 'track' })).toMatchObject([{ type: 'straight' }]);
  });

  it('is a turn where a path continues straight from the hairpin of a street', () => {
    const branches = [{ angleDeg: 140, kind: 'street' }, { angleDeg: 0 }];
    expect(listManeuversAt(branches, { kind: 'street' })).toMatchObject([{ side: 'right' }]);
  });

  it('is keep where a path ends on the apex of a bending track', () => {
    const branches = [-27, 65].map((angleDeg) => ({ angleDeg, kind: 'track' }));
    expect(listManeuversAt(branches)).toMatchObject([{ type: 'keep', side: 'left' }]);
  });

  it('is keep left, not bear right, where the main path bends further right', () => {
    const branches = [{ angleDeg: 25 }, { angleDeg: 90, kind: 'street' }];
    expect(listManeuversAt(branches, { kind: 'street' })).toMatchObject([
      { type: 'keep', side: 'left' },
    ]);
  });

  it('lists a street and its sidewalk as one branch', () => {
    const branches = [{ angleDeg: 90 }, { angleDeg: -3 }, { angleDeg: 0, kind: 'street' }];
    const [{ junction }] = listManeuversAt(branches);
    expect(junction.branches.map(({ kind }) => kind)).toEqual(['street', 'path']);
  });

  it('lies at the junction', () => {
    expect(listManeuversAt([{ angleDeg: 90 }, { angleDeg: 0 }])[0].distanceAlongM).toBeCloseTo(
      200,
      0,
    );
  });

  it('names the path to take and its route number', () => {
    const [{ junction }] = listManeuversAt([
      { angleDeg: 90, name: 'Höhenweg', hikingRouteNumber: '401' },
      { angleDeg: 0, name: 'Talweg' },
    ]);
    expect(junction).toMatchObject({ pathName: 'Höhenweg', routeNumber: '401' });
  });

  it('lists the branches from left to right', () => {
    const [{ junction }] = listManeuversAt([{ angleDeg: 80 }, { angleDeg: -30, kind: 'track' }]);
    expect(junction.branches).toEqual([
      { angleDeg: expect.closeTo(-30, 0), kind: 'track', isTaken: false },
      { angleDeg: expect.closeTo(80, 0), kind: 'path', isTaken: true },
    ]);
  });
});

describe('no instruction', () => {
  it('at twelve switchbacks with no junction', () => {
    expect(listManeuvers(SHAPES.switchbacks, createJunctionTiles([SHAPES.switchbacks]))).toEqual(
      [],
    );
  });

  it('at a straight crossing', () => {
    expect(listManeuversAt([{ angleDeg: 5 }, { angleDeg: -90 }, { angleDeg: 90 }])).toEqual([]);
  });

  it.each([
    { kind: 'path', sideKind: 'driveway' },
    { kind: 'street', sideKind: 'service' },
  ])('where a $kind bends past a $sideKind', ({ kind, sideKind }) => {
    expect(
      listManeuversAt(
        [
          { angleDeg: 80, kind },
          { angleDeg: 0, kind: sideKind },
        ],
        { kind },
      ),
    ).toEqual([]);
  });

  it('for a cyclist at the hairpin of a street with a footpath', () => {
    const branches = [{ angleDeg: 140, kind: 'street' }, { angleDeg: 0 }];
    expect(listManeuversAt(branches, { kind: 'street' }, 'roadCycling')).toEqual([]);
  });

  it('for a cyclist who stays on a track where a path forks off', () => {
    const branches = [{ angleDeg: 5, kind: 'track' }, { angleDeg: 30 }];
    expect(listManeuversAt(branches, { kind: 'track' }, 'mountainBiking')).toEqual([]);
  });

  it('where another path joins from behind', () => {
    expect(listManeuversAt([{ angleDeg: 55 }, { angleDeg: -150 }])).toEqual([]);
  });

  it('where a sidewalk begins', () => {
    expect(listManeuversAt([{ angleDeg: 0, kind: 'street' }, { angleDeg: 3 }])).toEqual([]);
  });

  it('at a bend on a bridge over a path', () => {
    const route = '0,-200 0,0 200,0';
    expect(listManeuvers(route, createJunctionTiles([route, '-100,100 100,-100']))).toEqual([]);
  });
});

describe('junctions close together', () => {
  it('makes a turn 20 m after a straight crossing the second junction', () => {
    const tiles = createJunctionTiles(['0,-200 0,0 0,20 0,200', '-200,0 0,0 200,0', '0,20 200,20']);
    expect(listManeuvers('0,-200 0,20 200,20', tiles)).toMatchObject([
      { side: 'right', junction: { precedingJunctionsM: [expect.closeTo(200, 0)] } },
    ]);
  });

  it('does not count a junction whose branch is on the other side', () => {
    const tiles = createJunctionTiles(['0,-200 0,0 0,20 0,200', '-200,0 0,0', '0,20 200,20']);
    expect(listManeuvers('0,-200 0,20 200,20', tiles)[0].junction.precedingJunctionsM).toEqual([]);
  });

  it('merges two nodes 6 m apart into one junction', () => {
    const tiles = createJunctionTiles(['0,-200 0,0 0,6 0,200', '-200,0 0,0', '0,6 200,6']);
    expect(listManeuvers('0,-200 0,6 200,6', tiles)).toMatchObject([
      { junction: { branches: { length: 3 } } },
    ]);
  });
});

describe('where one instruction or none would mislead', () => {
  it.each([
    ['track', [{ type: 'turn', side: 'left' }]],
    ['road', []],
  ])('a %s that turns beside a service way straight ahead gives %j', (kind, expected) => {
    const branches = [
      { angleDeg: -90, kind },
      { angleDeg: 10, kind: 'service' },
    ];
    expect(listManeuversAt(branches, { kind })).toMatchObject(expected);
  });

  it('counts the first of two left turns that lie 9 m apart', () => {
    const tiles = createJunctionTiles(['0,-200 0,0 0,9 0,200', '0,0 -200,-60', '0,9 -200,9']);
    expect(listManeuvers('0,-200 0,9 -200,9', tiles)).toMatchObject([
      { side: 'left', junction: { precedingJunctionsM: [expect.closeTo(200, -1)] } },
    ]);
  });

  it('gives both turns of a step sideways onto a parallel path', () => {
    const tiles = createJunctionTiles(['0,-200 0,0 -40,200', '0,0 9,0 200,0', '9,0 50,200']);
    expect(listManeuvers('0,-200 0,0 9,0 50,200', tiles)).toMatchObject([
      { type: 'turn', side: 'right' },
      { type: 'turn', side: 'left' },
    ]);
  });
});
