import { ACTIVITIES } from '@forcella/core/model/activity';
import type { Moment } from '@forcella/core/model/route';
import type { Track, TrackPoint } from '@forcella/core/model/track';
import { z } from 'zod';
import type { DocumentStorage } from '../../storage/documentStorage';
import { momentSchema } from '../../storage/momentSchema';
import { storedTrackSchema } from '../../storage/trackCodec';

/** Documents are `recording/{id}/header`, `.../points/{blockIndex}` and `.../moments/{momentId}`. */
export const RECORDING_PREFIX = 'recording/';

const headerSchema = z.object({
  id: z.string(),
  origin: z.enum(['user', 'guidance']),
  activity: z.enum(ACTIVITIES),
  name: z.string().optional(),
  startedAtMs: z.number(),
});
export type RecordingHeader = z.infer<typeof headerSchema>;

export interface StoredRecording {
  header: RecordingHeader;
  points: TrackPoint[];
  moments: Moment[];
  blockCount: number;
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
function joinBlocks(documents: { name: string; value: Track }[]): TrackPoint[] {
  const blocks = documents
    .map(({ name, value }) => ({ index: parseBlockIndex(name), points: value }))
    .sort((first, second) => first.index - second.index);
  return blocks.flatMap(({ index, points }, position) => {
    const isAfterGap = position > 0 && blocks[position - 1].index !== index - 1;
    return isAfterGap
      ? [{ ...points[0], isAfterBreak: true as const }, ...points.slice(1)]
      : points;
  });
}

/** The unsaved recording in storage. It exists for as long as its header does. */
export function createRecordingRepository(storage: DocumentStorage) {
  const readBlocks = (id: string) => storage.readAll(getPointsPrefix(id), storedTrackSchema);
  const readMoments = (id: string) => storage.readAll(getMomentsPrefix(id), momentSchema);

  async function readRecording(id: string): Promise<StoredRecording | null> {
    const header = await storage.read(getHeaderKey(id));
    if (header.status === 'missing') return null;
    const blocks = await readBlocks(id);
    const points = joinBlocks(blocks.documents);
    const blockNames = [...blocks.documents.map(({ name }) => name), ...blocks.damagedNames];
    const moments = (await readMoments(id)).documents.map(({ value }) => value);
    return {
      header:
        header.status === 'found'
          ? header.value
          : { id, origin: 'user', activity: 'hiking', startedAtMs: points.at(0)?.timestampMs ?? 0 },
      points,
      moments: moments.sort((first, second) => first.timestampMs - second.timestampMs),
      blockCount: blockNames.reduce((count, name) => Math.max(count, parseBlockIndex(name) + 1), 0),
    };
  }

  /** Removes the readable documents. Damaged ones stay. */
  async function removeContent(id: string): Promise<void> {
    const documents = [...(await readBlocks(id)).documents, ...(await readMoments(id)).documents];
    for (const document of documents) await storage.remove(document);
  }

  return {
    readRecording,
    readMoments,
    removeContent,
    listIds: async () => [
      ...new Set((await storage.listNames(RECORDING_PREFIX)).map((name) => name.split('/')[1])),
    ],
    writeHeader: (header: RecordingHeader) => storage.write(getHeaderKey(header.id), header),
    removeHeader: (id: string) => storage.remove(getHeaderKey(id)),
    writeBlock: (id: string, blockIndex: number, points: Track) =>
      storage.write(
        { name: `${getPointsPrefix(id)}${blockIndex}`, schema: storedTrackSchema },
        points,
      ),
    removeMoment: (id: string, momentId: string) =>
      storage.remove({ name: getMomentsPrefix(id) + momentId }),
    writeMoment: (id: string, moment: Moment) =>
      storage.write({ name: getMomentsPrefix(id) + moment.id, schema: momentSchema }, moment),
  };
}
