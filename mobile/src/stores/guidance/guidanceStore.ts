import type { Announcement } from '@forcella/core/guidance/announcements/announcement';
import { getAnchorM } from '@forcella/core/guidance/rerouting/findConnector';
import type { ReroutingUpdate } from '@forcella/core/guidance/rerouting/reroutingState';
import { applyFixWithRerouting } from '@forcella/core/guidance/rerouting/updateRerouting';
import {
  alignSession,
  startSession,
  type SessionUpdate,
} from '@forcella/core/guidance/session/session';
import { reverseSession } from '@forcella/core/guidance/session/reverseSession';
import { resumeSession } from '@forcella/core/guidance/session/checkpoint';
import type { Reception } from '@forcella/core/location/availability';
import type { FilteredFix } from '@forcella/core/location/locationFilter';
import { isInWindow } from '@forcella/core/map-matching/routeWindows';
import { formatLocalDate } from '@forcella/core/ways/closures';
import {
  createEmitter,
  createObservable,
  type Observable,
  type Unsubscribe,
} from '../../events/observable';
import type { Services } from '../../services/services';
import { createSerialQueue } from '../../tasks/serialQueue';
import type { FilteredFixWatch } from '../location/watchFilteredFixes';
import type { PoiStore } from '../pois/poiStore';
import type { TileStore } from '../tiles/tileStore';
import type { GuidanceRepository } from './guidanceRepository';
import type {
  ActiveGuidance,
  GuidanceSnapshot,
  GuidanceState,
  GuidanceTarget,
} from './guidanceState';
import { announceReception } from './receptionAnnouncements';
import { createRouteBuilder, type RouteBuilder } from './routeBuilder';

/** A weak connection counts as online while requests fail, so they are also retried by time. */
const DOWNLOAD_RETRY_INTERVAL_MS = 5 * 60_000;

/** The guidance of the current outing. */
export interface GuidanceStore extends Observable<GuidanceState> {
  /** Reports the announcements of each step, after the state has changed. */
  watchAnnouncements: (listener: (announcements: readonly Announcement[]) => void) => Unsubscribe;
  dismissWarning: (kind: string) => void;
}

type FixSource = Pick<FilteredFixWatch, 'getReception' | 'getRecentFix'>;

/** What only the outing does with its guidance. */
export interface GuidanceEngine extends GuidanceStore {
  loadState: () => Promise<void>;
  /** Replaces running guidance once the new route is built. It waits for no junction tile. */
  startSession: (target: GuidanceTarget, source: FixSource) => Promise<void>;
  resumeSession: (source: FixSource) => Promise<void>;
  reverseDirection: () => Promise<void>;
  /** Also cancels a start that is under way. */
  stopSession: () => void;
  applyFix: (filteredFix: FilteredFix) => void;
  applyReception: (reception: Reception) => void;
  emitAnnouncement: (announcement: Announcement) => void;
  updateRerouting: (
    getUpdate: (state: ActiveGuidance) => Partial<ReroutingUpdate & SessionUpdate>,
  ) => void;
}

interface GuidanceStoreDependencies {
  services: Pick<Services, 'clock' | 'connectivity' | 'createId' | 'errorLog'>;
  repository: Pick<GuidanceRepository, 'readState'>;
  pois: Pick<PoiStore, 'getState' | 'subscribe'>;
  entitlement: Observable<{ pro: boolean }>;
  tileStore: Pick<TileStore, 'getTile'>;
}

export function createGuidanceStore({
  services: { clock, connectivity, createId, errorLog },
  repository,
  pois,
  entitlement,
  tileStore,
}: GuidanceStoreDependencies): GuidanceEngine {
  const { getState, setState, subscribe } = createObservable<GuidanceState>({ status: 'idle' });
  const announcementEmitter = createEmitter<readonly Announcement[]>();
  const queue = createSerialQueue();
  const runExclusively = (operation: () => Promise<void>) => queue.enqueue('route', operation);
  let hasSlopeClasses = entitlement.getState().pro;
  const getManeuverOptions = () => ({
    pois: pois.getState().pois,
    date: formatLocalDate(clock.getTimestampMs()),
    hasSlopeClasses,
  });
  let activeBuilder: RouteBuilder | null = null;
  /** The builder of the latest start. It becomes the active one when its route is ready. */
  let nextBuilder: RouteBuilder | null = null;
  let tilesRequestedAtMs = 0;
  let pendingRefreshCount = 0;

  function publishStep(state: ActiveGuidance, announcements: readonly Announcement[]): void {
    setState(state);
    if (announcements.length > 0) announcementEmitter.emit(announcements);
  }

  function updateGuidance(
    getUpdate: (state: ActiveGuidance) => Partial<SessionUpdate & ActiveGuidance>,
  ): void {
    const state = getState();
    if (state.status !== 'active') return;
    const { announcements = [], ...changes } = getUpdate(state);
    publishStep({ ...state, ...changes }, announcements);
  }

  function handleFix(filteredFix: FilteredFix): void {
    const state = getState();
    if (state.status !== 'active') return;
    const { fix, motion } = filteredFix;
    const { session, rerouting, announcements } = applyFixWithRerouting(state, filteredFix);
    publishStep({ ...state, fix, motion, session, rerouting }, announcements);
    refreshIfDue();
  }

  function refreshIfDue(): void {
    const state = getState();
    if (state.status !== 'active' || pendingRefreshCount > 0) return;
    const nowMs = clock.getTimestampMs();
    const isRetryDue = Math.abs(nowMs - tilesRequestedAtMs) >= DOWNLOAD_RETRY_INTERVAL_MS;
    // Another day has other closures.
    const isNewDay = isRetryDue && formatLocalDate(nowMs) !== formatLocalDate(tilesRequestedAtMs);
    if (isNewDay || !isInWindow(state.route.window, getAnchorM(state.session.progress)))
      void refreshRoute();
    else if (isRetryDue) void loadTiles();
  }

  function applyReception(reception: Reception): void {
    updateGuidance((state) => ({ reception, announcements: announceReception(state, reception) }));
  }

  async function rebuildRoute(
    builder: RouteBuilder,
    reason: 'dataChanged' | 'reversed',
  ): Promise<void> {
    const state = getState();
    if (state.status !== 'active' || activeBuilder !== builder) return;
    const isReversed = reason === 'reversed' ? !state.isReversed : state.isReversed;
    const anchorM = getAnchorM(state.session.progress);
    const distanceAlongM =
      reason === 'reversed' ? state.route.routeIndex.totalDistanceM - anchorM : anchorM;
    const route = await builder.buildRoute({ ...getManeuverOptions(), isReversed, distanceAlongM });
    if (activeBuilder !== builder) return;
    updateGuidance(({ session }) =>
      reason === 'reversed'
        ? { route, isReversed, rerouting: null, ...reverseSession(route, session) }
        : { route, session: alignSession(route, session) },
    );
  }

  async function loadTiles(): Promise<void> {
    const builder = activeBuilder;
    tilesRequestedAtMs = clock.getTimestampMs();
    if (!builder) return;
    // When a rebuild fails, the maneuvers in use remain valid.
    await errorLog.runBestEffort('guidance.loadTiles', () =>
      builder.loadTiles(() => runExclusively(() => rebuildRoute(builder, 'dataChanged'))),
    );
    if (activeBuilder === builder)
      updateGuidance(() => ({ isLoadingTiles: false, ...builder.getTileStatus() }));
  }

  async function refreshRoute(): Promise<void> {
    const builder = activeBuilder;
    if (!builder) return;
    pendingRefreshCount++;
    await errorLog.runBestEffort('guidance.refreshRoute', () =>
      runExclusively(() => rebuildRoute(builder, 'dataChanged')),
    );
    pendingRefreshCount--;
    await loadTiles();
  }

  async function startGuidanceSession(
    { id, target, isReversed, checkpoint, dismissedWarnings }: GuidanceSnapshot,
    source: FixSource,
  ): Promise<void> {
    const builder = createRouteBuilder(target, tileStore, errorLog);
    nextBuilder = builder;
    const distanceAlongM = checkpoint?.progress.distanceAlongM ?? 0;
    const route = await builder.buildRoute({ ...getManeuverOptions(), isReversed, distanceAlongM });
    if (nextBuilder !== builder) return;
    const previous = getState();
    const isSameActivity =
      previous.status === 'active' && previous.target.activity === target.activity;
    const { session, announcements } = checkpoint
      ? resumeSession(route, checkpoint)
      : startSession(route, isSameActivity ? previous.session.pace : undefined);
    activeBuilder?.cancelLoading();
    activeBuilder = builder;
    setState({
      status: 'active',
      id,
      target,
      isReversed,
      route,
      session,
      rerouting: null,
      fix: null,
      motion: null,
      reception: 'available',
      isLoadingTiles: true,
      hasMissingTiles: false,
      hasUnknownSlopes: false,
      dismissedWarnings,
    });
    void loadTiles();
    announcementEmitter.emit(announcements);
    applyReception(source.getReception());
    const recentFix = source.getRecentFix();
    if (recentFix) handleFix(recentFix);
  }

  pois.subscribe(() => void refreshRoute());
  entitlement.subscribe(({ pro }) => {
    if (pro === hasSlopeClasses) return;
    hasSlopeClasses = pro;
    void refreshRoute();
  });
  connectivity.subscribe((isOnline) => {
    if (isOnline) void loadTiles();
  });

  return {
    getState,
    subscribe,
    applyReception,
    applyFix: handleFix,
    emitAnnouncement: (announcement) => announcementEmitter.emit([announcement]),
    updateRerouting: updateGuidance,
    watchAnnouncements: announcementEmitter.subscribe,
    dismissWarning: (kind) =>
      updateGuidance((state) => ({ dismissedWarnings: [...state.dismissedWarnings, kind] })),
    loadState: async () => setState(await repository.readState()),
    startSession(target, source) {
      const previous = getState();
      const dismissedWarnings = previous.status === 'active' ? previous.dismissedWarnings : [];
      return startGuidanceSession(
        { id: createId(), target, isReversed: false, checkpoint: null, dismissedWarnings },
        source,
      );
    },
    async resumeSession(source) {
      const state = getState();
      if (state.status === 'interrupted') await startGuidanceSession(state, source);
    },
    reverseDirection: () =>
      runExclusively(async () => {
        if (activeBuilder) await rebuildRoute(activeBuilder, 'reversed');
        void loadTiles();
      }),
    stopSession() {
      activeBuilder?.cancelLoading();
      activeBuilder = null;
      nextBuilder = null;
      if (getState().status !== 'idle') setState({ status: 'idle' });
    },
  };
}
