import { routingErrorSchema } from '@forcella/core/api/route';
import { coordinateSchema } from '@forcella/core/geometry/schemas';
import { ACTIVITIES, ROUTING_PROFILES } from '@forcella/core/model/activity';
import { gradeSchema } from '@forcella/core/model/grades';
import type { Track } from '@forcella/core/model/track';
import { SEGMENT_MODES, UNRESOLVED_CODES, type Segment } from '@forcella/core/planner/plan';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';
import { z } from 'zod';
import type { ErrorLog } from '../../services/error-log/errorLog';
import type { ReadResult } from '../../storage/documentKey';
import type { DocumentStorage } from '../../storage/documentStorage';
import {
  decodeTrack,
  type EncodedTrack,
  encodedTrackSchema,
  encodeTrack,
} from '../../storage/trackCodec';
import { runInSlices } from '../../tasks/runInSlices';
import { createSerialQueue } from '../../tasks/serialQueue';
import type { Draft } from './plannerState';

const failureSchema = z.union([routingErrorSchema, z.object({ code: z.enum(UNRESOLVED_CODES) })]);
const lineSchema = z.object({ track: encodedTrackSchema });
const segmentSchema = z.discriminatedUnion('kind', [
  lineSchema.extend({ kind: z.enum(['hand', 'pending', 'original']) }),
  lineSchema.extend({ kind: z.literal('failed'), failure: failureSchema }),
  lineSchema.extend({
    kind: z.literal('routed'),
    isStale: z.boolean().optional(),
    hasUnknownAccess: z.boolean().optional(),
  }),
]);
const draftSchema = z.object({
  plan: z.object({
    profile: z.enum(ROUTING_PROFILES),
    limit: gradeSchema.optional(),
    date: z.iso.date().optional(),
    points: z.array(coordinateSchema.extend({ requested: coordinateSchema.optional() })),
    segments: z.array(segmentSchema),
  }),
  mode: z.enum(SEGMENT_MODES),
  source: z.object({ id: z.string(), activity: z.enum(ACTIVITIES) }).nullable(),
});
type StoredDraft = z.infer<typeof draftSchema>;

const DRAFT_KEY = { name: 'planner/draft', schema: draftSchema };

/** An edit changes few segments, so the others are encoded only once. */
const encodedTracks = new WeakMap<Track, EncodedTrack>();

function* encodeDraft({ plan: { source, ...plan }, mode }: Draft): SlicedTask<StoredDraft> {
  const segments: StoredDraft['plan']['segments'] = [];
  for (const segment of plan.segments) {
    const track = encodedTracks.get(segment.track) ?? (yield* encodeTrack(segment.track));
    encodedTracks.set(segment.track, track);
    segments.push({ ...segment, track });
  }
  return { plan: { ...plan, points: [...plan.points], segments }, mode, source: source ?? null };
}

function* decodeDraft({ plan, mode, source }: StoredDraft): SlicedTask<Draft> {
  const segments: Segment[] = [];
  for (const segment of plan.segments) {
    segments.push({ ...segment, track: yield* decodeTrack(segment.track) });
  }
  return { plan: { ...plan, segments, source: source ?? undefined }, mode };
}

export function createDraftRepository(storage: DocumentStorage, errorLog: ErrorLog) {
  const queue = createSerialQueue();
  let latestDraft: Draft | null = null;
  /** A draft that could not be read is never removed. A later write moves it to quarantine. */
  let isRemovable = false;

  async function readDraft(): Promise<ReadResult<Draft>> {
    const result = await storage.readDocument(DRAFT_KEY);
    if (result.status !== 'found') return result;
    const draft = await errorLog.runBestEffort('planner.decodeDraft', () =>
      runInSlices(decodeDraft(result.value)),
    );
    isRemovable = draft !== undefined;
    return draft ? { status: 'found', value: draft } : { status: 'corrupt' };
  }

  /** `null` removes the draft. A write is skipped if a newer one is already waiting. */
  function writeDraft(draft: Draft | null): Promise<void> {
    latestDraft = draft;
    return queue.enqueue(DRAFT_KEY.name, async () => {
      if (draft !== latestDraft) return;
      if (draft) await storage.writeDocument(DRAFT_KEY, await runInSlices(encodeDraft(draft)));
      else if (isRemovable) await storage.removeDocument(DRAFT_KEY);
      isRemovable = draft !== null;
    });
  }

  return { readDraft: () => queue.enqueue(DRAFT_KEY.name, readDraft), writeDraft };
}
