import type { Announcement } from '../announcements/announcement';
import { announceProgressEvents } from '../announcements/statusAnnouncements';
import { reverseProgress } from '../progress/progressState';
import { applyFix } from './applyFix';
import type { GuidedRoute } from './guidedRoute';
import { getReversibleAgainUntilM } from './returnTrip';
import { createSession, type Session, type SessionUpdate } from './session';

/** Continues `previous` on `reversedRoute`, from the last fix and at the same pace. */
export function reverseSession(reversedRoute: GuidedRoute, previous: Session): SessionUpdate {
  const { pendingReturn, pace, offRouteReminder } = previous;
  const lastProgress = pendingReturn ?? previous.progress;
  const progress = reverseProgress(reversedRoute.routeIndex, lastProgress);
  const reversibleUntilM = pendingReturn
    ? getReversibleAgainUntilM(reversedRoute, pendingReturn)
    : 0;
  const driveDetection = pendingReturn && previous.driveDetection;
  const session = {
    ...createSession(progress, pace),
    offRouteReminder,
    reversibleUntilM,
    driveDetection,
  };
  // On a round trip, a skier may change between its ascent and its descent: both lead to one finish.
  const announcements: Announcement[] = pendingReturn?.trailhead ? [] : [{ type: 'reversed' }];
  const { lastFix } = lastProgress.matcher;
  if (!lastFix) return { session, announcements };
  const hasRejoined = pendingReturn !== null && previous.progress.status === 'offRoute';
  const join = announceProgressEvents(
    reversedRoute,
    session,
    hasRejoined ? ['routeRejoined'] : [],
    lastFix.motion,
  );
  const update = applyFix(reversedRoute, join.session, lastFix);
  return {
    ...update,
    announcements: announcements.concat(join.announcements, update.announcements),
  };
}
