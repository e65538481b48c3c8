import { isOnStretch } from '../../route-index/projection';
import { isAlongPass, isJump, isOverlap } from './overlap';
import { PARAMETERS } from './parameters';
import { getSnappedPosition, type ProgressState } from './progressState';

export type ProgressEvent =
  | 'routeJoined'
  | 'routeLeft'
  | 'routeRejoined'
  | 'wrongDirectionDetected'
  | 'directionCorrected'
  /** The position moved to another part of the route, as after a shortcut. */
  | 'positionJumped'
  /** That part is the same path in the other direction: the user has turned back early. */
  | 'turnedAround'
  /** The same jump from a leg that was followed for less than `proximityM`: it was a wrong guess. */
  | 'legCorrected'
  | 'arrived';

function hasChangedLeg(previous: ProgressState, next: ProgressState): boolean {
  const from = previous.matcher.match?.pass;
  const to = next.matcher.match?.pass;
  if (!from || !to || previous.status !== 'onRoute' || next.status !== 'onRoute') return false;
  return isOverlap(from, to) && !isAlongPass(from, to) && !isOnStretch(to, from.distanceAlongM);
}

function listPositionEvents(previous: ProgressState, next: ProgressState): ProgressEvent[] {
  if (!getSnappedPosition(next)) return [];
  if (previous.status === 'offRoute') return ['routeRejoined'];
  const isNewTrip = previous.trip === null || previous.status === 'arrived';
  if (isNewTrip || previous.status === 'approaching') return ['routeJoined'];
  if (!isJump(previous.distanceAlongM, next.distanceAlongM)) return [];
  if (!hasChangedLeg(previous, next)) return ['positionJumped'];
  const followedM = previous.distanceAlongM - previous.matcher.followedFromM;
  return ['positionJumped', followedM < PARAMETERS.proximityM ? 'legCorrected' : 'turnedAround'];
}

/** Returns what happened between two consecutive states, in the order in which it happened. */
export function listProgressEvents(previous: ProgressState, next: ProgressState): ProgressEvent[] {
  const events = listPositionEvents(previous, next);
  if (next.status === previous.status) return events;

  if (next.status === 'offRoute' && previous.status !== 'locating') events.push('routeLeft');
  if (next.status === 'wrongDirection') events.push('wrongDirectionDetected');
  if (next.status === 'arrived') events.push('arrived');
  if (next.status === 'onRoute' && previous.status === 'wrongDirection') {
    events.push('directionCorrected');
  }
  return events;
}
