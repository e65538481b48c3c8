import { isJump } from './moveCandidate';
import type { ProgressEvent, ProgressState } from './progressState';

/** Returns what happened between two consecutive states, in the order in which it happened. */
export function listProgressEvents(previous: ProgressState, next: ProgressState): ProgressEvent[] {
  const events: ProgressEvent[] = [];
  if (previous.snappedPosition === null && next.snappedPosition !== null) {
    events.push({ type: previous.status === 'offRoute' ? 'routeRejoined' : 'routeJoined' });
  }
  if (previous.candidates.length > 0 && isJump(next.distanceAlongM - previous.distanceAlongM, 0)) {
    events.push({ type: 'positionJumped' });
  }
  if (next.status === previous.status) return events;

  if (next.status === 'offRoute') events.push({ type: 'routeLeft' });
  if (next.status === 'wrongDirection') events.push({ type: 'wrongDirectionDetected' });
  if (next.status === 'arrived') events.push({ type: 'arrived' });
  if (next.status === 'onRoute' && previous.status === 'wrongDirection') {
    events.push({ type: 'directionCorrected' });
  }
  return events;
}
