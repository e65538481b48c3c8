import {
  closuresArbitrary as closures,
  wayArbitrary as way,
} from '@forcella/test/builders/wayArbitrary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getTileAddress } from '../geometry/tiles';
import { LANDMARK_KINDS } from './junctionTile';
import { decodeJunctionTile, encodeJunctionTile } from './tileCodec';

const lat = fc.integer({ min: 46_490_000, max: 46_510_000 }).map((units) => units / 1e6);
const lon = fc.integer({ min: -10_000, max: 10_000 }).map((units) => units / 1e6);
const text = fc.string({ unit: 'grapheme' });
const nodeId = fc.integer({ min: 0, max: 2 ** 50 });
const line = fc.array(fc.record({ lat, lon }), { minLength: 2 });
const kind = fc.constantFrom(...LANDMARK_KINDS);
const tileArbitrary = fc.record({
  address: fc.constant(getTileAddress({ lat: 46.5, lon: 0 }, 14)),
  edges: fc.array(fc.record({ way, fromNodeId: nodeId, toNodeId: nodeId, line })),
  landmarks: fc.array(
    fc.record({
      kind,
      name: fc.option(text),
      ele: fc.option(fc.integer({ min: -400, max: 5000 })),
      lat,
      lon,
    }),
  ),
  sanctuaries: fc.array(fc.record({ name: fc.option(text), rings: fc.array(line), closures }), {
    maxLength: 2,
  }),
});

/** A T5 path named "A", a track with no grade, and a peak named "A". */
const FORMAT_1_BYTES = Uint8Array.of(
  ...[1, 14, 128, 64, 163, 45],
  ...[1, 1, 65],
  ...[2, ...[7, 8, 4, 2, 1, 0, 0, 2, 0, 0, 20, 20], ...[8, 9, 3, 0, 0, 0, 0, 2, 0, 0, 20, 20]],
  ...[1, 1, 1, 0, 0],
);

describe('junction tile codec', () => {
  it('decodes what it encoded', () => {
    const property = fc.property(tileArbitrary, (tile) => {
      expect(decodeJunctionTile(encodeJunctionTile(tile))).toEqual(tile);
    });
    fc.assert(property, { seed: 1 });
  });

  it('decodes the names, hard grades and landmarks of format 1', () => {
    expect(decodeJunctionTile(FORMAT_1_BYTES)).toMatchObject({
      edges: [
        { fromNodeId: 7, toNodeId: 8, way: { kind: 'path', name: 'A', sacGrade: 5 } },
        { fromNodeId: 8, toNodeId: 9, way: { kind: 'track' } },
      ],
      landmarks: [{ kind: 'peak', name: 'A', ele: null }],
    });
  });

  it('leaves unknown what format 1 does not hold', () => {
    expect(decodeJunctionTile(FORMAT_1_BYTES).edges[1].way).toMatchObject({
      sacGrade: null,
      surface: null,
      footAccess: 'unknown',
      bikeAccess: 'unknown',
    });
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
    expect(() => decodeJunctionTile(bytes)).toThrow('version must be 1 or 2');
  });

  it.each([1, 2])('rejects random bytes after version %i', (version) => {
    const property = fc.property(fc.uint8Array({ minLength: 200, maxLength: 400 }), (bytes) => {
      expect(() => decodeJunctionTile(Uint8Array.of(version, ...bytes))).toThrow(RangeError);
    });
    fc.assert(property, { seed: 3 });
  });
});
