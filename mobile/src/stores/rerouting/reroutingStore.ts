import { isOnSnow } from '@forcella/core/analysis/hazard';
import {
  ALTERNATIVE_KINDS,
  type Alternative,
  type AlternativeKind,
  type AlternativeResult,
} from '@forcella/core/guidance/rerouting/alternative';
import {
  findAlternatives,
  findReportedClosure,
  isFollowingLine,
  type AlternativeRequest,
} from '@forcella/core/guidance/rerouting/findAlternatives';
import { requestSearch } from '@forcella/core/guidance/rerouting/reroutingState';
import type { TravelOptions } from '@forcella/core/guidance/rerouting/searchRules';
import { MAX_ACCURACY_M } from '@forcella/core/location/locationFilter';
import type { Fix } from '@forcella/core/model/fix';
import type { Coordinate } from '@forcella/core/model/track';
import { formatLocalDate } from '@forcella/core/ways/closures';
import type { Observable } from '../../events/observable';
import { formatAlternativeName } from '../../i18n/instructions/reroutingText';
import type { Localization } from '../../i18n/localization';
import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import { runInSlices } from '../../tasks/runInSlices';
import type { GuidanceTarget } from '../guidance/guidanceState';
import type { GuidanceEngine } from '../guidance/guidanceStore';
import type { OutingStore } from '../outing/outingStore';
import type { RecordingStore } from '../recording/recordingTypes';
import type { DeviceRouter } from '../routing/router';
import type { TileStore } from '../tiles/tileStore';
import { connectConnectorSearch } from './connectorSearch';
import { createOutingContext, type OutingContextState } from './outingContext';
import { applyShelterSeason } from './shelterSeason';

/** The changes of plan that are possible from one position. */
interface PlanChange {
  kinds: readonly AlternativeKind[];
  /** On snow, no alternative uses a trail. */
  isOnSnow: boolean;
  /** Reports each kind's result as soon as it is known. */
  searchAlternatives: (
    onResult: (kind: AlternativeKind, result: AlternativeResult) => void,
    signal?: AbortSignal,
  ) => Promise<void>;
  /** Guides along `alternative` in place of the route. The recording runs on. */
  acceptAlternative: (kind: AlternativeKind, alternative: Alternative) => Promise<void>;
  /** Keeps every later way of this outing off the path ahead. Accepting a detour does so too. */
  blockPathAhead: () => Promise<void>;
}

/** Ways onto the route and changes of plan. None needs Pro, or a connection where tiles are stored. */
export interface ReroutingStore extends Observable<Pick<OutingContextState, 'blockedLines'>> {
  loadState: () => Promise<void>;
  /** Leads a user who is off route back along their own track. */
  retraceToRoute: () => void;
  /** Throws when there is no outing. */
  createPlanChange: (fix: Fix) => PlanChange;
}

interface ReroutingDependencies {
  services: Pick<Services, 'clock' | 'connectivity' | 'errorLog'>;
  storage: DocumentStorage;
  localization: Observable<Localization>;
  router: DeviceRouter;
  tileStore: Pick<TileStore, 'getTile'>;
  outing: OutingStore;
  guidance: GuidanceEngine;
  recording: RecordingStore;
}

export function createReroutingStore(dependencies: ReroutingDependencies): ReroutingStore {
  const { services, localization, router, tileStore, outing, guidance, recording } = dependencies;
  const context = createOutingContext(dependencies);

  function getTravelOptions({
    activity,
    limit,
  }: Pick<GuidanceTarget, 'activity' | 'limit'>): TravelOptions {
    const date = formatLocalDate(services.clock.getTimestampMs());
    return { activity, limit, date, blockedLines: context.getState().blockedLines };
  }

  /** Stored tiles answer first, so that a weak connection delays only what they cannot answer. */
  async function searchAlternatives(
    request: AlternativeRequest,
    kinds: readonly AlternativeKind[],
    ...[onResult, signal]: Parameters<PlanChange['searchAlternatives']>
  ): Promise<void> {
    const deferredKinds: AlternativeKind[] = [];
    function handleStoredResult(kind: AlternativeKind, result: AlternativeResult): void {
      const lacksTiles = result.status === 'failed' && result.reason === 'noData';
      if (lacksTiles && services.connectivity.getState()) deferredKinds.push(kind);
      else onResult(kind, result);
    }
    await router.runSearch((graph) => findAlternatives(graph, request, kinds, handleStoredResult), {
      isStoredOnly: true,
      signal,
    });
    if (deferredKinds.length === 0) return;
    await router.runSearch((graph) => findAlternatives(graph, request, deferredKinds, onResult), {
      signal,
    });
  }

  /** Holds the shelter's result back until its season is known, so that it is reported only once. */
  async function searchPlanChanges(
    request: AlternativeRequest,
    kinds: readonly AlternativeKind[],
    ...[onResult, signal]: Parameters<PlanChange['searchAlternatives']>
  ): Promise<void> {
    async function findShelter(excludedShelters: readonly Coordinate[]) {
      const results: AlternativeResult[] = [];
      const nextRequest = { ...request, excludedShelters };
      await searchAlternatives(nextRequest, ['shelter'], (_, next) => results.push(next), signal);
      return results.at(0);
    }
    async function reportShelter(nearest: AlternativeResult): Promise<void> {
      const { date } = request.travelOptions;
      onResult('shelter', await applyShelterSeason(nearest, { tileStore, date, findShelter }));
    }
    const pendingReports: Promise<void>[] = [];
    function handleResult(kind: AlternativeKind, result: AlternativeResult): void {
      if (kind === 'shelter') pendingReports.push(reportShelter(result));
      else onResult(kind, result);
    }
    await searchAlternatives(request, kinds, handleResult, signal);
    await Promise.all(pendingReports);
  }

  function createPlanChange(fix: Fix): PlanChange {
    const state = guidance.getState();
    const active = state.status === 'active' ? state : null;
    const source = active?.target ?? recording.getState().session;
    if (!source)
      throw new Error(`outing must have a recording, received status ${outing.getState().status}`);
    const travelOptions = getTravelOptions(source);
    const recordedTrack = context.getTrackFromStart();
    const position = fix.accuracyM <= MAX_ACCURACY_M ? fix : (recordedTrack.at(-1) ?? fix);
    const request = { position, travelOptions, guidance: active, recordedTrack };
    const kinds = ALTERNATIVE_KINDS.filter(
      (kind) => kind !== 'detour' || (active && isFollowingLine(active)),
    );

    async function storeClosure(): Promise<void> {
      if (active) context.addBlockedLine((await runInSlices(findReportedClosure(active))).line);
    }

    return {
      kinds,
      isOnSnow: isOnSnow(travelOptions.activity),
      searchAlternatives: (...args) => searchPlanChanges(request, kinds, ...args),
      async acceptAlternative(kind, { track, destination }) {
        if (kind === 'detour') await storeClosure();
        const name =
          kind === 'detour' && active
            ? active.target.name
            : formatAlternativeName(localization.getState().t, destination);
        await outing.startNavigation({
          name,
          track,
          activity: travelOptions.activity,
          limit: travelOptions.limit,
          startsAtUser: true,
        });
      },
      async blockPathAhead() {
        await storeClosure();
        guidance.updateRerouting(({ rerouting }) => ({ rerouting: requestSearch(rerouting) }));
      },
    };
  }

  connectConnectorSearch({ ...dependencies, context, getTravelOptions });
  return {
    getState: context.getState,
    subscribe: context.subscribe,
    loadState: context.loadState,
    createPlanChange,
    retraceToRoute: () =>
      guidance.updateRerouting(({ session, rerouting }) => ({
        session: { ...session, isRetracing: true },
        rerouting: requestSearch(rerouting),
      })),
  };
}
