import type { LocatedPlace } from '../network/locatePlaces';
import type { SamplePlaceKind } from '../network/places';
import type { SampleOsmRelation, SampleTags } from '../osmData';
import { getPlaneDistanceM } from '../plane';
import { createFractalNoise } from '../random';
import {
  blurGrid,
  createGrid,
  getCellCenter,
  getGradient,
  listCellsWithin,
  type SquareGrid,
} from '../terrain/grid';
import { tracePolygons } from '../terrain/tracePolygons';

const TREE_LINE_M = 1860;
const ROCK_LINE_M = 2340;
const SNOW_LINE_M = 2860;
const CLEARING_RADII_M: Partial<Record<SamplePlaceKind, number>> = {
  village: 600,
  hamlet: 520,
  hut: 260,
  station: 240,
};

interface Site {
  /** The elevation plus noise, which makes the vegetation limits irregular. */
  climateElevationM: number;
  slope: number;
  /** 1 at a settlement, falling to 0 at the edge of its clearing. */
  clearing: number;
  patchiness: number;
}

function getWoodlandScore({ slope, clearing, patchiness }: Site): number {
  return (
    Math.min((slope - 0.2) * 4, 0.62) + 0.8 * patchiness * Math.min(1, slope * 2) - 2.2 * clearing
  );
}

function getRockScore({ climateElevationM, slope }: Site): number {
  return Math.max((climateElevationM - ROCK_LINE_M) / 260, -1.5) + (slope - 0.7) * 2.6;
}

/** Each cover lies where its score is positive. */
const COVERS: { tags: SampleTags; getScore: (site: Site) => number }[] = [
  {
    tags: { landuse: 'meadow' },
    getScore: (site) =>
      Math.min((TREE_LINE_M - site.climateElevationM) / 100, -getWoodlandScore(site)),
  },
  {
    tags: { landuse: 'forest' },
    getScore: (site) =>
      Math.min(
        (TREE_LINE_M - site.climateElevationM) / 100,
        getWoodlandScore(site),
        -getRockScore(site),
      ),
  },
  {
    tags: { natural: 'scrub' },
    getScore: (site) =>
      Math.min(0.5 - Math.abs(site.climateElevationM - TREE_LINE_M - 50) / 100, site.patchiness),
  },
  {
    tags: { natural: 'scree' },
    getScore: (site) =>
      Math.min((site.climateElevationM - ROCK_LINE_M + 190) / 100, -getRockScore(site)),
  },
  {
    tags: { natural: 'bare_rock' },
    getScore: (site) => Math.min(getRockScore(site), (SNOW_LINE_M - site.climateElevationM) / 100),
  },
  {
    tags: { natural: 'glacier' },
    getScore: (site) => (site.climateElevationM - SNOW_LINE_M) / 100,
  },
];

const getClimateVariation = createFractalNoise(61, 900, 4);
const getPatchiness = createFractalNoise(62, 1100, 4);

function createClearings(size: number, places: LocatedPlace[]): Float32Array {
  const grid = createGrid(size);
  for (const { kind, point } of places) {
    const radiusM = CLEARING_RADII_M[kind];
    if (radiusM === undefined) continue;
    for (const cell of listCellsWithin(grid, point, radiusM)) {
      const closeness = 1 - getPlaneDistanceM(point, getCellCenter(grid, cell)) / radiusM;
      grid.values[cell] = Math.max(grid.values[cell], closeness);
    }
  }
  return grid.values;
}

export function createLandCover(
  elevation: SquareGrid,
  places: LocatedPlace[],
): SampleOsmRelation[] {
  const clearings = createClearings(elevation.size, places);
  const sites = Array.from(elevation.values, (elevationM, cell): Site => {
    const point = getCellCenter(elevation, cell);
    return {
      climateElevationM: elevationM + 90 * getClimateVariation(point),
      slope: getGradient(elevation, point).slope,
      clearing: clearings[cell],
      patchiness: getPatchiness(point),
    };
  });
  return COVERS.flatMap(({ tags, getScore }) => {
    const scores = createGrid(elevation.size, (_, cell) => getScore(sites[cell]));
    return tracePolygons(blurGrid(scores, 1), 0).map((rings) => ({
      tags: { type: 'multipolygon', ...tags },
      members: rings.map((points, index) => ({
        way: { points, tags: {} },
        role: index === 0 ? 'outer' : 'inner',
      })),
    }));
  });
}
