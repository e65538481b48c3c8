import { isDriving } from '../location/isDriving';
import type { Activity } from '../model/activity';
import type { OutingEvent } from './outingStatus';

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
