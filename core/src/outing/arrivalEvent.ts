import type { OutingEvent } from './outingStatus';

/** What was recorded after the destination. */
export interface WayBeyond {
  distanceM: number;
  /** The part of `distanceM` that follows the route slower than a car. */
  followedM: number;
}

interface ArrivalChange {
  wasArrived: boolean;
  isArrived: boolean;
  isDriving: boolean;
  /** `null` unless the recording ends at the destination. */
  wayBeyond: WayBeyond | null;
}

export function extendWayBeyond(
  previous: WayBeyond | null,
  distanceM: number,
  isFollowing: boolean,
): WayBeyond {
  if (!previous) return { distanceM, followedM: 0 };
  const stepM = isFollowing ? distanceM - previous.distanceM : 0;
  return { distanceM, followedM: previous.followedM + stepM };
}

/**
 * Returns what a fix means for the end of the recording. Once that is marked, a further arrival is
 * that of a car which passes the finish, and leaves the mark where it is.
 */
export function getArrivalEvent({
  wasArrived,
  isArrived,
  isDriving,
  wayBeyond,
}: ArrivalChange): OutingEvent | null {
  if (!wayBeyond) return isArrived && !wasArrived ? 'destinationReached' : null;
  if (isArrived || isDriving) return null;
  // A user who has set off as fast as a car is recognized once most of their way is slower.
  const isMostlyFollowed = wayBeyond.followedM > Math.max(0, wayBeyond.distanceM / 2);
  return wasArrived || isMostlyFollowed ? 'recordingStarted' : null;
}
