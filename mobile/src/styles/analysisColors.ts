import type { RouteAnalysis } from '@forcella/core/analysis/analyzeRoute';
import type { DifficultyClass, SurfaceClass } from '@forcella/core/analysis/breakdowns';
import {
  type DistanceRange,
  intersectRanges,
  listUncoveredRanges,
} from '@forcella/core/analysis/ranges';
import { PALETTES } from '@forcella/core/map-style/palette';
import { getSlopeClassIndex, SLOPE_CLASSES } from '@forcella/core/terrain/slope';
import { MAP_COLORS, type Theme } from './theme';

export interface ColoredRange extends DistanceRange {
  color: string;
}

const ROAD_COLORS = { light: '#2B7A9B', dark: '#62B6D9' };

/** A grade has the color of the map's legend. `offPath` and `unknown` have `MAP_COLORS.route`. */
export function getDifficultyColors({
  colorScheme,
  colors,
}: Theme): Record<DifficultyClass, string> {
  const { easyPath, moderatePath, difficultPath, extremePath } = PALETTES[colorScheme];
  return {
    road: ROAD_COLORS[colorScheme],
    T1: easyPath,
    S0: easyPath,
    S1: easyPath,
    T2: moderatePath,
    S2: moderatePath,
    T3: difficultPath,
    S3: difficultPath,
    T4: extremePath,
    T5: extremePath,
    T6: extremePath,
    S4: extremePath,
    S5: extremePath,
    S6: extremePath,
    viaFerrata: extremePath,
    ungraded: colors.inactiveTrack,
    offPath: MAP_COLORS.route,
    unknown: MAP_COLORS.route,
  };
}

export function getSurfaceColors({ colorScheme, colors }: Theme): Record<SurfaceClass, string> {
  return {
    paved: ROAD_COLORS[colorScheme],
    cobbles: '#8C7AA9',
    gravel: '#D0A850',
    ground: '#96683C',
    rock: '#77808A',
    unknown: colors.border,
  };
}

export function getSlopeColor(slopeDeg: number): string {
  return SLOPE_CLASSES[getSlopeClassIndex(slopeDeg)].color;
}

/** Colors a line by its slopes on snow, and else by grade. The ranges do not overlap. */
export function listColoredRanges(
  { difficulty, slopes }: RouteAnalysis,
  theme: Theme,
): ColoredRange[] {
  const addColor = (ranges: DistanceRange[], color: string) =>
    ranges.map(({ startM, endM }) => ({ startM, endM, color }));
  if (slopes) {
    return slopes.steepTerrain.flatMap(({ minDeg, ranges }, index) => {
      const steeperRanges = slopes.steepTerrain.at(index + 1)?.ranges ?? [];
      const classRanges = intersectRanges(ranges, listUncoveredRanges(steeperRanges, Infinity));
      return addColor(classRanges, getSlopeColor(minDeg));
    });
  }
  const colors = getDifficultyColors(theme);
  return difficulty.lengths.flatMap(({ value }) =>
    addColor(
      difficulty.ranges.filter((range) => range.value === value),
      colors[value],
    ),
  );
}
