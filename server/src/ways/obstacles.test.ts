import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import { createWay } from '@forcella/test/builders/junctionTiles';
import { createPoint } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { cutAtObstacles } from './obstacles';

/** Cuts a way with the nodes 0, 1 and 2, which are 100 m apart, and returns the sections' lengths. */
function listLengthsM(tagsByNodeId, way = createWay()) {
  const nodes = [0, 1, 2].map((id) => ({ id, ...createPoint([id * 100, 0]) }));
  return cutAtObstacles({ way, nodes }, new Map(tagsByNodeId.entries()), () => 9).map((section) =>
    Math.round(getTrackStatistics(section.nodes).distanceM),
  );
}

describe('cutAtObstacles', () => {
  it('cuts 2 m out of a way around an obstacle', () => {
    expect(listLengthsM([{}, { ford: 'yes' }])).toEqual([99, 2, 99]);
  });

  it('cuts 1 m off a way that starts or ends at an obstacle', () => {
    expect(listLengthsM([{ ladder: 'yes' }, {}, { barrier: 'wall' }])).toEqual([1, 198, 1]);
  });

  it('leaves a way whole at an open gate', () => {
    expect(listLengthsM([{}, { barrier: 'gate' }])).toEqual([200]);
  });

  it.each([
    ['lift_gate', 'both'],
    ['gate', 'none'],
  ])('gives walkers at a private %s on a waymarked route the access %s', (barrier, expected) => {
    const nodes = [0, 1].map((id) => ({ id, ...createPoint([id * 100, 0]) }));
    const tagsByNodeId = new Map([[0, { barrier, access: 'private' }]]);
    const way = createWay({ hasHikingWaymark: true });
    expect(cutAtObstacles({ way, nodes }, tagsByNodeId, () => 9)[0].way.footAccess).toBe(expected);
  });

  it('leaves a waymarked path whole at a pasture fence', () => {
    expect(listLengthsM([{}, { barrier: 'fence' }], createWay({ hasHikingWaymark: true }))).toEqual(
      [200],
    );
  });
});
