import { getRoutingProfile, type Activity, type RoutingProfile } from '../model/activity';
import type { OutingEvent } from './outingStatus';

/** A departure from the destination above these speeds is a drive, even if it follows the route. */
const MAX_DEPARTURE_SPEEDS_MPS: Record<RoutingProfile, number> = { hike: 5, mtb: 9, road: 12 };
/** A skier leaves a summit much faster than a walker. */
const MAX_SKIING_SPEED_MPS = 20;

export function isDriving(activity: Activity, speedMps: number): boolean {
  const maxSpeedMps =
    activity === 'skiTouring'
      ? MAX_SKIING_SPEED_MPS
      : MAX_DEPARTURE_SPEEDS_MPS[getRoutingProfile(activity)];
  return speedMps > maxSpeedMps;
}

interface ArrivalChange {
  wasArrived: boolean;
  isArrived: boolean;
  activity: Activity;
  speedMps: number;
}

/** Returns what it means for the outing when guidance reports an arrival, or revokes one. */
export function getArrivalEvent({
  wasArrived,
  isArrived,
  activity,
  speedMps,
}: ArrivalChange): OutingEvent | null {
  if (isArrived === wasArrived) return null;
  if (isArrived) return 'destinationReached';
  return isDriving(activity, speedMps) ? null : 'recordingStarted';
}
