import type { JunctionTile, Landmark } from '../../junctions/junctionTile';
import type { RouteIndex } from '../../route-index/routeIndex';
import { listVisits, MIN_DISTANCE_FROM_START_M } from '../../route-index/visits';
import { getManeuverPosition, type LandmarkManeuver } from './maneuver';

/** A path that passes below a summit does not reach it, whereas huts and saddles are wide. */
const MAX_OFFSET_M: Record<LandmarkManeuver['kind'], number> = { hut: 60, peak: 30, saddle: 50 };

function isAnnounceable(
  landmark: Landmark,
): landmark is Landmark & Pick<LandmarkManeuver, 'kind' | 'name'> {
  return landmark.kind in MAX_OFFSET_M && landmark.name !== null;
}

/** Announces each visit of a landmark once, where the route comes closest to it. */
export function listLandmarkManeuvers(
  routeIndex: RouteIndex,
  tiles: readonly JunctionTile[],
): LandmarkManeuver[] {
  const landmarks = tiles.flatMap((tile) => tile.landmarks).filter(isAnnounceable);
  return listVisits(routeIndex, landmarks, ({ kind }) => MAX_OFFSET_M[kind])
    .filter(({ pass }) => pass.distanceAlongM >= MIN_DISTANCE_FROM_START_M)
    .map(({ point: { kind, name }, pass }) => ({
      type: 'landmark',
      ...getManeuverPosition(pass),
      kind,
      name,
    }));
}
