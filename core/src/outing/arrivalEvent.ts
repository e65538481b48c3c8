import type { OutingEvent, OutingStatus } from './outingStatus';

interface ArrivalChange {
  wasArrived: boolean;
  isArrived: boolean;
  /** Whether guidance has the user on the route, in either direction. */
  isFollowing: boolean;
}

/** Returns what a step of guidance means for the end of the recording. */
export function getArrivalEvent(
  status: OutingStatus,
  { wasArrived, isArrived, isFollowing }: ArrivalChange,
): OutingEvent | null {
  if (status === 'arrived') return isFollowing ? 'routeSet' : null;
  return isArrived && !wasArrived ? 'destinationReached' : null;
}
