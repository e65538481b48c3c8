import { describe, expect, it, vi } from 'vitest';
import { countTiles, getTileRange } from '../geometry/tiles';
import { estimateRegionSize, getDownloadLimitError } from './sizeEstimate';

const BOUNDS = [11, 46, 12, 47];
const EUROPE = [-25, 34, 45, 72];
const PREMIUM_MAP = { id: 'austria', bounds: EUROPE, minZoom: 8, maxZoom: 17 };

/** Returns the bytes that the tiles under `pathPrefix` add to the estimate. */
async function estimateTileBytes(
  pathPrefix,
  { getTileBytes = () => 1000, serverBounds = EUROPE, ...overrides } = {},
) {
  const definition = { bounds: BOUNDS, layerIds: [], maxZoom: 14, ...overrides };
  const server = { bounds: serverBounds, premiumMaps: [PREMIUM_MAP] };
  const measureTile = async (path) =>
    path.startsWith(pathPrefix) ? getTileBytes(Number(path.split('/').at(-2))) : 0;
  const withTiles = await estimateRegionSize(definition, server, measureTile);
  const withoutTiles = await estimateRegionSize(definition, server, async () => 0);
  return withTiles.sizeBytes - withoutTiles.sizeBytes;
}

describe('estimateRegionSize', () => {
  it('is within 10% when tile sizes rise from west to east', async () => {
    const range = getTileRange(BOUNDS, 14);
    const expectedBytes = countTiles(range) * (range.maxX - range.minX) * 500;
    const sizeBytes = await estimateTileBytes('/tiles/base/14/', {
      getTileBytes: (x) => (x - range.minX) * 1000,
    });
    expect(Math.abs(sizeBytes / expectedBytes - 1)).toBeLessThan(0.1);
  });

  it('counts a premium map up to the chosen zoom', async () => {
    const sizeBytes = await estimateTileBytes('/tiles/premium/austria/16/', {
      layerIds: ['austria'],
      maxZoom: 16,
    });
    expect(sizeBytes).toBe(countTiles(getTileRange(BOUNDS, 16)) * 1000);
  });

  it('counts no layer that was not chosen', async () => {
    expect(await estimateTileBytes('/terrain/')).toBe(0);
  });

  it('counts the junction tiles at every chosen zoom', async () => {
    expect(await estimateTileBytes('/tiles/junctions/', { maxZoom: 8 })).toBe(
      countTiles(getTileRange(BOUNDS, 14)) * 1000,
    );
  });

  it("finds a server's small map inside a large region", async () => {
    const range = getTileRange(BOUNDS, 14);
    const sizeBytes = await estimateTileBytes('/tiles/base/14/', {
      bounds: EUROPE,
      serverBounds: BOUNDS,
      getTileBytes: (x) => (x >= range.minX && x <= range.maxX ? 1000 : 0),
    });
    expect(sizeBytes).toBe(countTiles(range) * 1000);
  });

  it("counts elevation tiles beyond the server's map", async () => {
    const sizeBytes = await estimateTileBytes('/tiles/elevation/12/', {
      serverBounds: [11, 46, 11.5, 47],
    });
    expect(sizeBytes).toBe(countTiles(getTileRange(BOUNDS, 12)) * 1000);
  });

  it('measures fewer than 100 tiles for all of Europe', async () => {
    const measureTile = vi.fn(async () => 1000);
    await estimateRegionSize(
      { bounds: EUROPE, layerIds: [], maxZoom: 16 },
      { bounds: EUROPE, premiumMaps: [] },
      measureTile,
    );
    expect(measureTile.mock.calls.length).toBeLessThan(100);
  });
});

describe('getDownloadLimitError', () => {
  it.each([
    [null, 2e9, 2.5e9],
    ['tooLarge', 2e9 + 1, 64e9],
    ['notEnoughSpace', 100e6, 600e6 - 1],
  ])('is %s for %d bytes with %d bytes free', (expectedError, sizeBytes, freeSpaceBytes) => {
    expect(getDownloadLimitError({ tileCount: 1000, sizeBytes }, freeSpaceBytes)).toBe(
      expectedError,
    );
  });

  it('is tooManyTiles for millions of empty tiles', () => {
    expect(getDownloadLimitError({ tileCount: 5e6, sizeBytes: 10e6 }, 64e9)).toBe('tooManyTiles');
  });
});
