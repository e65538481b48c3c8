import { createJunctionTiles, listManeuvers } from '@forcella/test/builders/junctionTiles';
import { describe, expect, it } from 'vitest';

describe.each([
  ['on a mapped path', createJunctionTiles([{ points: '0,0 0,1000' }])],
  ['with no tiles', []],
])('turnarounds %s', (_title, tiles) => {
  it('become one at the far end when the route goes to and fro before it returns', () => {
    expect(listManeuvers('0,0 0,500 0,460 0,525 0,0', tiles)).toMatchObject([
      { type: 'turnaround', distanceAlongM: expect.closeTo(605, -1) },
    ]);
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
