import type { JunctionTile, Landmark } from '../../junctions/junctionTile';
import type { RouteIndex } from '../../route-index/routeIndex';
import { listVisits, MIN_DISTANCE_FROM_START_M } from '../../route-index/visits';
import { getManeuverPosition, type LandmarkManeuver } from './maneuver';

/** A path that passes below a summit does not reach it, whereas huts and saddles are wide. */
const MAX_OFFSET_M: Record<LandmarkManeuver['kind'], number> = { hut: 60, peak: 30, saddle: 50 };

/** A saddle within 100 m of a hut or a peak along the route is the same stop. */
const MIN_SADDLE_SPACING_M = 100;

function isAnnounceable(
  landmark: Landmark,
): landmark is Landmark & Pick<LandmarkManeuver, 'kind' | 'name'> {
  return landmark.kind in MAX_OFFSET_M && landmark.name !== null;
}

function isRedundantSaddle(saddle: LandmarkManeuver, maneuvers: LandmarkManeuver[]): boolean {
  return (
    saddle.kind === 'saddle' &&
    maneuvers.some(
      ({ kind, distanceAlongM }) =>
        kind !== 'saddle' &&
        Math.abs(distanceAlongM - saddle.distanceAlongM) < MIN_SADDLE_SPACING_M,
    )
  );
}

/** Announces each visit of a landmark once, where the route comes closest to it. */
export function listLandmarkManeuvers(
  routeIndex: RouteIndex,
  tiles: readonly JunctionTile[],
): LandmarkManeuver[] {
  const landmarks = tiles.flatMap((tile) => tile.landmarks).filter(isAnnounceable);
  const maneuvers = listVisits(routeIndex, landmarks, ({ kind }) => MAX_OFFSET_M[kind])
    .filter(({ pass }) => pass.distanceAlongM >= MIN_DISTANCE_FROM_START_M)
    .map(({ point: { kind, name }, pass }): LandmarkManeuver => ({
      type: 'landmark',
      ...getManeuverPosition(pass),
      kind,
      name,
    }));
  return maneuvers.filter((maneuver) => !isRedundantSaddle(maneuver, maneuvers));
}
