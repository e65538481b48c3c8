import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { containsCoordinate } from '../geometry/bounds';
import { findLayerRegion, getTrackCoverage, getUncoveredAreas } from './coverage';

const WEST_REGION = [0, 0, 5, 10];
const EAST_REGION = [5, 0, 10, 10];

describe('getUncoveredAreas', () => {
  it('is empty when two regions cover the area together', () => {
    expect(getUncoveredAreas([1, 1, 9, 9], [WEST_REGION, EAST_REGION])).toEqual([]);
  });

  it('holds each point outside overlapping regions once, and no point inside them', () => {
    const degrees = fc.nat(9);
    const region = fc
      .tuple(degrees, degrees, degrees, degrees)
      .map(([west, south, width, height]) => [west, south, west + width, south + height]);
    const point = fc
      .tuple(degrees, degrees)
      .map(([lat, lon]) => ({ lat: lat + 0.5, lon: lon + 0.5 }));
    fc.assert(
      fc.property(fc.array(region), point, (regions, coordinate) => {
        const containsPoint = (bounds) => containsCoordinate(bounds, coordinate);
        expect(getUncoveredAreas([0, 0, 10, 10], regions).filter(containsPoint)).toHaveLength(
          regions.some(containsPoint) ? 0 : 1,
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('getTrackCoverage', () => {
  const track = [1, 4, 6, 9].map((lon) => ({ lat: 5, lon }));

  it.each([
    ['full', 'two regions cover it together', [WEST_REGION, EAST_REGION]],
    ['partial', 'its end is outside', [WEST_REGION]],
    ['partial', 'its start is outside', [EAST_REGION]],
    ['partial', 'a segment crosses a gap between two regions', [WEST_REGION, [5.5, 0, 10, 10]]],
    ['none', 'there is no region', []],
  ])('is %s when %s', (expectedCoverage, _condition, areas) => {
    const regions = areas.map((bounds) => ({ bounds, maxZoom: 14 }));
    expect(getTrackCoverage(track, regions)).toBe(expectedCoverage);
  });

  it('is coarse when a part is covered only at a low zoom', () => {
    const regions = [
      { bounds: WEST_REGION, maxZoom: 14 },
      { bounds: EAST_REGION, maxZoom: 10 },
    ];
    expect(getTrackCoverage(track, regions)).toBe('coarse');
  });
});

describe('findLayerRegion', () => {
  const tileSet = { minZoom: 8, maxZoom: 16 };
  const premiumRegion = { bounds: WEST_REGION, layerIds: ['austria'], maxZoom: 14 };
  const plainRegion = { bounds: EAST_REGION, layerIds: [], maxZoom: 16 };
  const coarseRegion = { bounds: [0, 0, 20, 10], layerIds: ['austria'], maxZoom: 10 };

  it.each([
    ['the region that holds the layer', 2, premiumRegion],
    ['no region where a sharper one lacks the layer', 7, undefined],
    ['a coarse region where no sharper one exists', 15, coarseRegion],
    ['no region outside all of them', 25, undefined],
  ])('finds %s', (_title, lon, expected) => {
    const regions = [coarseRegion, plainRegion, premiumRegion];
    expect(findLayerRegion(regions, 'austria', tileSet, { lat: 5, lon })).toBe(expected);
  });
});
