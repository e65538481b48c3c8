import { describe, expect, it } from 'vitest';
import { convertWayRows } from './wayRows';

const [WEST, CENTER, EAST] = [11.1, 11.2, 11.3].map((lon) => [lon, 46]);

function listNodeIds(rows) {
  return convertWayRows(rows).map(({ nodes }) => nodes.map(({ id }) => id));
}

describe('convertWayRows', () => {
  it('keeps two nodes at the same position apart', () => {
    const [first, second] = listNodeIds([
      { nodeIds: [1, 2], positions: [WEST, CENTER] },
      { nodeIds: [3, 4], positions: [CENTER, EAST] },
    ]);
    expect(first[1]).not.toBe(second[0]);
  });

  it('connects a way that has lost a node at the edge of the extract', () => {
    const [first, second] = listNodeIds([
      { nodeIds: [9, 1, 2], positions: [WEST, CENTER] },
      { nodeIds: [2, 3], positions: [CENTER, EAST] },
    ]);
    expect(first[1]).toBe(second[0]);
  });
});
