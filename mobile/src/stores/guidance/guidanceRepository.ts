import { checkpointSchema } from '@forcella/core/guidance/session/checkpoint';
import { ACTIVITIES } from '@forcella/core/model/activity';
import { gradeSchema } from '@forcella/core/model/grades';
import { z } from 'zod';
import type { ErrorLog } from '../../services/error-log/errorLog';
import type { DocumentStorage } from '../../storage/documentStorage';
import { decodeTrack, encodedTrackSchema, encodeTrack } from '../../storage/trackCodec';
import { runInSlices } from '../../tasks/runInSlices';
import { createSerialQueue } from '../../tasks/serialQueue';
import type { GuidanceSnapshot, GuidanceState } from './guidanceState';

/** The target is written once and the small checkpoint often. Their `id` ties them together. */
const TARGET_KEY = {
  name: 'guidance/target',
  schema: z.object({
    id: z.string(),
    name: z.string(),
    activity: z.enum(ACTIVITIES),
    limit: gradeSchema.optional(),
    track: encodedTrackSchema.min(1),
  }),
};
const SESSION_KEY = {
  name: 'guidance/session',
  schema: z.object({
    id: z.string(),
    isReversed: z.boolean(),
    session: checkpointSchema.nullable(),
    dismissedWarnings: z.array(z.string()).default([]),
  }),
};

export interface GuidanceRepository {
  /** Never rejects. */
  readState: () => Promise<GuidanceState>;
  writeSnapshot: (snapshot: GuidanceSnapshot) => Promise<void>;
  clearSnapshot: () => Promise<void>;
}

export function createGuidanceRepository(
  storage: DocumentStorage,
  errorLog: ErrorLog,
): GuidanceRepository {
  const { enqueue } = createSerialQueue();
  let storedTargetId: string | null = null;

  async function readState(): Promise<GuidanceState> {
    const target = await storage.readDocument(TARGET_KEY);
    if (target.status === 'missing') return { status: 'idle' };
    if (target.status === 'corrupt') return { status: 'corrupt' };

    const { id, name, activity, limit } = target.value;
    const track = await errorLog.runBestEffort('guidance.decodeTrack', () =>
      runInSlices(decodeTrack(target.value.track)),
    );
    if (!track) return { status: 'corrupt' };

    storedTargetId = id;
    const progress = await storage.readDocument(SESSION_KEY);
    const isCurrent = progress.status === 'found' && progress.value.id === id;
    const { isReversed, session, dismissedWarnings } = isCurrent
      ? progress.value
      : { isReversed: false, session: null, dismissedWarnings: [] };
    return {
      status: 'interrupted',
      id,
      target: { name, activity, limit, track },
      isReversed,
      checkpoint: session,
      dismissedWarnings,
    };
  }

  async function writeSnapshot({
    id,
    target,
    isReversed,
    checkpoint,
    dismissedWarnings,
  }: GuidanceSnapshot): Promise<void> {
    if (storedTargetId !== id) {
      const track = await runInSlices(encodeTrack(target.track));
      const { name, activity, limit } = target;
      await storage.writeDocument(TARGET_KEY, { id, name, activity, limit, track });
      storedTargetId = id;
    }
    await storage.writeDocument(SESSION_KEY, {
      id,
      isReversed,
      session: checkpoint,
      dismissedWarnings,
    });
  }

  async function clearSnapshot(): Promise<void> {
    storedTargetId = null;
    await storage.removeDocument(TARGET_KEY);
    await storage.removeDocument(SESSION_KEY);
  }

  return {
    readState,
    writeSnapshot: (snapshot) => enqueue('guidance', () => writeSnapshot(snapshot)),
    clearSnapshot: () => enqueue('guidance', clearSnapshot),
  };
}
