import { intersectRanges, mergeRanges, type DistanceRange } from '../../analysis/ranges';
import type { Slopes } from '../../analysis/slopes';
import { VERY_STEEP_DEG } from '../../analysis/terrainAnalysis';
import { getRoutePointAt, type RouteIndex } from '../../route-index/routeIndex';
import { getManeuverPosition, type SlopeManeuver } from './maneuver';

/** Steep stretches less than 100 m apart are one slope. It is twice a climber's warning distance. */
const MAX_INTERRUPTION_M = 100;
/** One cell of the elevation model, below which a length means nothing. */
const MIN_LENGTH_M = 30;

/**
 * Warns of each steep slope, with its steepest class. Slope classes need Pro: without
 * `hasSlopeClasses`, only very steep slopes get a warning, and it has no angle.
 */
export function listSlopeManeuvers(
  routeIndex: RouteIndex,
  { steepTerrain }: Slopes,
  hasSlopeClasses: boolean,
): SlopeManeuver[] {
  const classes = steepTerrain.filter(({ minDeg }) => hasSlopeClasses || minDeg === VERY_STEEP_DEG);
  const findSteepestClass = (section: DistanceRange) =>
    classes.reduce((steepest, next) =>
      intersectRanges(next.ranges, [section]).length > 0 ? next : steepest,
    );
  const steepestClass = findSteepestClass({ startM: 0, endM: Infinity });
  return mergeRanges(classes[0].ranges, MAX_INTERRUPTION_M).map((section) => {
    const slopeClass = findSteepestClass(section);
    return {
      type: 'slope',
      ...getManeuverPosition(getRoutePointAt(routeIndex, section.startM)),
      lengthM: Math.max(MIN_LENGTH_M, section.endM - section.startM),
      classDeg: hasSlopeClasses ? slopeClass.minDeg : null,
      isSteepest: slopeClass === steepestClass,
    };
  });
}
