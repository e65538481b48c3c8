import { createWayChain } from '@forcella/test/builders/analysis';
import { createJunctionTiles, listManeuvers } from '@forcella/test/builders/junctionTiles';
import { describe, expect, it } from 'vitest';

/** Returns the warnings on a straight path with one way of 200 m per entry of `hazards`. */
function listWarnings(hazards) {
  const { points, tiles } = createWayChain(
    hazards.map((hazard) =>
      hazard === 'viaFerrata' ? { isViaFerrata: true } : { sacGrade: hazard && Number(hazard[1]) },
    ),
  );
  return listManeuvers(points, tiles).map(
    ({ hazard, distanceAlongM, lengthM }) =>
      `${hazard} at ${Math.round(distanceAlongM)} for ${Math.round(lengthM)}`,
  );
}

describe('warnings', () => {
  it('warns once for a section of several ways', () => {
    expect(listWarnings([null, 'T4', 'T4', null])).toEqual(['T4 at 200 for 400']);
  });

  it('warns from T3 on', () => {
    expect(listWarnings(['T2', 'T3', 'T2'])).toEqual(['T3 at 200 for 200']);
  });

  it('warns a cyclist from S3 on', () => {
    const { points, tiles } = createWayChain([{ mtbGrade: 2 }, { mtbGrade: 3 }]);
    expect(listManeuvers(points, tiles, 'mountainBiking')).toMatchObject([{ hazard: 'S3' }]);
  });

  it('warns again where the section gets harder', () => {
    expect(listWarnings([null, 'T4', 'viaFerrata', 'T4', null])).toEqual([
      'T4 at 200 for 600',
      'viaFerrata at 400 for 200',
    ]);
  });

  it('continues a section across a short easy stretch', () => {
    expect(listWarnings([null, 'T5', null, 'T5', null])).toEqual(['T5 at 200 for 600']);
  });

  it('warns again after a long easy stretch', () => {
    expect(listWarnings([null, 'T5', null, null, 'T5', null])).toHaveLength(2);
  });

  it('warns on a route that begins in a hard section', () => {
    expect(listWarnings(['T6', null])).toEqual(['T6 at 0 for 200']);
  });

  it('warns on a recording that runs 45 m beside a hard path', () => {
    const tiles = createJunctionTiles(['0,0 300,0', { points: '300,0 700,0', sacGrade: 5 }]);
    expect(listManeuvers('0,45 700,45', tiles)).toMatchObject([
      { hazard: 'T5', distanceAlongM: expect.closeTo(300, -2), lengthM: expect.closeTo(400, -2) },
    ]);
  });

  it('does not warn on a recording that is closer to an easy path than to a hard one', () => {
    const tiles = createJunctionTiles(['0,80 700,80', { points: '0,0 700,0', sacGrade: 5 }]);
    expect(listManeuvers('0,50 700,50', tiles)).toEqual([]);
  });

  it('does not warn on a route that crosses a hard path', () => {
    const tiles = createJunctionTiles([{ points: '0,0 700,0', sacGrade: 5 }]);
    expect(listManeuvers('250,-300 350,300', tiles)).toEqual([]);
  });

  it('does not warn of a via ferrata that only branches off', () => {
    const tiles = createJunctionTiles([
      '0,0 200,0 400,0',
      { points: '200,0 200,200', isViaFerrata: true },
    ]);
    expect(listManeuvers('0,0 190,0 200,15 210,0 400,0', tiles)).toEqual([]);
  });
});
