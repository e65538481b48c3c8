import { reverseProgress } from '../progress/progressState';
import { applyFix } from './applyFix';
import type { GuidedRoute } from './guidedRoute';
import { createSession, type Session, type SessionUpdate } from './session';

/** Continues `previous` on `reversedRoute`, from the last fix and at the same pace. */
export function reverseSession(reversedRoute: GuidedRoute, previous: Session): SessionUpdate {
  const progress = reverseProgress(reversedRoute.routeIndex, previous.progress);
  const session = {
    ...createSession(progress, previous.pace),
    offRouteReminder: previous.offRouteReminder,
  };
  const { lastFix } = previous.progress.matcher;
  const update = lastFix
    ? applyFix(reversedRoute, session, lastFix)
    : { session, announcements: [] };
  return { ...update, announcements: [{ type: 'reversed' }, ...update.announcements] };
}
