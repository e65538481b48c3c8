import { densifyLine } from '@forcella/core/geometry/densifyLine';
import type { Coordinate } from '@forcella/core/model/track';

/** Cells of about 110 m in the Alps, so a path and the road beside it mostly share theirs. */
const ROWS_PER_DEGREE = 1000;
const COLUMNS_PER_DEGREE = 700;
const SAMPLE_SPACING_M = 40;
/** Keys stay small integers. They repeat every 32°, which no two compared lines span. */
const INDEX_BIT_COUNT = 15;
const INDEX_MASK = 2 ** INDEX_BIT_COUNT - 1;

/** The keys of the grid cells that a line crosses. */
export type Footprint = ReadonlySet<number>;

function getCellKey({ lat, lon }: Coordinate): number {
  const row = Math.floor(lat * ROWS_PER_DEGREE) & INDEX_MASK;
  return (row << INDEX_BIT_COUNT) | (Math.floor(lon * COLUMNS_PER_DEGREE) & INDEX_MASK);
}

export function createFootprint(line: readonly Coordinate[]): Footprint {
  return new Set(densifyLine(line, SAMPLE_SPACING_M).map(getCellKey));
}

export function mergeFootprints(footprints: readonly Iterable<number>[]): Footprint {
  const keys = new Set<number>();
  for (const footprint of footprints) for (const key of footprint) keys.add(key);
  return keys;
}

/** Returns the fraction of `footprint` that `other` covers. */
export function getCoveredFraction(footprint: Footprint, other: Footprint): number {
  let coveredCount = 0;
  for (const key of footprint) if (other.has(key)) coveredCount++;
  return coveredCount / footprint.size;
}
