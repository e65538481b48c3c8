import { createJunctionTiles, listManeuvers } from '@forcella/test/builders/junctionTiles';
import { describe, expect, it } from 'vitest';

const SAMPLE_SPACING_M = 12;

describe.each([
  ['on a mapped path', createJunctionTiles([{ points: '0,0 0,1000' }])],
  ['with no tiles', []],
])('turnarounds %s', (_title, tiles) => {
  it('become one at the far end when the route goes to and fro before it returns', () => {
    const maneuvers = listManeuvers('0,0 0,500 0,460 0,525 0,0', tiles);
    expect(maneuvers).toMatchObject([{ type: 'turnaround' }]);
    expect(Math.abs(maneuvers[0].distanceAlongM - 605)).toBeLessThan(SAMPLE_SPACING_M);
  });

  it('are dropped when the route goes back 40 m and then leads on', () => {
    expect(listManeuvers('0,0 0,500 0,460 0,1000', tiles)).toEqual([]);
  });

  it('are both kept when the route goes back 200 m', () => {
    expect(listManeuvers('0,0 0,500 0,300 0,490', tiles)).toMatchObject([
      { type: 'turnaround' },
      { type: 'turnaround' },
    ]);
  });
});
