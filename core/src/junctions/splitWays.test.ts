import { describe, expect, it } from 'vitest';
import { splitWays } from './splitWays';

/** Splits ways whose node `n` lies at longitude `n`, for a tile that holds the nodes 2 to 5. */
function listEdgeEnds(...nodeIdLists: number[][]) {
  const ways = nodeIdLists.map((ids) => ({
    way: {},
    nodes: ids.map((id) => ({ id, lat: 0, lon: id })),
  }));
  return splitWays(ways, [1.5, -1, 5.5, 1]).map(
    ({ fromNodeId, toNodeId }) => `${fromNodeId}-${toNodeId}`,
  );
}

describe('splitWays', () => {
  it('splits a way at a node that it shares', () => {
    expect(listEdgeEnds([2, 3, 4], [3, 5])).toEqual(['2-3', '3-4', '3-5']);
  });

  it('makes each segment across the border an edge, and omits those outside', () => {
    expect(listEdgeEnds([0, 1, 2, 3, 4, 5, 6, 7])).toEqual(['1-2', '2-5', '5-6']);
  });

  it('keeps a segment that crosses the tile with no node in it', () => {
    expect(listEdgeEnds([1, 6])).toEqual(['1-6']);
  });
});
