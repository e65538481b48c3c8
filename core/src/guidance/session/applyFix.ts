import type { Fix } from '../../model/fix';
import type { Announcement } from '../announcements/announcement';
import { moveCursor } from '../announcements/announcementCursor';
import { findHardestSection } from '../announcements/hardestSection';
import { announceManeuvers } from '../announcements/maneuverAnnouncements';
import { announceProgressEvents, announceWayToRoute } from '../announcements/statusAnnouncements';
import { getLeadDistances } from '../announcements/timing';
import { updateDaylight } from '../arrival/daylight';
import { updatePace } from '../arrival/pace';
import { filterFix } from '../progress/fixFilter';
import type { ProgressState } from '../progress/progressState';
import { updateProgress } from '../progress/updateProgress';
import type { GuidedRoute } from './guidedRoute';
import { updatePassedM } from './instruction';
import { updateMotion } from './motion';
import { getRemainder } from './remainder';
import { isStartingAtEnd, updateDeparture } from './departure';
import type { Session, SessionUpdate } from './session';
import { addUsableFix, isClockJump } from './signal';

/** Moves the last fix onto a changed clock, so that no rule takes the change for elapsed time. */
function removeClockJump({ progress, signal }: Session, fix: Fix): ProgressState {
  const { fixFilter } = progress;
  if (!fixFilter) return progress;
  const { lat, lon } = fixFilter.lastFix;
  if (!isClockJump(signal, { lat, lon, timestampMs: fixFilter.timestampMs }, fix)) return progress;
  return { ...progress, fixFilter: { ...fixFilter, timestampMs: fix.timestampMs } };
}

function trackReception(session: Session, fix: Fix): SessionUpdate {
  const signal = addUsableFix(session.signal);
  const isRegained = session.signal.isLost && !signal.isLost;
  return {
    session: { ...session, signal, motion: updateMotion(session.motion, fix) },
    announcements: isRegained ? [{ type: 'signalRegained' }] : [],
  };
}

function trackManeuvers(route: GuidedRoute, session: Session, fix: Fix): SessionUpdate {
  const { distanceAlongM, snappedPosition, status } = session.progress;
  if (!snappedPosition || status === 'arrived' || isStartingAtEnd(route, session)) {
    return { session, announcements: [] };
  }
  const leads = getLeadDistances(route.profile, session.motion.speedMps, fix.accuracyM);
  const { cursor, announcements } = announceManeuvers(
    { route, distanceAlongM, timestampMs: fix.timestampMs, leads },
    moveCursor(session.cursor, distanceAlongM),
  );
  return { session: { ...session, cursor }, announcements };
}

function trackHardestSection(route: GuidedRoute, session: Session): SessionUpdate {
  const hardest = findHardestSection(
    route,
    session.progress.distanceAlongM,
    session.announcedHazard,
  );
  if (!hardest) return { session, announcements: [] };
  return { session: { ...session, announcedHazard: hardest.hazard }, announcements: [hardest] };
}

function trackArrivalTime(route: GuidedRoute, session: Session, fix: Fix): SessionUpdate {
  if (session.progress.status !== 'onRoute') {
    const pace = updatePace(route.timeProfile, session.pace, null);
    return { session: { ...session, pace }, announcements: [] };
  }
  const { durationSec } = getRemainder(route, session);
  const pace = updatePace(route.timeProfile, session.pace, {
    timestampMs: session.elapsedMs,
    distanceAlongM: session.progress.distanceAlongM,
  });
  const daylight = updateDaylight(session.daylight, fix, durationSec);
  const sunsetMs = session.daylight?.missedSunsetMs ? null : daylight.missedSunsetMs;
  return {
    session: { ...session, pace, daylight },
    announcements: sunsetMs === null ? [] : [{ type: 'arrivalAfterSunset', sunsetMs }],
  };
}

/** One step of guidance. Time comes from the fixes' timestamps alone. */
export function applyFix(route: GuidedRoute, previous: Session, fix: Fix): SessionUpdate {
  const announcements: Announcement[] = [];
  if (previous.progress.status === 'arrived') return { session: previous, announcements };

  const previousProgress = removeClockJump(previous, fix);
  const { quality, intervalMs } = filterFix(previousProgress.fixFilter, fix);
  const { state: progress, events } = updateProgress(route.routeIndex, previousProgress, fix);
  let session: Session = {
    ...previous,
    progress,
    departure: updateDeparture(previous.departure, progress),
    elapsedMs: previous.elapsedMs + intervalMs,
    passedM: updatePassedM(previous.passedM, progress.distanceAlongM),
  };
  if (quality !== 'accepted') return { session, announcements };

  function applyUpdate(update: SessionUpdate): void {
    session = update.session;
    announcements.push(...update.announcements);
  }
  applyUpdate(trackReception(session, fix));
  applyUpdate(announceProgressEvents(route, session, events));
  applyUpdate(announceWayToRoute(session));
  applyUpdate(trackHardestSection(route, session));
  applyUpdate(trackManeuvers(route, session, fix));
  applyUpdate(trackArrivalTime(route, session, fix));
  return { session, announcements };
}
