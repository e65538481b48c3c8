import type { Fix } from '@forcella/core/model/fix';
import { createLiveTrack, type LiveTrack } from '@forcella/core/recording/liveTrack';
import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import type { LocationStore } from '../location/locationStore';
import { createObservable, type Unsubscribe } from '../observable';
import type { RouteStore } from '../routes/routeStore';
import { createRecordingRepository, type StoredRecording } from './recordingRepository';
import type { RecordingSession, RecordingState, RecordingStore } from './recordingTypes';
import { createRecordingWriter, type RecordingWriter } from './recordingWriter';

/** With a point at least every 5 s, no more than 30 s of a recording are ever unwritten. */
const FLUSH_INTERVAL_MS = 25_000;

interface RecordingStoreDependencies {
  services: Pick<Services, 'clock' | 'createId' | 'photos' | 'visibility'>;
  storage: DocumentStorage;
  location: LocationStore;
  routes: RouteStore;
}

export function createRecordingStore({
  services,
  storage,
  location,
  routes,
}: RecordingStoreDependencies): RecordingStore {
  const { clock, createId, photos, visibility } = services;
  const repository = createRecordingRepository(storage);
  const { getState, setState, subscribe } = createObservable<RecordingState>({
    session: null,
    hasFlushFailed: false,
  });
  let active: { track: LiveTrack; writer: RecordingWriter } | null = null;
  let stopWatching: Unsubscribe | null = null;
  let lastFlushTimestampMs = -Infinity;

  function requireSession() {
    const { session } = getState();
    if (!session || !active) throw new Error('No recording session exists');
    return { session, ...active };
  }

  function updateSession(changes: Partial<RecordingSession> = {}): void {
    const { session, track } = requireSession();
    setState({ ...getState(), session: { ...session, ...track.getFigures(), ...changes } });
  }

  function openSession(recording: StoredRecording, status: RecordingSession['status']): void {
    const { header, moments, points } = recording;
    active = {
      track: createLiveTrack(points),
      writer: createRecordingWriter(repository, recording),
    };
    setState({
      session: { ...header, ...active.track.getFigures(), moments, status },
      hasFlushFailed: false,
    });
  }

  function closeSession(): void {
    active = null;
    setState({ session: null, hasFlushFailed: false });
  }

  async function flushPoints(): Promise<void> {
    const [result] = await Promise.allSettled([active?.writer.flush()]);
    const hasFlushFailed = active !== null && result.status === 'rejected';
    if (hasFlushFailed !== getState().hasFlushFailed) setState({ ...getState(), hasFlushFailed });
  }

  function handleFix(fix: Fix): void {
    const { session, track } = requireSession();
    track.addFix(fix);
    updateSession();
    const hasNewPoint = track.points.length > session.pointCount;
    if (!hasNewPoint || Math.abs(fix.timestampMs - lastFlushTimestampMs) < FLUSH_INTERVAL_MS)
      return;
    lastFlushTimestampMs = fix.timestampMs;
    void flushPoints();
  }

  function resume(): void {
    if (!active) return;
    stopWatching ??= location.watchFixes(handleFix);
    lastFlushTimestampMs = -Infinity;
    updateSession({ status: 'recording' });
  }

  function pause(): void {
    if (!active) return;
    stopWatching?.();
    stopWatching = null;
    active.track.endSegment();
    updateSession({ status: 'paused' });
    void flushPoints();
  }

  async function load(): Promise<void> {
    for (const id of await repository.listIds()) {
      const isSaved = routes.getState().summaries.some((summary) => summary.id === id);
      if (isSaved) await repository.removeHeader(id);
      const recording = await repository.readRecording(id);
      if (!recording) await repository.removeContent(id);
      else if (!active) openSession(recording, 'interrupted');
    }
  }

  // The system can kill the app at any time once it is in the background.
  visibility.subscribe(() => void flushPoints());

  return {
    getState,
    subscribe,
    load,
    pause,
    resume,
    getTrack: () => active?.track.points ?? [],
    start(options) {
      if (!active) {
        const header = { ...options, id: createId(), startedAtMs: clock.getTimestampMs() };
        openSession({ header, points: [], moments: [], blockCount: 0 }, 'recording');
        void flushPoints();
      }
      resume();
    },
    async save({ name, activity }) {
      pause();
      const { session, track, writer } = requireSession();
      const { id, moments } = session;
      const summary = await routes.saveRoute({
        id,
        name,
        activity,
        moments,
        type: 'recorded',
        track: track.points,
      });
      // The route is stored, so a failure here is not one of saving. `load` repeats the removal.
      await Promise.allSettled([writer.remove()]);
      closeSession();
      return summary;
    },
    async discard() {
      if (!active) return;
      pause();
      const { session, writer } = requireSession();
      await writer.remove();
      closeSession();
      const fileNames = session.moments.flatMap(({ photoFileName }) => photoFileName ?? []);
      await Promise.allSettled(fileNames.map((fileName) => photos.deletePhoto(fileName)));
    },
    async addMoment(content) {
      const { session, track, writer } = requireSession();
      const position = location.getRecentFix() ?? track.points.at(-1);
      if (!position) throw new Error('A moment needs a position, and the session has no point yet');
      const moment = {
        ...content,
        id: createId(),
        lat: position.lat,
        lon: position.lon,
        timestampMs: clock.getTimestampMs(),
      };
      await writer.flush();
      await repository.writeMoment(session.id, moment);
      updateSession({ moments: [...requireSession().session.moments, moment] });
    },
  };
}
