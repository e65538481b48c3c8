import type { JunctionTile } from '../junctions/junctionTile';
import { matchRoute } from '../map-matching/matchRoute';
import { createRouteWindow, type RouteWindow } from '../map-matching/routeWindows';
import { getRoutingProfile, type Activity } from '../model/activity';
import type { Grade } from '../model/grades';
import type { RouteIndex } from '../route-index/routeIndex';
import { scaleProgress } from '../tasks/scaleProgress';
import type { SlicedTask } from '../tasks/slicedTask';
import type { TerrainSurface } from '../terrain/surface';
import { isFormat1Way } from '../ways/way';
import { listBanFindings } from './banFindings';
import {
  DIFFICULTY_CLASSES,
  findHardestGrade,
  getDifficultyBreakdown,
  getSurfaceBreakdown,
  type DifficultyClass,
  type SurfaceClass,
} from './breakdowns';
import { listClosureFindings } from './closureFindings';
import { compareFindings, type Finding } from './finding';
import { isOnSnow } from './hazard';
import { createBreakdown, intersectRanges, type Breakdown } from './ranges';
import { listSanctuaryFindings } from './sanctuaryFindings';
import type { Slopes } from './slopes';
import { analyzeBareTerrain, analyzeSnowTerrain } from './terrainAnalysis';
import { createTileLookup } from './tileLookup';
import { listConditionFindings, listGradeFindings } from './wayFindings';
import { clipWays, listRouteWays } from './wayRanges';

export interface AnalysisOptions {
  activity: Activity;
  /** The date for which closures are evaluated, as `YYYY-MM-DD`. */
  date: string;
  /** The heights along the route. Without them, slopes are unknown. */
  terrain?: TerrainSurface;
  /** The part to analyse, by default the whole route. */
  window?: RouteWindow;
}

export interface RouteAnalysis {
  routeIndex: RouteIndex;
  activity: Activity;
  difficulty: Breakdown<DifficultyClass>;
  surface: Breakdown<SurfaceClass>;
  /** Of the graded ways. A stretch that is `ungraded`, `offPath` or `unknown` may be harder. */
  hardestGrade: Grade | null;
  /** The most serious first. */
  findings: Finding[];
  /** Of the whole route, for activities on snow only. */
  slopes: Slopes | null;
  /** Whether path or height data is missing or of format 1, so that findings may be missing too. */
  isIncomplete: boolean;
}

/** Classifies the ways under `routeIndex` from `tiles`. Any of the tiles may be missing. */
export function* analyzeRoute(
  routeIndex: RouteIndex,
  tiles: readonly JunctionTile[],
  { activity, date, terrain, window = createRouteWindow(routeIndex) }: AnalysisOptions,
): SlicedTask<RouteAnalysis> {
  const profile = getRoutingProfile(activity);
  const match = yield* scaleProgress(matchRoute(routeIndex, tiles, profile, window), 0, 0.7);
  // Findings with a minimum length are measured with the window's margins, then clipped to it.
  const unclippedWays = yield* scaleProgress(listRouteWays(match, activity), 0.7, 0.75);
  const ways = clipWays(unclippedWays, window);
  const { samples, wayRanges } = ways;
  const difficultyTask = getDifficultyBreakdown(unclippedWays, createTileLookup(tiles), activity);
  const unclippedDifficulty = yield* scaleProgress(difficultyTask, 0.75, 0.8);
  const difficultyRanges = intersectRanges(unclippedDifficulty.ranges, [window]);
  const difficulty = createBreakdown(difficultyRanges, DIFFICULTY_CLASSES);
  const bans = yield* scaleProgress(listBanFindings(ways, match), 0.8, 0.85);
  const sanctuaryTask = listSanctuaryFindings(unclippedWays.samples, tiles, {
    activity,
    date,
    window,
  });
  const sanctuaries = yield* scaleProgress(sanctuaryTask, 0.85, 0.9);
  const terrainTask = isOnSnow(activity)
    ? analyzeSnowTerrain(samples, terrain)
    : analyzeBareTerrain(unclippedWays.samples, unclippedDifficulty, terrain, window);
  const { findings, slopes, lacksHeights } = yield* scaleProgress(terrainTask, 0.9, 1);
  return {
    routeIndex,
    activity,
    difficulty,
    surface: getSurfaceBreakdown(ways),
    hardestGrade: findHardestGrade(difficulty),
    findings: [
      ...listGradeFindings(wayRanges, activity),
      ...listClosureFindings(wayRanges, profile, date),
      ...listConditionFindings(routeIndex, wayRanges, activity),
      ...bans,
      ...sanctuaries,
      ...findings,
    ].sort(compareFindings),
    slopes,
    isIncomplete:
      lacksHeights ||
      difficulty.ranges.some(({ value }) => value === 'unknown') ||
      wayRanges.some(({ branch }) => isFormat1Way(branch.edge.way)),
  };
}
