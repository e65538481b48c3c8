import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getTileAddress } from '../geometry/tiles';
import { HAZARDS, LANDMARK_KINDS, PATH_KINDS } from './junctionTile';
import { decodeJunctionTile, encodeJunctionTile } from './tileCodec';

const lat = fc.integer({ min: 46_490_000, max: 46_510_000 }).map((units) => units / 1e6);
const lon = fc.integer({ min: -10_000, max: 10_000 }).map((units) => units / 1e6);
const text = fc.string({ unit: 'grapheme' });
const edge = fc.record({
  fromNodeId: fc.maxSafeNat(),
  toNodeId: fc.maxSafeNat(),
  kind: fc.constantFrom(...PATH_KINDS),
  hazard: fc.constantFrom(null, ...HAZARDS),
  name: fc.option(text),
  hikingRouteNumber: fc.option(text),
  cyclingRouteNumber: fc.option(text),
  line: fc.array(fc.record({ lat, lon }), { minLength: 2 }),
});
const tileArbitrary = fc.record({
  address: fc.constant(getTileAddress({ lat: 46.5, lon: 0 }, 14)),
  edges: fc.array(edge),
  landmarks: fc.array(
    fc.record({ kind: fc.constantFrom(...LANDMARK_KINDS), name: text, lat, lon }),
  ),
});

describe('junction tile codec', () => {
  it('decodes what it encoded', () => {
    const property = fc.property(tileArbitrary, (tile) => {
      expect(decodeJunctionTile(encodeJunctionTile(tile))).toEqual(tile);
    });
    fc.assert(property, { seed: 1 });
  });

  it('rejects a truncated tile', () => {
    const property = fc.property(
      tileArbitrary.map(encodeJunctionTile),
      fc.nat(),
      (bytes, length) => {
        expect(() => decodeJunctionTile(bytes.slice(0, length % bytes.length))).toThrow(RangeError);
      },
    );
    fc.assert(property, { seed: 2 });
  });

  it('rejects an HTML page', () => {
    const bytes = new TextEncoder().encode('<html>Log in to this network</html>');
    expect(() => decodeJunctionTile(bytes)).toThrow('version must be 1');
  });

  it('rejects random bytes after a valid version', () => {
    const property = fc.property(fc.uint8Array({ minLength: 200, maxLength: 400 }), (bytes) => {
      expect(() => decodeJunctionTile(Uint8Array.of(1, ...bytes))).toThrow(RangeError);
    });
    fc.assert(property, { seed: 3 });
  });
});
