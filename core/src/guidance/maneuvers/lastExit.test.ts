import { createJunctionTiles, listManeuvers } from '@forcella/test/builders/junctionTiles';
import { describe, expect, it } from 'vitest';

/** A route east with nodes every 200 m, and T4 from 800 m to 1,000 m. */
const MAIN_WAYS = [
  '0,0 200,0 400,0 600,0 800,0',
  { points: '800,0 1000,0', sacGrade: 4 },
  '1000,0 1200,0 1400,0',
];
const createBypass = (eastM, way = {}) => ({
  points: `${eastM},0 ${eastM},${1000 - eastM} 1200,${1000 - eastM} 1200,0`,
  ...way,
});

function listHazardManeuvers(sideWays, mainWays = MAIN_WAYS) {
  return listManeuvers('0,0 1400,0', createJunctionTiles([...mainWays, ...sideWays])).filter(
    (maneuver) => 'hazard' in maneuver,
  );
}

function listExitsM(sideWays, mainWays) {
  return listHazardManeuvers(sideWays, mainWays)
    .filter(({ type }) => type === 'lastExit')
    .map(({ distanceAlongM }) => Math.round(distanceAlongM));
}

describe('last exit', () => {
  it('is the last junction with a way around the section', () => {
    expect(listExitsM([createBypass(200), createBypass(400)])).toEqual([400]);
  });

  it('can lead down to a street', () => {
    const street = { points: '600,-300 900,-300', kind: 'street' };
    expect(listExitsM(['600,0 600,-300', street])).toEqual([600]);
  });

  it.each([
    ['a dead end', '600,0 600,-300'],
    ['a loop back onto the approach', '600,0 600,-200 400,-200 400,0'],
    ['a way that is as hard', createBypass(600, { sacGrade: 4 })],
    ['a private way', createBypass(600, { footAccess: 'none' })],
  ])('is not %s', (_, way) => {
    expect(listExitsM([createBypass(200), way])).toEqual([200]);
  });

  it('does not exist on a path with no junction', () => {
    expect(listExitsM([])).toEqual([]);
  });

  it('is part of the warning where the section begins at the junction', () => {
    expect(listHazardManeuvers([createBypass(800)])).toMatchObject([
      { type: 'warning', isAtLastExit: true },
    ]);
  });

  it('is marked for the hardest grade only', () => {
    const approach = [
      '0,0 200,0 300,0',
      { points: '300,0 400,0', sacGrade: 3 },
      '400,0 600,0 800,0',
    ];
    const mainWays = [...approach, ...MAIN_WAYS.slice(1)];
    expect(listExitsM([createBypass(200), createBypass(600)], mainWays)).toEqual([600]);
  });
});
