import type { Track, TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { fitProfile, interpolateElevationM, type UncertainVertex } from './fitProfile';
import { NEIGHBOUR_DISTANCE_M, type LinePoint, type SamplingPlan } from './samplingPlan';
import { getTerrainToleranceM } from './terrainTolerance';

const POINTS_PER_SLICE = 500;

/** One for each of a sampling plan's `coordinates`. `undefined` is unknown. */
type TerrainElevations = readonly (number | undefined)[];

interface TerrainSample extends UncertainVertex {
  pointIndex: number;
}

function getToleranceM(elevationsM: TerrainElevations, index: number, centerM: number): number {
  const eastRiseM = (elevationsM[index + 2] ?? centerM) - (elevationsM[index + 1] ?? centerM);
  const northRiseM = (elevationsM[index + 4] ?? centerM) - (elevationsM[index + 3] ?? centerM);
  return getTerrainToleranceM(Math.hypot(eastRiseM, northRiseM) / (2 * NEIGHBOUR_DISTANCE_M));
}

/** Splits the plan's gaps wherever the terrain is unknown. */
function* listKnownRuns(
  { gaps, distancesM }: SamplingPlan,
  elevationsM: TerrainElevations,
): SlicedTask<TerrainSample[][]> {
  const runs: TerrainSample[][] = [];
  for (const gap of gaps) {
    let run: TerrainSample[] = [];
    for (const { pointIndex, coordinateIndex } of gap) {
      if (coordinateIndex % POINTS_PER_SLICE === 0) yield 0;
      const elevationM = elevationsM[coordinateIndex];
      if (elevationM === undefined) {
        run = [];
        continue;
      }
      const toleranceM = getToleranceM(elevationsM, coordinateIndex, elevationM);
      if (run.length === 0) runs.push(run);
      run.push({ pointIndex, distanceM: distancesM[pointIndex], elevationM, toleranceM });
    }
  }
  return runs;
}

/** Returns how far a point's own elevation is above the terrain. */
function getOffsetM(line: Track, { pointIndex, elevationM }: TerrainSample): number | undefined {
  const { ele } = line[pointIndex];
  return ele === undefined ? undefined : ele - elevationM;
}

function addElevation(
  { lat, lon, timestampMs, isAfterBreak }: LinePoint,
  elevationM: number,
): TrackPoint {
  const point: TrackPoint = { lat, lon, ele: Math.round(elevationM * 10) / 10 };
  if (timestampMs !== undefined) point.timestampMs = timestampMs;
  if (isAfterBreak) point.isAfterBreak = true;
  return point;
}

function* fillRun(
  track: TrackPoint[],
  { line, distancesM }: SamplingPlan,
  run: readonly TerrainSample[],
): SlicedTask<void> {
  const profile = yield* fitProfile(run);
  const first = run[0];
  const last = run[run.length - 1];
  const firstOffset = {
    ...first,
    elevationM: getOffsetM(line, first) ?? getOffsetM(line, last) ?? 0,
  };
  const lastOffset = { ...last, elevationM: getOffsetM(line, last) ?? firstOffset.elevationM };

  let toIndex = 0;
  for (let index = first.pointIndex; index <= last.pointIndex; index++) {
    if (index % POINTS_PER_SLICE === 0) yield index / line.length;
    if (line[index].ele !== undefined) continue;
    const distanceM = distancesM[index];
    while (profile[toIndex].distanceM < distanceM) toIndex++;
    const terrainM = interpolateElevationM(
      profile[Math.max(0, toIndex - 1)],
      profile[toIndex],
      distanceM,
    );
    const offsetM = interpolateElevationM(firstOffset, lastOffset, distanceM);
    track[index] = addElevation(line[index], terrainM + offsetM);
  }
}

/**
 * Gives the points that have no elevation that of the way through them. Returns the plan's line
 * itself if the terrain is unknown everywhere.
 *
 * - Beside a steep slope, the model reads the cliff above or below the way. Climbs that this can
 *   explain are removed.
 * - Bridges and tunnels have an even gradient.
 * - A device's altitude can be tens of metres off the terrain, so each gap is shifted to meet the
 *   points beside it: a step there would count as ascent.
 */
export function* applyTerrainElevations(
  plan: SamplingPlan,
  elevationsM: TerrainElevations,
): SlicedTask<Track> {
  const runs = yield* listKnownRuns(plan, elevationsM);
  const track: TrackPoint[] = plan.line.slice();
  for (const run of runs) yield* fillRun(track, plan, run);
  return track.some((point, index) => point !== plan.line[index]) ? track : plan.line;
}
