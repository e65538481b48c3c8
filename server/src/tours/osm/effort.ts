import {
  DEFAULT_ACTIVITY_BY_PROFILE,
  getRoutingProfile,
  type Activity,
} from '@forcella/core/model/activity';
import { estimateDurationSec } from '@forcella/core/statistics/duration';

/** Returns the time at the profile's standard speeds: a run is no less effort than the same hike. */
export function estimateEffortMin(activity: Activity, distanceM: number, ascentM: number): number {
  const standardActivity = DEFAULT_ACTIVITY_BY_PROFILE[getRoutingProfile(activity)];
  return estimateDurationSec(standardActivity, distanceM, ascentM) / 60;
}
