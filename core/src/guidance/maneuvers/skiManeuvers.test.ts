import { createJunctionTiles, listManeuvers } from '@forcella/test/builders/junctionTiles';
import { SHAPES } from '@forcella/test/builders/progress';
import { describe, expect, it } from 'vitest';

function createFork(kind) {
  return createJunctionTiles([
    { points: '0,0 300,0 600,0', kind },
    { points: '300,0 300,300', kind },
  ]);
}

describe('ski tour maneuvers', () => {
  it('gives no turn at the bend of a ski track', () => {
    expect(listManeuvers('0,0 300,0 300,300', [], 'skiTouring')).toEqual([]);
  });

  it('does not count the kick turns of a ski track', () => {
    expect(listManeuvers(SHAPES.switchbacks, [], 'skiTouring')).toEqual([]);
  });

  it('gives no turn at a fork of summer paths', () => {
    expect(listManeuvers('0,0 300,0 300,300', createFork('path'), 'skiTouring')).toEqual([]);
  });

  it('gives the turn at a fork of forest tracks', () => {
    expect(listManeuvers('0,0 300,0 300,300', createFork('track'), 'skiTouring')).toMatchObject([
      { type: 'turn', side: 'left' },
    ]);
  });

  it('keeps the turnaround at the top', () => {
    expect(listManeuvers(SHAPES.outAndBack, [], 'skiTouring')).toMatchObject([
      { type: 'turnaround' },
    ]);
  });
});
