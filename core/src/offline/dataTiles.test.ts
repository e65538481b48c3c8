import { createTrack } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TILE_SETS } from '../api/tileSets';
import { offsetCoordinate } from '../geometry/sphere';
import { getTileAddress } from '../geometry/tiles';
import { runToCompletion } from '../tasks/slicedTask';
import {
  DATA_TILE_KINDS,
  getTileKey,
  listCorridorTileKeys,
  listInstructionTileKeys,
  parseTileKey,
} from './dataTiles';

it.each(DATA_TILE_KINDS)('covers 1.5 km to each side of a track with %s tiles', (kind) => {
  const vertices = fc.array(fc.tuple(fc.nat(9000), fc.nat(9000)), { minLength: 1, maxLength: 4 });
  const offset = fc.constantFrom(-1500, 0, 1500);
  const spacing = fc.integer({ min: 20, max: 4000 });
  const property = fc.property(
    vertices,
    spacing,
    offset,
    offset,
    (points, spacingM, eastM, northM) => {
      const keys = new Set(runToCompletion(listCorridorTileKeys(createTrack(points, spacingM))));
      const missingKeys = createTrack(points, 50)
        .map((point) => offsetCoordinate(point, eastM, northM))
        .map((point) => getTileKey(kind, getTileAddress(point, TILE_SETS[kind].maxZoom)))
        .filter((key) => !keys.has(key));
      expect(missingKeys).toEqual([]);
    },
  );
  fc.assert(property, { seed: 1 });
});

it('lists the tiles for the instructions first', () => {
  const track = createTrack(
    [
      [0, 0],
      [5000, 0],
    ],
    100,
  );
  const instructionKeys = runToCompletion(listInstructionTileKeys(track));
  const corridorKeys = runToCompletion(listCorridorTileKeys(track));
  expect(corridorKeys.slice(0, instructionKeys.length)).toEqual(instructionKeys);
});

it('parses the file path of format version 1', () => {
  expect(parseTileKey('heights/12-2156-1438')).toEqual({
    kind: 'heights',
    address: { z: 12, x: 2156, y: 1438 },
  });
});
