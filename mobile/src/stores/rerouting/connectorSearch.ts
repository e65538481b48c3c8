import {
  findConnector,
  findRetracingConnector,
  getAnchorM,
  isMappedAt,
  type ConnectorResult,
} from '@forcella/core/guidance/rerouting/findConnector';
import {
  retryFailedSearch,
  type Rerouting,
} from '@forcella/core/guidance/rerouting/reroutingState';
import type { TravelOptions } from '@forcella/core/guidance/rerouting/searchRules';
import { applySearchResult } from '@forcella/core/guidance/rerouting/updateRerouting';
import type { TileGraph } from '@forcella/core/routing/tileGraph';
import type { Services } from '../../services/services';
import type { ActiveGuidance, GuidanceTarget } from '../guidance/guidanceState';
import type { GuidanceEngine } from '../guidance/guidanceStore';
import type { DeviceRouter } from '../routing/router';
import type { OutingContext } from './outingContext';

interface ConnectorSearchDependencies {
  services: Pick<Services, 'connectivity' | 'errorLog'>;
  guidance: GuidanceEngine;
  router: DeviceRouter;
  context: OutingContext;
  getTravelOptions: (target: GuidanceTarget) => TravelOptions;
}

/** Runs the searches that rerouting asks for, one at a time. Fixes drive it, so it needs no timer. */
export function connectConnectorSearch({
  services: { connectivity, errorLog },
  guidance,
  router,
  context,
  getTravelOptions,
}: ConnectorSearchDependencies): void {
  let isSearching = false;

  async function searchConnector(
    { route, session, target }: ActiveGuidance,
    { lastFix }: Rerouting,
  ): Promise<ConnectorResult> {
    const request = { route, progress: session.progress, position: lastFix.fix };
    if (session.isRetracing) {
      const connector = await router.runSearch(
        (graph) => findRetracingConnector(graph, request, context.getTrackFromStart()),
        { isStoredOnly: true },
      );
      if (connector) return { status: 'found', connector };
    }
    const createTask = (graph: TileGraph) =>
      findConnector(graph, request, getTravelOptions(target));
    // On a weak connection, one missing tile would hold up the instruction until its timeout.
    const result = await router.runSearch(createTask, { isStoredOnly: true });
    const lacksTiles = result.status === 'failed' && result.reason === 'noData';
    return lacksTiles && connectivity.getState() ? router.runSearch(createTask) : result;
  }

  /** A result is dropped when one of these has changed during its search. */
  function listInputs({ id, isReversed, session, rerouting }: ActiveGuidance): unknown[] {
    return [
      id,
      isReversed,
      rerouting?.resultFix,
      session.isRetracing,
      context.getState().blockedLines,
    ];
  }

  function startDueSearch(): void {
    const state = guidance.getState();
    if (isSearching || state.status !== 'active' || !state.rerouting?.isSearchDue) return;
    if (state.isLoadingTiles && !isMappedAt(state.route, getAnchorM(state.session.progress)))
      return;
    void runSearch(state, state.rerouting);
  }

  async function runSearch(state: ActiveGuidance, rerouting: Rerouting): Promise<void> {
    const inputs = listInputs(state);
    isSearching = true;
    const result = await errorLog.runBestEffort('rerouting.search', () =>
      searchConnector(state, rerouting),
    );
    isSearching = false;
    guidance.updateRerouting((current) =>
      listInputs(current).every((input, index) => input === inputs[index])
        ? applySearchResult(
            current,
            result ?? { status: 'failed', reason: 'noData' },
            rerouting.lastFix,
          )
        : {},
    );
  }

  guidance.subscribe(startDueSearch);
  connectivity.subscribe((isOnline) => {
    if (isOnline)
      guidance.updateRerouting(({ rerouting }) => ({ rerouting: retryFailedSearch(rerouting) }));
  });
}
