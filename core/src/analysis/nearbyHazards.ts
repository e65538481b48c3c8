import { getDistanceM } from '../geometry/sphere';
import type { JunctionTile } from '../junctions/junctionTile';
import { createPathNetwork, findEdgePositions } from '../map-matching/pathNetwork';
import type { Activity } from '../model/activity';
import { scaleProgress } from '../tasks/scaleProgress';
import type { SlicedTask } from '../tasks/slicedTask';
import { getHazard } from './hazard';
import type { WayRange } from './ranges';
import { mapSamples, type SampleRange } from './sampleRanges';

/** Below a rock face, a recording can be up to 60 m from the mapped path. */
const MAX_NEARBY_OFFSET_M = 60;
/** A route that runs beside a hard path for less than 80 m only crosses it or passes its end. */
const MIN_ALONGSIDE_M = 80;

/**
 * Returns the ranges of the unmatched `samples` that run alongside a hard path, with no other path
 * closer. Position errors are largest in just the terrain that needs a warning.
 */
export function* listNearbyHazards(
  samples: SampleRange[],
  tiles: readonly JunctionTile[],
  activity: Activity,
): SlicedTask<WayRange[]> {
  if (samples.length === 0) return [];
  const hazardTiles = tiles.filter(({ edges }) =>
    edges.some(({ way }) => getHazard(way, activity)),
  );
  const networkTask = createPathNetwork(hazardTiles, samples, MAX_NEARBY_OFFSET_M);
  const network = yield* scaleProgress(networkTask, 0, 0.5);
  const positionTask = mapSamples(samples, (sample) => findEdgePositions(network, sample).at(0));
  const positions = yield* scaleProgress(positionTask, 0.5, 1);

  const ranges: WayRange[] = [];
  let pendingRanges: WayRange[] = [];
  let alongsideM = 0;
  for (let index = 1; index < samples.length; index++) {
    const { startM, endM } = samples[index];
    const [previous, nearest] = [positions[index - 1], positions[index]];
    const isContinuous = samples[index - 1].endM === startM;
    if (!isContinuous || !nearest || !getHazard(nearest.pair[0].edge.way, activity)) {
      pendingRanges = [];
      alongsideM = 0;
      continue;
    }
    const advanceM = previous?.pair === nearest.pair ? nearest.distanceM - previous.distanceM : 0;
    pendingRanges.push({ startM, endM, branch: nearest.pair[advanceM < 0 ? 1 : 0] });
    alongsideM += Math.min(Math.abs(advanceM), getDistanceM(samples[index - 1], samples[index]));
    if (alongsideM >= MIN_ALONGSIDE_M) ranges.push(...pendingRanges.splice(0));
  }
  return ranges;
}
