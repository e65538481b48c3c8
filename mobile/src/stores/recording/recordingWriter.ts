import { createSerialQueue } from '../../tasks/serialQueue';
import type { RecordingRepository, StoredRecording } from './recordingRepository';

export type RecordingWriter = ReturnType<typeof createRecordingWriter>;

/** Writes what is appended to `recording.points`. Its present points count as written. */
export function createRecordingWriter(repository: RecordingRepository, recording: StoredRecording) {
  const { header, points } = recording;
  const { enqueue } = createSerialQueue();
  let { blockCount } = recording;
  let writtenPointCount = points.length;
  let isHeaderWritten = blockCount > 0;
  let isRemoved = false;

  async function writeNewPoints(): Promise<void> {
    if (isRemoved) return;
    if (!isHeaderWritten) await repository.writeHeader(header);
    isHeaderWritten = true;
    const newPoints = points.slice(writtenPointCount);
    if (newPoints.length === 0) return;
    await repository.writeBlock(header.id, blockCount, newPoints);
    blockCount++;
    writtenPointCount += newPoints.length;
  }

  async function removeRecording(): Promise<void> {
    await repository.removeHeader(header.id);
    isRemoved = true;
    // A long recording has thousands of blocks. The next launch removes any that are left.
    void Promise.allSettled([repository.removeContent(header.id)]);
  }

  return {
    flush: () => enqueue(header.id, writeNewPoints),
    remove: () => enqueue(header.id, removeRecording),
  };
}
