import { locateMoments } from '@forcella/core/recording/momentPosition';
import { createObservable } from '../../events/observable';
import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import type { LocationStore } from '../location/locationStore';
import { deletePhotos, getPhotoFileNames } from '../photos/photoFiles';
import type { RouteStore } from '../routes/routeStore';
import { createGroundReader } from '../terrain/groundReader';
import type { TileStore } from '../tiles/tileStore';
import { findUnsavedRecording } from './findUnsavedRecording';
import { isAwaitingPosition } from './isAwaitingPosition';
import { openRecording, type OpenRecording } from './openRecording';
import { createRecordingRepository, type StoredRecording } from './recordingRepository';
import type { Recorder, RecordingState } from './recordingTypes';

/** With the wait for the next fix or tick, flushes are less than 30 s apart. */
const FLUSH_INTERVAL_MS = 20_000;

interface RecordingStoreDependencies {
  services: Pick<Services, 'clock' | 'createId' | 'errorLog' | 'photos' | 'visibility'>;
  storage: DocumentStorage;
  location: LocationStore;
  routes: RouteStore;
  tileStore: TileStore;
}

export function createRecordingStore({
  services,
  storage,
  location,
  routes,
  tileStore,
}: RecordingStoreDependencies): Recorder {
  const { clock, createId, errorLog, photos, visibility } = services;
  const repository = createRecordingRepository(storage);
  const readGround = createGroundReader(tileStore);
  const { getState, setState, subscribe } = createObservable<RecordingState>({
    session: null,
    hasFlushFailed: false,
  });
  let recording: OpenRecording | null = null;
  let flushedAtMs = -Infinity;
  let hasPointSinceTick = false;

  function requireRecording(): OpenRecording {
    if (!recording) throw new Error('No recording is open');
    return recording;
  }

  function publishSession(): void {
    const hasFlushFailed = recording !== null && getState().hasFlushFailed;
    setState({ session: recording?.getSession() ?? null, hasFlushFailed });
  }

  function setRecording(stored: StoredRecording | null): void {
    recording = stored && openRecording({ services, location, repository }, readGround, stored);
    recording?.moments.subscribe(publishSession);
    publishSession();
  }

  function setFlushFailed(hasFailed: boolean): void {
    const hasFlushFailed = recording !== null && hasFailed;
    if (hasFlushFailed !== getState().hasFlushFailed) setState({ ...getState(), hasFlushFailed });
  }

  function flushRecording(): void {
    recording?.writer.flushChanges().then(
      () => setFlushFailed(false),
      (error: unknown) => {
        errorLog.logError('recording.flush', error);
        setFlushFailed(true);
      },
    );
  }

  function commitChange(): void {
    publishSession();
    flushRecording();
  }

  function changeRecording(applyChange: (open: OpenRecording) => void): void {
    applyChange(requireRecording());
    commitChange();
  }

  function flushIfDue(): void {
    if (Math.abs(clock.getTimestampMs() - flushedAtMs) < FLUSH_INTERVAL_MS) return;
    flushedAtMs = clock.getTimestampMs();
    flushRecording();
  }

  async function reloadRecording(): Promise<void> {
    const previous = requireRecording();
    if (!previous.getSession().isIncomplete) return;
    await previous.writer.flushChanges();
    const stored = await repository.readRecording(previous.getHeader().id);
    if (stored && !stored.isIncomplete && recording === previous && !previous.isRunning())
      setRecording(stored);
  }

  async function removeRecords({ writer, getHeader }: OpenRecording): Promise<void> {
    await writer.removeHeader();
    // A long recording has thousands of blocks. The next launch removes any that are left.
    void errorLog.runBestEffort('recording.cleanUp', () =>
      repository.removeContent(getHeader().id),
    );
  }

  // The system can kill the app at any time once it is in the background.
  visibility.subscribe(flushRecording);

  return {
    getState,
    subscribe,
    reloadState: reloadRecording,
    async loadState() {
      setRecording(await findUnsavedRecording(repository, routes, errorLog));
      await recording?.moments.recoverPhoto();
    },
    getTrack: () => recording?.getTrack() ?? [],
    getDurationSec: () => recording?.getSession().statistics.durationSec ?? 0,
    saveMoment: async (input) => requireRecording().moments.saveMoment(input),
    takePhoto: async (momentId) => requireRecording().moments.takePhoto(momentId),
    deleteMoment: async (momentId) => requireRecording().moments.deleteMoment(momentId),
    isPositionUncertain: () => recording?.moments.getPosition().isPositionUncertain ?? false,
    createRecording(details) {
      const header = { ...details, id: createId(), startedAtMs: clock.getTimestampMs() };
      setRecording({ header, points: [], moments: [], blockCount: null, isIncomplete: false });
    },
    setRunning(isRunning) {
      if (!recording || recording.isRunning() === isRunning) return;
      recording.setRunning(isRunning);
      commitChange();
    },
    addFix(filteredFix) {
      if (filteredFix.quality !== 'usable') return;
      const hasNewPoint = requireRecording().addFix(filteredFix);
      if (!hasNewPoint) return;
      hasPointSinceTick = true;
      publishSession();
      flushIfDue();
    },
    applyTick() {
      if (!recording?.isRunning()) return;
      // A new point has already published the duration.
      if (!hasPointSinceTick) publishSession();
      hasPointSinceTick = false;
      flushIfDue();
    },
    markDestination: () => changeRecording((open) => open.markDestination()),
    markFinalDrive: () => changeRecording((open) => open.markFinalDrive()),
    markRouteJoined: () => changeRecording((open) => open.markRouteJoined()),
    removeDrives: () => changeRecording((open) => open.removeDrives()),
    setEndsAtDestination(isEnd) {
      const { destination } = requireRecording().getHeader();
      if (!destination || destination.isEnd === isEnd) return;
      requireRecording().updateHeader({ destination: { ...destination, isEnd } });
      commitChange();
    },
    setDestinationRevoked(isRevoked) {
      const destination = recording?.getHeader().destination;
      if (!destination || (destination.isRevoked ?? false) === isRevoked) return;
      changeRecording((open) => open.updateHeader({ destination: { ...destination, isRevoked } }));
    },
    isDestinationRevoked: () => recording?.getHeader().destination?.isRevoked ?? false,
    updateDetails: (details) => changeRecording((open) => open.updateHeader(details)),
    async saveRecording({ name, activity }) {
      await reloadRecording();
      const saved = requireRecording();
      const session = saved.getSession();
      if (isAwaitingPosition(session))
        throw new Error('pointCount must be positive to save moments, received 0');
      const { id, startedAtMs, isIncomplete } = session;
      const moments = locateMoments(saved.moments.getState(), saved.getTrack());
      if (isIncomplete) {
        // The records stay, and a later launch that can read them completes the route.
        saved.updateHeader({ savedMomentIds: moments.map((moment) => moment.id) });
        await saved.writer.flushChanges();
      }
      const summary = await routes.saveRoute({
        id,
        name,
        activity,
        moments,
        type: 'recorded',
        track: saved.getTrack(),
        createdAtMs: startedAtMs,
      });
      // The route is stored, so a failure here is not one of saving. `loadState` repeats the removal.
      if (!isIncomplete)
        await errorLog.runBestEffort('recording.remove', () => removeRecords(saved));
      setRecording(null);
      return summary;
    },
    async discardRecording() {
      if (!recording) return;
      const { moments } = recording.getSession();
      await removeRecords(recording);
      setRecording(null);
      await errorLog.runBestEffort('recording.deletePhotos', () =>
        deletePhotos(photos, getPhotoFileNames(moments)),
      );
    },
  };
}
