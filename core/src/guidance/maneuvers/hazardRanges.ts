import { getDistanceM } from '../../geometry/sphere';
import type { JunctionTile, PathEdge } from '../../junctions/junctionTile';
import { getHikeGrade } from '../../ways/difficulty';
import type { WarningManeuver } from './maneuver';
import type { SlicedTask } from '../../tasks/slicedTask';
import type { MappedStretch } from '../map-matching/mappedStretches';
import {
  createPathNetwork,
  findEdgePositions,
  type EdgePosition,
  type PathNetwork,
} from '../map-matching/pathNetwork';
import type { RoutePoint } from '../route-index/routeIndex';

/** Below a rock face, a recording or the map can be off by this much. */
const MAX_NEARBY_OFFSET_M = 60;
/** A route that makes less way along a hard path only crosses it or passes its end. */
const MIN_ALONGSIDE_M = 80;
const SAMPLES_PER_SLICE = 500;

function getHazard({ way }: PathEdge) {
  const grade = getHikeGrade(way);
  return grade === 'T1' || grade === 'T2' || grade === 'T3' ? null : grade;
}

export interface HazardRange {
  hazard: WarningManeuver['hazard'];
  startM: number;
  endM: number;
}

/** Returns the ranges of a stretch that lie on hard paths. */
export function listMappedHazards(stretch: MappedStretch): HazardRange[] {
  const { startM, endM, firstBranch, visits } = stretch;
  const entries = [{ distanceAlongM: startM, outgoing: firstBranch }].concat(visits);
  return entries.flatMap(({ distanceAlongM, outgoing }, index) => {
    const hazard = getHazard(outgoing.edge);
    const exitM = entries.at(index + 1)?.distanceAlongM ?? endM;
    return hazard ? { hazard, startM: distanceAlongM, endM: exitM } : [];
  });
}

/** Builds the network for `listNearbyHazards`. Most tiles have no hard path and are left out. */
export function createHazardNetwork(
  tiles: readonly JunctionTile[],
  samples: RoutePoint[],
): SlicedTask<PathNetwork> {
  const hazardTiles = tiles.filter(({ edges }) => edges.some(getHazard));
  return createPathNetwork(hazardTiles, hazardTiles.length > 0 ? samples : [], MAX_NEARBY_OFFSET_M);
}

/**
 * Returns the unmapped ranges that run alongside a hard path, with no other path closer. Position
 * errors are largest in just the terrain that needs a warning.
 */
export function* listNearbyHazards(
  samples: RoutePoint[],
  isMapped: (sample: RoutePoint) => boolean,
  network: PathNetwork,
): SlicedTask<HazardRange[]> {
  if (network.cells.size === 0) return [];
  const ranges: HazardRange[] = [];
  let pendingRanges: HazardRange[] = [];
  let alongsideM = 0;
  let previous: EdgePosition | undefined;
  for (let index = 0; index < samples.length; index++) {
    if (index % SAMPLES_PER_SLICE === 0) yield index / samples.length;
    const sample = samples[index];
    const nearest = isMapped(sample) ? undefined : findEdgePositions(network, sample).at(0);
    const hazard = nearest && getHazard(nearest.pair[0].edge);
    if (!hazard) {
      pendingRanges = [];
      alongsideM = 0;
    } else if (previous?.pair === nearest.pair) {
      const from = samples[index - 1];
      pendingRanges.push({ hazard, startM: from.distanceAlongM, endM: sample.distanceAlongM });
      const advanceM = Math.abs(nearest.distanceM - previous.distanceM);
      alongsideM += Math.min(advanceM, getDistanceM(from, sample));
      if (alongsideM >= MIN_ALONGSIDE_M) ranges.push(...pendingRanges.splice(0));
    }
    previous = nearest;
  }
  return ranges;
}
