import { z } from 'zod';
import { HAZARDS } from '../../analysis/hazard';
import type { Announcement } from '../announcements/announcement';
import {
  alignCursor,
  announcementCursorSchema,
  createAnnouncementCursor,
} from '../announcements/announcementCursor';
import { offRouteReminderSchema } from '../announcements/offRouteReminder';
import { daylightSchema } from '../arrival/daylight';
import { INITIAL_PACE, paceSchema } from '../arrival/pace';
import { createProgressState, progressStateSchema } from '../progress/progressState';
import { reverseProgress } from '../progress/reverseProgress';
import { departureSchema } from './departure';
import type { GuidedRoute } from './guidedRoute';
import { INITIAL_MOTION, motionSchema } from './motion';
import { getRemainder } from './remainder';
import { addSilence, INITIAL_SIGNAL, signalSchema } from './signal';

/** All that changes during guidance. It is plain JSON, so guidance resumes after a kill. */
export const sessionSchema = z.object({
  progress: progressStateSchema,
  departure: departureSchema,
  motion: motionSchema,
  pace: paceSchema,
  signal: signalSchema,
  daylight: daylightSchema.nullable(),
  cursor: announcementCursorSchema,
  offRouteReminder: offRouteReminderSchema.nullable(),
  /** Time since the first fix, summed from fix to fix without clock changes. */
  elapsedMs: z.number(),
  /** Trails the position along the route. The maneuvers up to here are passed. */
  passedM: z.number(),
  isApproachAnnounced: z.boolean(),
  /** The hardest grade that the user has been told lies ahead. */
  announcedHazard: z.enum(HAZARDS).nullable().default(null),
});
export type Session = z.infer<typeof sessionSchema>;

export interface SessionUpdate {
  session: Session;
  announcements: Announcement[];
}

function announceRemainder(
  type: 'started' | 'resumed' | 'reversed',
  route: GuidedRoute,
  session: Session,
): SessionUpdate {
  const { distanceM, ascentM } = getRemainder(route, session);
  return { session, announcements: [{ type, distanceM, ascentM }] };
}

export function startSession(route: GuidedRoute): SessionUpdate {
  return announceRemainder('started', route, {
    progress: createProgressState(),
    departure: { stage: 'approaching' },
    motion: INITIAL_MOTION,
    pace: INITIAL_PACE,
    signal: INITIAL_SIGNAL,
    daylight: null,
    cursor: createAnnouncementCursor(0),
    offRouteReminder: null,
    elapsedMs: 0,
    passedM: 0,
    announcedHazard: null,
    isApproachAnnounced: false,
  });
}

export function resumeSession(route: GuidedRoute, session: Session): SessionUpdate {
  return announceRemainder('resumed', route, {
    ...alignSession(route, session),
    motion: INITIAL_MOTION,
    signal: INITIAL_SIGNAL,
    offRouteReminder: null,
    isApproachAnnounced: false,
  });
}

/**
 * Continues `session` on `reversedRoute` at the same pace. A user who is underway is led back the
 * way they came. One who has yet to set out starts afresh, so that a whole loop lies ahead of them.
 */
export function reverseSession(reversedRoute: GuidedRoute, session: Session): SessionUpdate {
  const isUnderway = session.departure.stage === 'underway';
  const progress = isUnderway
    ? reverseProgress(reversedRoute.routeIndex, session.progress)
    : createProgressState();
  return announceRemainder('reversed', reversedRoute, {
    ...session,
    progress,
    departure: { stage: isUnderway ? 'underway' : 'approaching' },
    pace: { ...session.pace, intervalStart: null },
    daylight: null,
    cursor: createAnnouncementCursor(progress.distanceAlongM),
    passedM: progress.distanceAlongM,
    announcedHazard: null,
  });
}

/** Continues `session` with rebuilt maneuvers for the same track. */
export function alignSession(route: GuidedRoute, session: Session): Session {
  return {
    ...session,
    cursor: alignCursor(session.cursor, route, session.progress.distanceAlongM),
  };
}

/** Lets time pass between fixes. Its one purpose is to notice that fixes have stopped. */
export function applyTick(session: Session, durationSec: number): SessionUpdate {
  if (session.progress.status === 'arrived') return { session, announcements: [] };
  const signal = addSilence(session.signal, durationSec);
  const isNewLoss = signal.isLost && !session.signal.isLost;
  return {
    session: { ...session, signal },
    announcements: isNewLoss ? [{ type: 'signalLost' }] : [],
  };
}

/** While the signal is lost, the time since the last fix comes from `nowMs`. */
export function getElapsedSec({ elapsedMs, signal, progress }: Session, nowMs: number): number {
  const lastFixMs = progress.fixFilter?.timestampMs ?? nowMs;
  return (elapsedMs + (signal.isLost ? Math.max(0, nowMs - lastFixMs) : 0)) / 1000;
}
