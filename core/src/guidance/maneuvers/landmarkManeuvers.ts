import type { JunctionTile, Landmark } from '../../junctions/junctionTile';
import { findPasses } from '../route-index/projection';
import type { RouteIndex } from '../route-index/routeIndex';
import { getManeuverPosition, type LandmarkManeuver } from './maneuver';

/** A path that passes below a summit does not reach it, whereas huts and saddles are wide. */
const MAX_OFFSET_M: Record<LandmarkManeuver['kind'], number> = { hut: 60, peak: 30, saddle: 50 };
/** Passes within this distance along the route are one visit. */
const MIN_REVISIT_DISTANCE_M = 400;
/** Users know where they start. */
const MIN_DISTANCE_FROM_START_M = 100;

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
  const passes = tiles
    .flatMap(({ landmarks }) => landmarks)
    .filter(isAnnounceable)
    .flatMap((landmark) =>
      findPasses(routeIndex, landmark, MAX_OFFSET_M[landmark.kind]).map((pass) => ({
        landmark,
        pass,
      })),
    )
    .sort((first, second) => first.pass.offsetM - second.pass.offsetM);

  const maneuvers: LandmarkManeuver[] = [];
  for (const { landmark, pass } of passes) {
    const { kind, name } = landmark;
    const isAnnounced = maneuvers.some(
      (other) =>
        other.name === name &&
        Math.abs(other.distanceAlongM - pass.distanceAlongM) < MIN_REVISIT_DISTANCE_M,
    );
    if (!isAnnounced)
      maneuvers.push({ type: 'landmark', ...getManeuverPosition(pass), kind, name });
  }
  return maneuvers.filter(({ distanceAlongM }) => distanceAlongM >= MIN_DISTANCE_FROM_START_M);
}
