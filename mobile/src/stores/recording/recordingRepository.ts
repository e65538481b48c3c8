import { ACTIVITIES } from '@forcella/core/model/activity';
import type { Track, TrackPoint } from '@forcella/core/model/track';
import type { RecordedMoment } from '@forcella/core/recording/momentPosition';
import { z } from 'zod';
import type { DocumentStorage } from '../../storage/documentStorage';
import { momentSchema } from '../../storage/momentSchema';
import { storedTrackSchema } from '../../storage/trackCodec';
import { getSummaryKey } from '../routes/routeDocuments';

/** Documents are `recording/{id}/header`, `.../points/{blockIndex}` and `.../moments/{momentId}`. */
export const RECORDING_PREFIX = 'recording/';

const headerSchema = z.object({
  id: z.string(),
  origin: z.enum(['user', 'guidance']),
  activity: z.enum(ACTIVITIES),
  name: z.string().optional(),
  /** 0 in the replacement of an unreadable header. The first point then gives the start. */
  startedAtMs: z.number(),
  /** Set when guidance first reaches a route. */
  hasJoinedRoute: z.boolean().optional(),
  /** `timestampMs` is that of the point at which guidance arrived, or else the drive home began. */
  destination: z
    .object({
      timestampMs: z.number(),
      isEnd: z.boolean(),
      isDriveStart: z.boolean().optional(),
      /** Whether a route has gone on from it, and the user has made no choice since. */
      isRevoked: z.boolean().optional(),
    })
    .optional(),
  /** Set when it was saved while some records were unreadable: the moments that the route got. */
  savedMomentIds: z.array(z.string()).optional(),
});
export type RecordingHeader = z.infer<typeof headerSchema>;

/** New points, which take the place of the last `replacedCount` points before them. */
interface Block {
  replacedCount: number;
  points: Track;
}

const revisionSchema = z.object({ replacedCount: z.number(), points: storedTrackSchema });
/** A block that replaces nothing is stored as its points alone. */
const blockSchema = z.union([storedTrackSchema, revisionSchema]);
const recordedMomentSchema = momentSchema.partial({ lat: true, lon: true }).extend({
  lastFixAtMs: z.number().optional(),
  isAwaitingPhoto: z.boolean().optional(),
});

export interface StoredRecording {
  header: RecordingHeader;
  points: TrackPoint[];
  moments: readonly RecordedMoment[];
  /** `null` for a recording of which nothing is stored yet. */
  blockCount: number | null;
  isIncomplete: boolean;
}

export function findStartMs({ header, points }: Pick<StoredRecording, 'header' | 'points'>) {
  return header.startedAtMs || points.at(0)?.timestampMs;
}

export type RecordingRepository = ReturnType<typeof createRecordingRepository>;

const getHeaderKey = (id: string) => ({
  name: `${RECORDING_PREFIX}${id}/header`,
  schema: headerSchema,
});
const getPointsPrefix = (id: string) => `${RECORDING_PREFIX}${id}/points/`;
const getMomentsPrefix = (id: string) => `${RECORDING_PREFIX}${id}/moments/`;
const parseBlockIndex = (name: string) => Number(name.slice(name.lastIndexOf('/') + 1));

/** Joins the blocks in order, with a break where one is missing. */
function joinBlocks(documents: { name: string; value: Track | Block }[]): TrackPoint[] {
  const blocks = documents
    .map(({ name, value }) => ({
      index: parseBlockIndex(name),
      ...('points' in value ? value : { replacedCount: 0, points: value }),
    }))
    .sort((first, second) => first.index - second.index);
  const runs: TrackPoint[][] = [];
  blocks.forEach(({ index, replacedCount, points }, position) => {
    if (position === 0 || blocks[position - 1].index !== index - 1) runs.push([]);
    const run = runs[runs.length - 1];
    run.length = Math.max(0, run.length - replacedCount);
    points.forEach((point) => run.push(point));
  });
  for (const run of runs.slice(1)) run[0] = { ...run[0], isAfterBreak: true };
  return runs.flat();
}

/** The unsaved recording in storage. It exists for as long as its header does. */
export function createRecordingRepository(storage: DocumentStorage) {
  const readBlocks = (id: string) => storage.readAll(getPointsPrefix(id), blockSchema);
  const readMoments = (id: string) => storage.readAll(getMomentsPrefix(id), recordedMomentSchema);

  async function readRecording(id: string): Promise<StoredRecording | null> {
    const headerKey = getHeaderKey(id);
    // The list decides, since a failing read cannot tell a removed header from a stored one.
    if ((await storage.listNames(headerKey.name)).length === 0) return null;
    const header = await storage.readDocument(headerKey);
    const blocks = await readBlocks(id);
    const moments = await readMoments(id);
    const blockNames = [...blocks.documents.map(({ name }) => name), ...blocks.corruptNames];
    return {
      header:
        header.status === 'found'
          ? header.value
          : { id, origin: 'user', activity: 'hiking', startedAtMs: 0 },
      points: joinBlocks(blocks.documents),
      moments: moments.documents
        .map(({ value }) => value)
        .sort((first, second) => first.timestampMs - second.timestampMs),
      blockCount: blockNames.reduce((count, name) => Math.max(count, parseBlockIndex(name) + 1), 0),
      isIncomplete:
        header.status !== 'found' || blocks.corruptNames.length + moments.corruptNames.length > 0,
    };
  }

  /** Removes the readable documents. Corrupt ones stay. */
  async function removeContent(id: string): Promise<void> {
    const documents = [...(await readBlocks(id)).documents, ...(await readMoments(id)).documents];
    for (const document of documents) await storage.removeDocument(document);
  }

  return {
    readRecording,
    readMoments,
    removeContent,
    /** Whether it was saved, even if that route is unreadable. */
    hasRoute: async (id: string) => {
      const { name } = getSummaryKey(id);
      return (await storage.listNames(name)).includes(name);
    },
    listIds: async () => [
      ...new Set((await storage.listNames(RECORDING_PREFIX)).map((name) => name.split('/')[1])),
    ],
    writeHeader: (header: RecordingHeader) =>
      storage.writeDocument(getHeaderKey(header.id), header),
    removeHeader: (id: string) => storage.removeDocument(getHeaderKey(id)),
    /** `blockIndex` must be at least the `blockCount` of the last read. */
    writeBlock(id: string, blockIndex: number, block: Block) {
      const name = `${getPointsPrefix(id)}${blockIndex}`;
      return block.replacedCount > 0
        ? storage.writeDocument({ name, schema: revisionSchema }, block, { isNew: true })
        : storage.writeDocument({ name, schema: storedTrackSchema }, block.points, { isNew: true });
    },
    removeMoment: (id: string, momentId: string) =>
      storage.removeDocument({ name: getMomentsPrefix(id) + momentId }),
    writeMoment: (id: string, moment: RecordedMoment) =>
      storage.writeDocument(
        { name: getMomentsPrefix(id) + moment.id, schema: recordedMomentSchema },
        moment,
      ),
  };
}
