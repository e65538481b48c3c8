import { isRecording, type Route } from '../model/route';
import { copyCoordinate, createSegment, isSamePosition, type Plan } from './plan';
import { getPlanTrack } from './planSummary';

/**
 * From a mean point spacing of 200 m, a path can be more than the off-route limit of 50 m from the
 * line.
 */
const MIN_MEAN_SPACING_M = 200;
/** Each point costs one routing request. */
const MAX_TURN_POINT_COUNT = 100;

/** Whether an imported route lists only its turns, so that its straight lines are no paths. */
export function hasOnlyTurnPoints(route: Route): boolean {
  const { type, track, distanceM } = route;
  if (type !== 'imported' || isRecording(route) || track.length > MAX_TURN_POINT_COUNT)
    return false;
  return distanceM / (track.length - 1) >= MIN_MEAN_SPACING_M;
}

/** Makes each point of the plan's line a waypoint, with routed segments between them. */
export function routeBetweenTurnPoints(plan: Plan): Plan {
  const points = getPlanTrack(plan)
    .filter((point, index, track) => index === 0 || !isSamePosition(track[index - 1], point))
    .map(copyCoordinate);
  const segments = points
    .slice(1)
    .map((point, index) => createSegment(points[index], point, 'routed'));
  return { ...plan, points, segments };
}
