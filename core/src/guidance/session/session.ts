import type { Hazard } from '../../analysis/hazard';
import type { Announcement } from '../announcements/announcement';
import {
  alignCursor,
  createAnnouncementCursor,
  type AnnouncementCursor,
} from '../announcements/announcementCursor';
import type { OffRouteReminder } from '../announcements/offRouteReminder';
import type { Daylight } from '../arrival/daylight';
import { INITIAL_PACE, type Pace } from '../arrival/pace';
import type { RestrictionKind, SlopeManeuver } from '../maneuvers/maneuver';
import { createProgressState, type ProgressState } from '../progress/progressState';
import type { DriveDetection } from './driveDetection';
import type { GuidedRoute } from './guidedRoute';

/** A restriction's kind, or a slope's class. */
type EarlyWarningKey = RestrictionKind | SlopeManeuver['classDeg'];

/** All that changes during guidance. */
export interface Session {
  progress: ProgressState;
  pace: Pace;
  daylight: Daylight | null;
  cursor: AnnouncementCursor;
  offRouteReminder: OffRouteReminder | null;
  /** Trails the position along the route. The maneuvers up to here are passed. */
  passedM: number;
  isApproachAnnounced: boolean;
  isRemainderAnnounced: boolean;
  /** The distance along the route before a jump of the position that the user has not heard of. */
  jumpedFromM: number | null;
  /** The user has asked to be led back along their own track. It ends on the route. */
  isRetracing: boolean;
  /** Before this distance along the route, going backward reverses it and raises no alarm. */
  reversibleUntilM: number;
  /** The progress of a user who `isReturning`. The rest of the session waits for `reverseSession`. */
  pendingReturn: ProgressState | null;
  driveDetection: DriveDetection | null;
  /** The hardest grade that the user has been told lies ahead. */
  announcedHazard: Hazard | null;
  /** In no checkpoint, since a resume can fall on a day with other closures. */
  earlyWarningKeys: readonly EarlyWarningKey[];
}

export interface SessionUpdate {
  session: Session;
  announcements: Announcement[];
}

export function createSession(progress: ProgressState, pace: Pace): Session {
  return {
    progress,
    pace: { ...pace, intervalStart: null },
    daylight: null,
    cursor: createAnnouncementCursor(progress.distanceAlongM),
    offRouteReminder: null,
    passedM: progress.distanceAlongM,
    isApproachAnnounced: false,
    isRemainderAnnounced: false,
    jumpedFromM: null,
    isRetracing: false,
    reversibleUntilM: 0,
    pendingReturn: null,
    driveDetection: null,
    announcedHazard: null,
    earlyWarningKeys: [],
  };
}

export function startSession({ routeIndex }: GuidedRoute, pace = INITIAL_PACE): SessionUpdate {
  const session = createSession(createProgressState(routeIndex), pace);
  return { session, announcements: [{ type: 'started' }] };
}

/** Continues `session` with rebuilt maneuvers for the same track. */
export function alignSession(route: GuidedRoute, session: Session): Session {
  return {
    ...session,
    cursor: alignCursor(session.cursor, route, session.progress.distanceAlongM),
  };
}
