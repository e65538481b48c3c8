import { createJunctionTiles, listManeuvers } from '@forcella/test/builders/junctionTiles';
import { describe, expect, it } from 'vitest';

/** The arms to the east, north and west. The southern one splits around an island. */
const ARMS = ['15,0 300,0', '0,15 0,300', '-15,0 -300,0', '0,-300 0,-45 6,-14', '0,-45 -6,-14'];
const ENTRY = '0,-300 0,-45 6,-14 15,0';

const TO_WEST = `${ENTRY} 11,11 0,15 -11,11 -15,0 -300,0`;
const WAYS = [
  { kind: 'roundabout', points: '6,-14 15,0 11,11 0,15 -11,11 -15,0 -6,-14 6,-14' },
  ...ARMS.map((points) => ({ kind: 'road' as const, points })),
];
const tiles = createJunctionTiles(WAYS);

describe('roundabout', () => {
  it.each([
    { exit: '300,0', expected: { side: 'right' } },
    { exit: '11,11 0,15 0,300', expected: { type: 'straight' } },
    { exit: '11,11 0,15 -11,11 -15,0 -300,0', expected: { side: 'left' } },
  ])('gives the single instruction $expected', ({ exit, expected }) => {
    expect(listManeuvers(`${ENTRY} ${exit}`, tiles, 'roadCycling')).toMatchObject([
      { ...expected, junction: { isRoundabout: true } },
    ]);
  });

  it.each([
    ['a street', { kind: 'street' }, 4],
    ['a footpath', { kind: 'path' }, 3],
    ['a one-way street that leads in', { kind: 'street', bikeAccess: 'backward' }, 3],
    ['a road of unknown direction', { kind: 'road', bikeAccess: 'none' }, null],
  ])('numbers the exit after two roads and %s', (_title, way, expectedNumber) => {
    const tilesWithArm = createJunctionTiles([...WAYS, { ...way, points: '11,11 200,200' }]);
    const [{ junction }] = listManeuvers(TO_WEST, tilesWithArm, 'roadCycling');
    expect(junction.exitNumber).toBe(expectedNumber);
  });

  it('counts the two lanes around an island as one exit', () => {
    const [{ junction }] = listManeuvers(
      '-300,0 -15,0 -6,-14 6,-14 15,0 300,0',
      tiles,
      'roadCycling',
    );
    expect(junction.exitNumber).toBe(2);
  });

  it('gives no number to a walker who goes against the traffic', () => {
    const [{ junction }] = listManeuvers('0,-300 0,-45 -6,-14 -15,0 -300,0', tiles, 'hiking');
    expect(junction).toMatchObject({ isRoundabout: true, exitNumber: null });
  });

  it('has an instruction at its entry and at its exit if it is too large to be seen whole', () => {
    const largeTiles = createJunctionTiles([
      { kind: 'roundabout', points: '0,-80 60,-60 80,0 0,80 -80,0 -60,-60 0,-80' },
      { kind: 'road', points: '0,-300 0,-80' },
      { kind: 'road', points: '80,0 300,0' },
    ]);
    expect(listManeuvers('0,-300 0,-80 60,-60 80,0 300,0', largeTiles, 'roadCycling')).toHaveLength(
      2,
    );
  });
});
