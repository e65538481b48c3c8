import { z } from 'zod';
import { HAZARDS } from '../../analysis/hazard';
import { announcementCursorSchema } from '../announcements/announcementCursor';
import { daylightSchema } from '../arrival/daylight';
import { paceSchema } from '../arrival/pace';
import { createProgressState, progressCheckpointSchema } from '../progress/progressState';
import { driveDetectionSchema } from './driveDetection';
import type { GuidedRoute } from './guidedRoute';
import { alignSession, createSession, type Session, type SessionUpdate } from './session';

const currentSchema = z.object({
  progress: progressCheckpointSchema,
  pace: paceSchema,
  /**
   * This field and the next two record the announcements, so that a resume does not repeat them.
   */
  cursor: announcementCursorSchema,
  daylight: daylightSchema.nullable(),
  announcedHazard: z.enum(HAZARDS).nullable(),
  isRetracing: z.boolean().default(false),
  reversibleUntilM: z.number().default(0),
  driveDetection: driveDetectionSchema.nullable().default(null),
});

/** What guidance needs to resume after a kill. All else is rebuilt from the next fixes. */
export type Checkpoint = z.infer<typeof currentSchema>;

/** Format version 1 stored the whole session. */
const version1Schema = currentSchema
  .pick({ pace: true, cursor: true, daylight: true })
  .extend({
    progress: z.object({ distanceAlongM: z.number() }),
    departure: z.object({ stage: z.enum(['approaching', 'joined', 'underway']) }),
  })
  .transform(({ progress, departure: { stage }, ...rest }): Checkpoint => {
    const trip = { joinedAtM: 0, finishM: null, hasDeparted: stage === 'underway' };
    return {
      ...rest,
      progress: { ...progress, trip: stage === 'approaching' ? null : trip },
      announcedHazard: null,
      isRetracing: false,
      reversibleUntilM: 0,
      driveDetection: null,
    };
  });

export const checkpointSchema = z.union([currentSchema, version1Schema]);

export function createCheckpoint(session: Session): Checkpoint {
  const { pace, cursor, daylight, announcedHazard, isRetracing, reversibleUntilM } = session;
  const { distanceAlongM, trip, status } = session.progress;
  const { driveDetection } = session;
  const progress = { distanceAlongM, trip, hasArrived: status === 'arrived' };
  return {
    progress,
    pace,
    cursor,
    daylight,
    announcedHazard,
    isRetracing,
    reversibleUntilM,
    driveDetection,
  };
}

export function resumeSession(route: GuidedRoute, checkpoint: Checkpoint): SessionUpdate {
  const { progress, pace, ...announced } = checkpoint;
  const session = createSession(createProgressState(route.routeIndex, progress), pace);
  return {
    session: alignSession(route, { ...session, ...announced }),
    announcements: [{ type: 'resumed' }],
  };
}
