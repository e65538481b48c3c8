import { createReliefSurface, MOUNTAINS } from '@forcella/test/builders/relief';
import { ORIGIN } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { countTiles, getTileAddress, getTileRange, listTiles } from '../geometry/tiles';
import { convertColumnToLon, convertRowToLat, expandWindow, getCornerWindow } from './grid';
import { computeShadowMap } from './shadowSweep';
import { planShadowPatches, traceShadowPatch } from './shadowPatches';
import { createSurface } from './surface';

const MORNING_MS = Date.parse('2027-03-15T07:00Z');
const PATCH = getTileAddress(ORIGIN, 13);
const REGION = [11.5, 46.5, 11.52, 46.52];

function containsPosition({ geometry }, [lon, lat]) {
  const crossings = geometry.coordinates.flat().flatMap((ring) =>
    ring.slice(1).filter(([endLon, endLat], index) => {
      const [startLon, startLat] = ring[index];
      const crossingLon = startLon + ((endLon - startLon) * (lat - startLat)) / (endLat - startLat);
      return startLat > lat !== endLat > lat && crossingLon > lon;
    }),
  );
  return crossings.length % 2 === 1;
}

describe('traceShadowPatch', () => {
  it('encloses exactly the samples that the shadow map shades', () => {
    const surface = createReliefSurface(MOUNTAINS);
    const window = expandWindow(getCornerWindow(PATCH, 10), 1);
    const { values, left, top, width, zoom } = computeShadowMap(surface, window, MORNING_MS);

    const [feature] = traceShadowPatch(surface, PATCH, MORNING_MS);

    const getPosition = (index) => [
      convertColumnToLon(left + (index % width), zoom),
      convertRowToLat(top + Math.floor(index / width), zoom),
    ];
    expect(new Set(values)).toEqual(new Set([0, 1]));
    const isInterior = (position) => position > 1 && position < width - 2;
    const wrongIndexes = [...values.keys()]
      .filter((index) => isInterior(index % width) && isInterior(Math.floor(index / width)))
      .filter((index) => containsPosition(feature, getPosition(index)) !== (values[index] === 1));
    expect(wrongIndexes).toEqual([]);
  });

  it('marks missing terrain as unknown', () => {
    const features = traceShadowPatch(createSurface([]), PATCH, MORNING_MS);
    expect(features.map(({ properties }) => properties.illumination)).toEqual(['unknown']);
  });
});

describe('planShadowPatches', () => {
  it('plans nothing outside the regions', () => {
    expect(planShadowPatches([12, 46, 13, 47], [REGION])).toBeNull();
  });

  it('covers a small region in a wide view at full resolution', () => {
    expect(listTiles(planShadowPatches([11, 46, 12, 47], [REGION]))).toEqual(
      listTiles(getTileRange(REGION, 15)),
    );
  });

  it('limits the work for a large region in a wide view', () => {
    expect(countTiles(planShadowPatches([11, 46, 12, 47], [[10, 45, 13, 48]]))).toBeLessThanOrEqual(
      48,
    );
  });
});
