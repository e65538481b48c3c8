import type { Announcement } from '@forcella/core/guidance/announcements/announcement';
import { applyFix } from '@forcella/core/guidance/session/applyFix';
import {
  alignSession,
  applyTick,
  resumeSession,
  reverseSession,
  startSession,
  type SessionUpdate,
} from '@forcella/core/guidance/session/session';
import type { Fix } from '@forcella/core/model/fix';
import type { Services } from '../../services/services';
import { createSerialQueue } from '../../tasks/serialQueue';
import type { LocationStore } from '../location/locationStore';
import { createEmitter, createObservable, type Observable, type Unsubscribe } from '../observable';
import type { RecordingStore } from '../recording/recordingTypes';
import type { TileStore } from '../tiles/tileStore';
import type { GuidanceRepository } from './guidanceRepository';
import type {
  ActiveGuidance,
  GuidanceSnapshot,
  GuidanceState,
  GuidanceTarget,
} from './guidanceState';
import { createRouteBuilder, type RouteBuilder } from './routeBuilder';
import { watchInputs } from './watchInputs';

export interface GuidanceStore extends Observable<GuidanceState> {
  load: () => Promise<void>;
  /** Starts guidance and the recorder, replacing running guidance. It waits for no junction tile. */
  start: (target: GuidanceTarget) => Promise<void>;
  /** Continues interrupted guidance and its recording. */
  resume: () => Promise<void>;
  reverse: () => Promise<void>;
  /** Leaves the recorder running: the user decides what becomes of the recording. */
  stop: () => void;
  /** Reports the announcements of each step, after the state has changed. */
  watchAnnouncements: (listener: (announcements: readonly Announcement[]) => void) => Unsubscribe;
}

export interface GuidanceStoreDependencies {
  services: Pick<Services, 'clock' | 'connectivity' | 'createId'>;
  location: LocationStore;
  recording: Pick<RecordingStore, 'start'>;
  repository: Pick<GuidanceRepository, 'read'>;
  tileStore: Pick<TileStore, 'getTile'>;
}

export function createGuidanceStore({
  services,
  location,
  recording,
  repository,
  tileStore,
}: GuidanceStoreDependencies): GuidanceStore {
  const { getState, setState, subscribe } = createObservable<GuidanceState>({ status: 'idle' });
  const announcementEmitter = createEmitter<readonly Announcement[]>();
  const queue = createSerialQueue();
  const runExclusively = (operation: () => Promise<void>) => queue.enqueue('route', operation);
  let run: { builder: RouteBuilder; stopWatching: Unsubscribe } | null = null;

  function updateGuidance(
    getUpdate: (state: ActiveGuidance) => SessionUpdate & Partial<ActiveGuidance>,
  ): void {
    const state = getState();
    if (state.status !== 'active') return;
    const { announcements, ...changes } = getUpdate(state);
    setState({ ...state, ...changes });
    if (announcements.length > 0) announcementEmitter.emit(announcements);
  }

  function handleFix(fix: Fix): void {
    updateGuidance(({ route, session }) => ({ fix, ...applyFix(route, session, fix) }));
  }

  async function rebuildRoute(
    builder: RouteBuilder,
    reason: 'tilesAdded' | 'reversed',
  ): Promise<void> {
    const state = getState();
    if (state.status !== 'active' || run?.builder !== builder) return;
    const isReversed = reason === 'reversed' ? !state.isReversed : state.isReversed;
    const route = await builder.buildRoute(isReversed);
    if (run?.builder !== builder) return;
    updateGuidance(({ session }) =>
      reason === 'reversed'
        ? { route, isReversed, ...reverseSession(route, session) }
        : { route, session: alignSession(route, session), announcements: [] },
    );
  }

  function stopRun(): void {
    run?.builder.cancel();
    run?.stopWatching();
    run = null;
  }

  async function loadTiles(builder: RouteBuilder): Promise<void> {
    // When a rebuild fails, the maneuvers in use remain valid.
    await Promise.allSettled([
      builder.loadTiles(() => runExclusively(() => rebuildRoute(builder, 'tilesAdded'))),
    ]);
    const state = getState();
    if (state.status === 'active' && run?.builder === builder)
      setState({ ...state, hasMissingTiles: builder.hasMissingTiles() });
  }

  function startRun(builder: RouteBuilder): void {
    const stopWatching = watchInputs(services, location, {
      onFix: handleFix,
      onSilence: (durationSec) => updateGuidance(({ session }) => applyTick(session, durationSec)),
      onDownloadOpportunity: () => void loadTiles(builder),
    });
    stopRun();
    run = { builder, stopWatching };
    void loadTiles(builder);
  }

  async function activate({
    id,
    target,
    isReversed,
    session: storedSession,
  }: GuidanceSnapshot): Promise<void> {
    // The recorder starts the foreground service now, before the user can switch the screen off.
    recording.start({ origin: 'guidance', activity: target.activity, name: target.name });
    const builder = createRouteBuilder(target, tileStore);
    const route = await builder.buildRoute(isReversed);
    const { session, announcements } = storedSession
      ? resumeSession(route, storedSession)
      : startSession(route);
    startRun(builder);
    setState({
      status: 'active',
      id,
      target,
      isReversed,
      route,
      session,
      fix: null,
      hasMissingTiles: false,
    });
    announcementEmitter.emit(announcements);
    const recentFix = location.getRecentFix();
    if (recentFix) handleFix(recentFix);
  }

  return {
    getState,
    subscribe,
    watchAnnouncements: announcementEmitter.subscribe,
    load: async () => setState(await repository.read()),
    start: (target) =>
      runExclusively(() =>
        activate({ id: services.createId(), target, isReversed: false, session: null }),
      ),
    resume: () =>
      runExclusively(async () => {
        const state = getState();
        if (state.status === 'interrupted') await activate(state);
      }),
    reverse: () =>
      runExclusively(async () => {
        if (run) await rebuildRoute(run.builder, 'reversed');
      }),
    stop() {
      stopRun();
      setState({ status: 'idle' });
    },
  };
}
