import { createTrack, ORIGIN } from '@forcella/test/builders/track';
import { expect, it, vi } from 'vitest';
import { TILE_SETS } from '../api/tileSets';
import { getTileAddress } from '../geometry/tiles';
import { runToCompletion } from '../tasks/slicedTask';
import {
  buildCorridor,
  DATA_TILE_KINDS,
  getTileKey,
  listCorridorTileKeys,
  parseTileKey,
} from './dataTiles';

it.each(DATA_TILE_KINDS)('covers 1.5 km to each side of a track with %s tiles', (kind) => {
  const createLine = (eastM) =>
    createTrack(
      [
        [eastM, 0],
        [eastM + 8000, 40_000],
      ],
      100,
    );
  const keys = runToCompletion(listCorridorTileKeys(createLine(0)));
  const missingKeys = [...createLine(-1500), ...createLine(1500)]
    .map((point) => getTileKey(kind, getTileAddress(point, TILE_SETS[kind].maxZoom)))
    .filter((key) => !keys.includes(key));
  expect(missingKeys).toEqual([]);
});

it('lists the tiles for the instructions first', () => {
  const track = createTrack(
    [
      [0, 0],
      [5000, 0],
    ],
    100,
  );
  const { instructionKeys, tileKeys } = runToCompletion(buildCorridor(track));
  expect(tileKeys.slice(0, instructionKeys.length)).toEqual(instructionKeys);
});

it('reads each point of a track once for its corridor', () => {
  const getPoint = vi.fn(() => ORIGIN);
  runToCompletion(buildCorridor(Object.defineProperty([], 0, { get: getPoint })));
  expect(getPoint).toHaveBeenCalledTimes(1);
});

it('parses the file path of format version 1', () => {
  expect(parseTileKey('heights/12-2156-1438')).toEqual({
    kind: 'heights',
    address: { z: 12, x: 2156, y: 1438 },
  });
});
