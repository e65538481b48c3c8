import type { Branch } from '../junctions/pathGraph';
import { findFirstIndex } from '../math/findFirstIndex';
import { sumValues } from '../math/sumValues';

/** A stretch of a route, in distances from its start. */
export interface DistanceRange {
  startM: number;
  endM: number;
}

/** A stretch of the route on one edge, in one direction. */
export interface WayRange extends DistanceRange {
  branch: Branch;
}

export interface ClassRange<Value> extends DistanceRange {
  value: Value;
}

export interface ClassLength<Value> {
  value: Value;
  lengthM: number;
}

/** A whole route, divided into classes. */
export interface Breakdown<Value> {
  /** In route order, with no gap. Neighbours differ in their value. */
  ranges: ClassRange<Value>[];
  /** The classes that occur. */
  lengths: ClassLength<Value>[];
}

export function sumLengthsM(ranges: readonly DistanceRange[]): number {
  return sumValues(ranges.map(({ startM, endM }) => endM - startM));
}

export function compareStarts(first: DistanceRange, second: DistanceRange): number {
  return first.startM - second.startM;
}

/** Joins the sorted `ranges` where at most `maxGapM` lies between them. */
export function mergeRanges(ranges: readonly DistanceRange[], maxGapM = 0): DistanceRange[] {
  const mergedRanges: DistanceRange[] = [];
  for (const { startM, endM } of ranges) {
    const last = mergedRanges.at(-1);
    if (last && startM - last.endM <= maxGapM) last.endM = Math.max(last.endM, endM);
    else mergedRanges.push({ startM, endM });
  }
  return mergedRanges;
}

/** Adds `marginM` to both ends of the sorted `ranges`, and joins those that then touch. */
export function expandRanges(ranges: readonly DistanceRange[], marginM: number): DistanceRange[] {
  return mergeRanges(
    ranges.map(({ startM, endM }) => ({ startM: startM - marginM, endM: endM + marginM })),
  );
}

/** Returns the parts of `ranges` that lie within `limits`. Both are sorted and do not overlap. */
export function intersectRanges<Range extends DistanceRange>(
  ranges: readonly Range[],
  limits: readonly DistanceRange[],
): Range[] {
  const parts: Range[] = [];
  for (const limit of limits) {
    let index = findFirstIndex(ranges, ({ endM }) => endM > limit.startM);
    for (; index < ranges.length && ranges[index].startM < limit.endM; index++) {
      const range = ranges[index];
      const startM = Math.max(range.startM, limit.startM);
      const endM = Math.min(range.endM, limit.endM);
      parts.push(
        startM === range.startM && endM === range.endM ? range : { ...range, startM, endM },
      );
    }
  }
  return parts;
}

/** `pieces` cover the route in any order. The lengths follow the order of `values`. */
export function createBreakdown<Value>(
  pieces: readonly ClassRange<Value>[],
  values: readonly Value[],
): Breakdown<Value> {
  const ranges: ClassRange<Value>[] = [];
  for (const { startM, endM, value } of pieces.slice().sort(compareStarts)) {
    const last = ranges.at(-1);
    if (last?.value === value) last.endM = endM;
    else ranges.push({ startM, endM, value });
  }
  const lengths = values.map((value) => ({
    value,
    lengthM: sumLengthsM(ranges.filter((range) => range.value === value)),
  }));
  return { ranges, lengths: lengths.filter(({ lengthM }) => lengthM > 0) };
}

/** Returns what the sorted `ranges` leave of a route of `totalDistanceM`. */
export function listUncoveredRanges(
  ranges: readonly DistanceRange[],
  totalDistanceM: number,
): DistanceRange[] {
  return [0]
    .concat(ranges.map(({ endM }) => endM))
    .map((startM, index) => ({ startM, endM: ranges.at(index)?.startM ?? totalDistanceM }))
    .filter(({ startM, endM }) => startM < endM);
}
