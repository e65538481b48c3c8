import type { Fix } from '@forcella/core/model/fix';
import { createLiveTrack, type LiveTrack } from '@forcella/core/recording/liveTrack';
import { isRecordable } from '@forcella/core/recording/recorder';
import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import type { LocationStore } from '../location/locationStore';
import { createObservable, type Unsubscribe } from '../observable';
import { deletePhotos, getPhotoFileNames } from '../photos/photoFiles';
import type { RouteStore } from '../routes/routeStore';
import { createRecordingRepository, type StoredRecording } from './recordingRepository';
import type { RecordingSession, RecordingState, RecordingStore } from './recordingTypes';
import { createRecordingWriter, type RecordingWriter } from './recordingWriter';
import { watchRecordingInputs } from './watchRecordingInputs';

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
      session: { ...header, ...active.track.getFigures(), moments, status, isSignalLost: false },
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
    requireSession().track.addFix(fix);
    updateSession({ isSignalLost: false });
  }

  function resume(): void {
    if (!active) return;
    stopWatching ??= watchRecordingInputs(clock, location, {
      onFix: handleFix,
      onClockChanged: active.track.endSegment,
      onFlushDue: () => void flushPoints(),
      onSignalLost: () => updateSession({ isSignalLost: true }),
    });
    updateSession({ status: 'recording' });
  }

  function pause(): void {
    if (!active) return;
    stopWatching?.();
    stopWatching = null;
    active.track.endSegment();
    updateSession({ status: 'paused', isSignalLost: false });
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
      await deletePhotos(photos, getPhotoFileNames(session.moments));
    },
    async addMoment(content) {
      const { session, track, writer } = requireSession();
      const fix = location.getRecentFix();
      const position = fix && isRecordable(fix) ? fix : track.points.at(-1);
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
    async deleteMoment(momentId) {
      await repository.removeMoment(requireSession().session.id, momentId);
      const { moments } = requireSession().session;
      updateSession({ moments: moments.filter(({ id }) => id !== momentId) });
      await deletePhotos(photos, getPhotoFileNames(moments.filter(({ id }) => id === momentId)));
    },
  };
}
