import { listManeuvers } from '@forcella/test/builders/junctionTiles';
import { SHAPES } from '@forcella/test/builders/progress';
import { describe, expect, it } from 'vitest';

describe('maneuvers from geometry', () => {
  it('turns at a corner', () => {
    expect(listManeuvers('0,0 505,0 505,300')).toMatchObject([
      { type: 'turn', side: 'left', distanceAlongM: expect.closeTo(505, 0), junction: null },
    ]);
  });

  it('gives one turn for a rounded corner', () => {
    expect(listManeuvers('0,0 300,0 312,-4 320,-12 322,-25 322,-300')).toMatchObject([
      { side: 'right' },
    ]);
  });

  it('ignores a wiggle that keeps the course', () => {
    expect(listManeuvers('0,0 300,0 320,18 340,0 600,0')).toEqual([]);
  });

  it('ignores the jitter of a recorded rest', () => {
    expect(listManeuvers(`0,0 300,0${' 310,8 295,-9 304,11'.repeat(30)} 320,0 600,0`)).toEqual([]);
  });

  it('groups twelve switchbacks into one instruction', () => {
    expect(listManeuvers(SHAPES.switchbacks)).toMatchObject([
      { type: 'switchbacks', count: 12, firstSide: 'left' },
    ]);
  });

  it.each([SHAPES.outAndBack, '0,0 2000,0 1995,8 0,8'])('names the turnaround of %s', (route) => {
    expect(listManeuvers(route)).toMatchObject([
      { type: 'turnaround', distanceAlongM: expect.closeTo(2000, 0) },
    ]);
  });
});
