import { createWay } from '@forcella/test/builders/way';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodeEdge, encodeEdge } from './edgeCode';
import { getWayDifficulty, isWayAllowed } from './wayRules';

const OPTIONS = { seed: 1, numRuns: 1000 };

const walkableWays = fc
  .record({
    sacGrade: fc.constantFrom(undefined, 1, 2, 3, 4, 5, 6),
    mtbGrade: fc.constantFrom(undefined, 0, 1, 2, 3, 4, 5, 6),
    tags: fc.record({
      highway: fc.constantFrom('path', 'track'),
      bridge: fc.constantFrom(undefined, 'no', 'viaduct'),
    }),
  })
  .map(createWay)
  .filter((way) => isWayAllowed(way, 'hike'));

it('restores the difficulty and the bridge flag of every way', () => {
  const property = fc.property(walkableWays, (way) => {
    expect(decodeEdge(encodeEdge(way))).toEqual({
      ...getWayDifficulty(way),
      isOffGround: way.tags.bridge === 'viaduct',
    });
  });
  fc.assert(property, OPTIONS);
});

it('stays within the speed limits that Valhalla keeps', () => {
  const property = fc.property(walkableWays.map(encodeEdge), (code) => code >= 10 && code <= 140);
  fc.assert(property, OPTIONS);
});
