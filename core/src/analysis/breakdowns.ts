import { getRoutingProfile, type Activity } from '../model/activity';
import { gradeSchema, type Grade } from '../model/grades';
import type { SlicedTask } from '../tasks/slicedTask';
import { getGrade, GRADE_LEVELS } from '../ways/difficulty';
import { isFormat1Way, SURFACES, type Way } from '../ways/way';
import { getHazard } from './hazard';
import {
  createBreakdown,
  mergeRanges,
  type Breakdown,
  type ClassRange,
  type DistanceRange,
  type WayRange,
} from './ranges';
import { mapSamples } from './sampleRanges';
import type { TileLookup } from './tileLookup';
import type { RouteWays } from './wayRanges';

/**
 * `road` is any way that needs no grade, and `ungraded` a trail that lacks one. `offPath` follows
 * no mapped way. `unknown` has no tile, or one of format 1.
 */
export type DifficultyClass = Grade | 'road' | 'ungraded' | 'offPath' | 'unknown';

const GRADES_BY_LEVEL = gradeSchema.options
  .slice()
  .sort((first, second) => GRADE_LEVELS[first] - GRADE_LEVELS[second]);
export const DIFFICULTY_CLASSES = [
  'road',
  ...GRADES_BY_LEVEL,
  'ungraded',
  'offPath',
  'unknown',
] as const;

export const SURFACE_CLASSES = [...SURFACES, 'unknown'] as const;
export type SurfaceClass = (typeof SURFACE_CLASSES)[number];

function classifyDifficulty(way: Way, activity: Activity): DifficultyClass {
  const grade = getHazard(way, activity) ?? getGrade(way, getRoutingProfile(activity));
  if (grade) return grade;
  if (isFormat1Way(way)) return 'unknown';
  return way.isTrail ? 'ungraded' : 'road';
}

function classifyWays<Value>(
  wayRanges: WayRange[],
  classifyWay: (way: Way) => Value,
): ClassRange<Value>[] {
  return wayRanges.map(({ startM, endM, branch }) => ({
    startM,
    endM,
    value: classifyWay(branch.edge.way),
  }));
}

function assignClass<Value>(ranges: readonly DistanceRange[], value: Value): ClassRange<Value>[] {
  return mergeRanges(ranges).map((range) => ({ ...range, value }));
}

export function* getDifficultyBreakdown(
  { wayRanges, unmappedSamples }: RouteWays,
  findTile: TileLookup,
  activity: Activity,
): SlicedTask<Breakdown<DifficultyClass>> {
  const tiles = yield* mapSamples(unmappedSamples, findTile);
  const offPathSamples = unmappedSamples.filter((_, index) => tiles[index]);
  const unknownSamples = unmappedSamples.filter((_, index) => !tiles[index]);
  const pieces = classifyWays(wayRanges, (way) => classifyDifficulty(way, activity)).concat(
    assignClass(offPathSamples, 'offPath'),
    assignClass(unknownSamples, 'unknown'),
  );
  return createBreakdown(pieces, DIFFICULTY_CLASSES);
}

export function getSurfaceBreakdown({
  wayRanges,
  unmappedSamples,
}: RouteWays): Breakdown<SurfaceClass> {
  const pieces = classifyWays<SurfaceClass>(wayRanges, ({ surface }) => surface ?? 'unknown');
  return createBreakdown(pieces.concat(assignClass(unmappedSamples, 'unknown')), SURFACE_CLASSES);
}

export function findHardestGrade({ ranges }: Breakdown<DifficultyClass>): Grade | null {
  const values = new Set(ranges.map(({ value }) => value));
  return GRADES_BY_LEVEL.filter((grade) => values.has(grade)).at(-1) ?? null;
}
