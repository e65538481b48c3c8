import { MAX_ACCURACY_M } from '@forcella/core/location/locationFilter';
import type { Coordinate, Track } from '@forcella/core/model/track';
import {
  correctMomentPosition,
  type RecordedMoment,
} from '@forcella/core/recording/momentPosition';
import { createObservable } from '../../events/observable';
import type { PhotoResult } from '../../services/photos/photoService';
import type { Services } from '../../services/services';
import { createSerialQueue } from '../../tasks/serialQueue';
import type { LocationStore } from '../location/locationStore';
import type { RecordingRepository, StoredRecording } from './recordingRepository';
import type { MomentInput } from './recordingTypes';

/** A rider covers about 100 m in this time. */
const MAX_FIX_AGE_MS = 15_000;

export interface RecordingDependencies {
  services: Pick<Services, 'clock' | 'createId' | 'errorLog' | 'photos'>;
  location: LocationStore;
  repository: RecordingRepository;
}

type MomentPosition = Pick<RecordedMoment, 'lat' | 'lon' | 'isPositionUncertain' | 'lastFixAtMs'>;

/** Time with no signal is stored as points that repeat the last position, so those are skipped. */
function getLastPosition(track: Track) {
  const last = track.at(-1);
  let index = track.length - 1;
  while (index > 0 && track[index - 1].lat === last?.lat && track[index - 1].lon === last.lon)
    index--;
  const point = track.at(index);
  return point && { position: point, receivedAtMs: point.timestampMs ?? 0 };
}

/** The moments of one recording. A change reaches the state once it is stored. */
export function createMomentList(
  { services: { clock, createId, errorLog, photos }, location, repository }: RecordingDependencies,
  { header, points, moments }: StoredRecording,
  flushRecording: () => Promise<void>,
) {
  const { getState, setState, subscribe } = createObservable(moments);
  const { enqueue } = createSerialQueue();
  let lastFix: { position: Coordinate; receivedAtMs: number } | undefined = getLastPosition(points);
  let isCorrectionDue = true;

  const findMoment = (momentId?: string) => getState().find(({ id }) => id === momentId);

  function getPosition(): MomentPosition {
    const nowMs = clock.getTimestampMs();
    if (lastFix && Math.abs(nowMs - lastFix.receivedAtMs) <= MAX_FIX_AGE_MS)
      return { lat: lastFix.position.lat, lon: lastFix.position.lon };
    // During a pause, only the map receives fixes.
    const mapFix = location.getRecentFix(MAX_FIX_AGE_MS);
    if (mapFix && mapFix.accuracyM <= MAX_ACCURACY_M && points.length > 0)
      return { lat: mapFix.lat, lon: mapFix.lon };
    if (!lastFix) return { isPositionUncertain: true };
    const { lat, lon } = lastFix.position;
    return { lat, lon, isPositionUncertain: true, lastFixAtMs: lastFix.receivedAtMs };
  }

  function createMoment(id = createId()): RecordedMoment {
    return { id, ...getPosition(), timestampMs: clock.getTimestampMs(), note: '' };
  }

  async function writeMoment(moment: RecordedMoment): Promise<void> {
    await repository.writeMoment(header.id, moment);
    setState(
      findMoment(moment.id)
        ? getState().map((other) => (other.id === moment.id ? moment : other))
        : [...getState(), moment],
    );
  }

  async function saveMoment({ id, ...changes }: Partial<RecordedMoment>): Promise<void> {
    const storedMoment = findMoment(id);
    const moment = storedMoment ?? createMoment(id);
    // A moment exists in storage only once the recording's header does.
    if (!storedMoment) await flushRecording();
    await writeMoment({ ...moment, ...changes });
    isCorrectionDue = true;
  }

  async function deleteMoment(momentId: string): Promise<void> {
    const photoFileName = findMoment(momentId)?.photoFileName;
    // The photo goes first: on a full disk, the database needs its space even for a removal.
    if (photoFileName !== undefined)
      await errorLog.runBestEffort('moment.deletePhoto', () => photos.deletePhoto(photoFileName));
    await repository.removeMoment(header.id, momentId);
    setState(getState().filter(({ id }) => id !== momentId));
  }

  /** Ends a moment's wait for the camera. With neither a photo nor a note, it is deleted. */
  function completePhoto(id: string, photoFileName: string | undefined): Promise<void> {
    return errorLog.runBestEffort('moment.completePhoto', () =>
      enqueue(header.id, async () => {
        const moment = findMoment(id);
        if (!moment) return;
        if (photoFileName === undefined && moment.note === '') await deleteMoment(id);
        else await saveMoment({ id, photoFileName, isAwaitingPhoto: undefined });
      }),
    );
  }

  async function takePhoto(id: string): Promise<PhotoResult> {
    await errorLog.runBestEffort('moment.awaitPhoto', () =>
      enqueue(header.id, () => saveMoment({ id, isAwaitingPhoto: true })),
    );
    let photoFileName: string | undefined;
    try {
      const result = await photos.addPhoto('camera');
      if (result.status === 'saved') photoFileName = result.fileName;
      return result;
    } finally {
      await completePhoto(id, photoFileName);
    }
  }

  async function recoverPhoto(): Promise<void> {
    const moment = getState().find(({ isAwaitingPhoto }) => isAwaitingPhoto);
    if (!moment) return;
    const photoFileName = await errorLog.runBestEffort('photos.recover', photos.recoverCameraPhoto);
    await completePhoto(moment.id, photoFileName);
  }

  async function correctPositions(position: Coordinate, nowMs: number): Promise<void> {
    for (const moment of getState()) {
      const correctedMoment = correctMomentPosition(moment, position, nowMs);
      if (correctedMoment) await writeMoment(correctedMoment);
    }
  }

  function updatePosition(position: Coordinate): void {
    const receivedAtMs = clock.getTimestampMs();
    lastFix = { position, receivedAtMs };
    if (!isCorrectionDue) return;
    isCorrectionDue = false;
    void errorLog.runBestEffort('moment.correctPosition', () =>
      enqueue(header.id, () => correctPositions(position, receivedAtMs)),
    );
  }

  return {
    getState,
    subscribe,
    getPosition,
    updatePosition,
    takePhoto,
    recoverPhoto,
    saveMoment: ({ id, note, photoFileName }: MomentInput) =>
      enqueue(header.id, () => saveMoment({ id, note, photoFileName, isAwaitingPhoto: undefined })),
    deleteMoment: (momentId: string) => enqueue(header.id, () => deleteMoment(momentId)),
  };
}
