import { normalizeName } from '@forcella/core/model/name';
import type { Moment, RouteInput, RouteSummary } from '@forcella/core/model/route';
import type { Track } from '@forcella/core/model/track';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';
import { createObservable, type Observable } from '../../events/observable';
import type { Services } from '../../services/services';
import type { PendingInsert, ReadResult } from '../../storage/documentKey';
import { runInSlices } from '../../tasks/runInSlices';
import { createSerialQueue } from '../../tasks/serialQueue';
import type { RecoveryStatus } from '../repair/recoveryStatus';
import { sortNewestFirst } from '../sortNewestFirst';
import { encodeRouteDocuments, prepareRoute, type PreparedRoute } from './prepareRoute';
import { recoverSummary } from './recoverSummary';
import type { PlaceholderDetails, StoredRoute, StoredSummary } from './routeDocuments';
import { createRouteRepository, type RouteRepositoryDependencies } from './routeRepository';

interface RouteState {
  isLoaded: boolean;
  /** Newest first. */
  summaries: readonly StoredSummary[];
  /** Number of stored routes that cannot be read. They stay in storage. */
  corruptCount: number;
}

type RouteChanges = Partial<Pick<RouteSummary, 'name' | 'activity' | 'isVisibleOnMap'>>;

/** A change reaches the state once it is stored. When it rejects, nothing has changed. */
export interface RouteStore extends Observable<RouteState> {
  /** Reads the summaries and no track. A later call reads only those that were corrupt. */
  loadState: () => Promise<void>;
  getRoute: (id: string) => Promise<ReadResult<StoredRoute>>;
  /** Returns the readable moments, and decodes no track. A missing route has none. */
  getMoments: (routeId: string) => Promise<Moment[]>;
  /**
   * Adds a route, or replaces the one with `input.id`. That keeps an omitted date and tour id, and
   * every moment that `input.moments` does not name, since a caller cannot name an unreadable one.
   */
  saveRoute: (input: RouteInput) => Promise<RouteSummary>;
  updateRoute: (id: string, changes: RouteChanges) => Promise<void>;
  /** Does nothing when `route` was deleted or got another track after it was read. */
  replaceTrack: (route: StoredRoute, track: Track) => Promise<void>;
  /** Deletes the route with its moments and their photos. */
  deleteRoute: (id: string) => Promise<void>;
  /** Rebuilds a corrupt summary from the route's other documents. Rejects when a read fails. */
  recoverRoute: (id: string, details: PlaceholderDetails) => Promise<RecoveryStatus>;
  /** Deletes a route whose summary is corrupt. The next launch deletes its photos, as orphans. */
  deleteCorruptRoute: (id: string) => Promise<void>;
  updateMomentNote: (routeId: string, momentId: string, note: string) => Promise<void>;
  /** Deletes the moment with its photo. */
  deleteMoment: (routeId: string, momentId: string) => Promise<void>;
  /**
   * Migrates the moments of format version 1 now, so that deleting one later needs no free disk
   * space.
   */
  upgradeMoments: () => Promise<void>;
  prepareInsert: (routes: readonly PreparedRoute[]) => SlicedTask<PendingInsert>;
  /** Lists the new or replaced routes whose documents a transaction has stored. */
  publishSummaries: (summaries: readonly StoredSummary[]) => void;
  /** Delays the store's reads and changes until `operation` settles, so it must await none. */
  runExclusively: <Result>(operation: () => Promise<Result>) => Promise<Result>;
}

type RouteStoreDependencies = RouteRepositoryDependencies & Pick<Services, 'clock' | 'createId'>;

/** Returns `names`, preceded by those of `previousNames` that it lacks. */
function mergeNames(previousNames: readonly string[] = [], names: readonly string[] = []) {
  return previousNames.filter((name) => !names.includes(name)).concat(names);
}

function createNextRevision(summary: StoredSummary, previous: StoredSummary): StoredSummary {
  return {
    ...summary,
    momentIds: mergeNames(previous.momentIds, summary.momentIds),
    photoFileNames: mergeNames(previous.photoFileNames, summary.photoFileNames),
    possiblePhotoFileNames: previous.possiblePhotoFileNames,
    placeholderDetails: previous.placeholderDetails,
    sourceTourId: summary.sourceTourId ?? previous.sourceTourId,
    isVisibleOnMap: previous.isVisibleOnMap,
    // Readers cache a route by this value, so it grows even when the clock is set back.
    updatedAtMs: Math.max(summary.updatedAtMs, previous.updatedAtMs + 1),
    contentRevision: previous.contentRevision + 1,
  };
}

export function createRouteStore(dependencies: RouteStoreDependencies): RouteStore {
  const { clock, createId, errorLog } = dependencies;
  const repository = createRouteRepository(dependencies);
  const queue = createSerialQueue();
  const runExclusively = <Result>(operation: () => Promise<Result>) =>
    queue.enqueue('routes', operation);
  const { getState, setState, subscribe } = createObservable<RouteState>({
    isLoaded: false,
    summaries: [],
    corruptCount: 0,
  });

  const summaryById = new Map<string, StoredSummary>();

  function requireSummary(id: string): StoredSummary {
    const summary = summaryById.get(id);
    if (!summary) throw new RangeError(`id must name a stored route, received ${id}`);
    return summary;
  }

  function publishSummaries(added: readonly StoredSummary[], removedId?: string): void {
    if (removedId !== undefined) summaryById.delete(removedId);
    for (const summary of added) summaryById.set(summary.id, summary);
    const changedIds = new Set(added.map(({ id }) => id));
    const kept = getState().summaries.filter(({ id }) => id !== removedId && !changedIds.has(id));
    setState({ ...getState(), summaries: sortNewestFirst(kept.concat(added)) });
  }

  async function loadSummaries(): Promise<void> {
    const { isLoaded, corruptCount } = getState();
    if (isLoaded && corruptCount === 0) return;
    const { values, corruptNames } = await repository.loadSummaries();
    for (const summary of values) summaryById.set(summary.id, summary);
    const summaries = sortNewestFirst(Array.from(summaryById.values()));
    setState({ isLoaded: true, summaries, corruptCount: corruptNames.length });
    // After the first load, an import or a restore can commit parts that are not in `summaries` yet.
    if (isLoaded) return;
    await errorLog.runBestEffort('routes.removeOrphanedParts', () =>
      repository.removeOrphanedParts(summaries, corruptNames),
    );
  }

  async function saveRoute(input: RouteInput): Promise<RouteSummary> {
    if (!getState().isLoaded) await loadSummaries();
    const id = input.id ?? createId();
    await upgradeRoute(id);
    const previous = summaryById.get(id);
    const createdAtMs = input.createdAtMs ?? previous?.createdAtMs;
    const route = await runInSlices(
      prepareRoute({ ...input, id, createdAtMs }, clock.getTimestampMs()),
    );
    const summary = previous ? createNextRevision(route.summary, previous) : route.summary;
    await repository.writeRoute({ ...route, summary }, previous);
    publishSummaries([summary]);
    return summary;
  }

  async function updateRoute(id: string, changes: RouteChanges): Promise<void> {
    const previous = requireSummary(id);
    const summary = { ...previous, ...changes, name: normalizeName(changes.name ?? previous.name) };
    if (summary.name !== previous.name || summary.activity !== previous.activity) {
      summary.updatedAtMs = Math.max(clock.getTimestampMs(), previous.updatedAtMs + 1);
    }
    await repository.writeSummary(summary);
    publishSummaries([summary]);
  }

  async function upgradeRoute(id: string): Promise<void> {
    const summary = summaryById.get(id);
    if (!summary || summary.momentIds) return;
    publishSummaries([await repository.upgradeMoments(summary)]);
  }

  async function upgradeMoments(): Promise<void> {
    for (const { id, type, momentIds } of getState().summaries) {
      // Format version 1 has moments only in recordings.
      if (momentIds || type !== 'recorded') continue;
      await errorLog.runBestEffort('routes.upgrade', () => runExclusively(() => upgradeRoute(id)));
    }
  }

  return {
    getState,
    subscribe,
    publishSummaries,
    runExclusively,
    upgradeMoments,
    loadState: () => runExclusively(loadSummaries),
    saveRoute: (input) => runExclusively(() => saveRoute(input)),
    updateRoute: (id, changes) => runExclusively(() => updateRoute(id, changes)),
    getRoute: (id) =>
      runExclusively(async () => {
        if (!getState().isLoaded) await loadSummaries();
        const summary = summaryById.get(id);
        return summary ? repository.readRoute(summary) : { status: 'missing' };
      }),
    getMoments: (routeId) =>
      runExclusively(async () => {
        const summary = summaryById.get(routeId);
        const readMoments = () => summary && repository.readMoments(summary);
        return (await errorLog.runBestEffort('routes.readMoments', readMoments))?.moments ?? [];
      }),
    updateMomentNote: (routeId, momentId, note) =>
      runExclusively(async () => {
        await upgradeRoute(routeId);
        const summary = await repository.writeMomentNote(requireSummary(routeId), momentId, note);
        publishSummaries([summary]);
      }),
    deleteMoment: (routeId, momentId) =>
      runExclusively(async () => {
        const summary = await repository.deleteMoment(requireSummary(routeId), momentId);
        publishSummaries([summary]);
      }),
    replaceTrack: (route, track) =>
      runExclusively(async () => {
        const summary = summaryById.get(route.id);
        if (summary?.contentRevision !== route.contentRevision) return;
        await saveRoute({ ...route, ...summary, track, moments: undefined });
      }),
    deleteRoute: (id) =>
      runExclusively(async () => {
        const summary = summaryById.get(id);
        if (summary) await repository.deleteRoute(summary);
        publishSummaries([], id);
      }),
    recoverRoute: (id, details) =>
      runExclusively(async () => {
        const status = await recoverSummary(id, details, getState().summaries, dependencies);
        await loadSummaries();
        return status;
      }),
    deleteCorruptRoute: (id) =>
      runExclusively(async () => {
        await repository.deleteCorruptRoute(id);
        await loadSummaries();
      }),
    *prepareInsert(routes) {
      const documents = [];
      for (let index = 0; index < routes.length; index++) {
        yield index / routes.length;
        for (const document of encodeRouteDocuments(routes[index])) documents.push(document);
      }
      return {
        documents,
        publishInsert: () => publishSummaries(routes.map(({ summary }) => summary)),
      };
    },
  };
}
