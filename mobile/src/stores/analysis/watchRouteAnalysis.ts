import { getTileKey } from '@forcella/core/offline/dataTiles';
import type { Unsubscribe } from '../../events/observable';
import type { Services } from '../../services/services';
import type { TileStore } from '../tiles/tileStore';
import { loadRouteAnalysis, type AnalysisTarget, type LoadedAnalysis } from './loadRouteAnalysis';

export type AnalysisResult =
  | ({ status: 'loaded'; retryLoad: () => void } & LoadedAnalysis)
  | { status: 'failed'; retryLoad: () => void };

interface AnalysisDependencies {
  services: Pick<Services, 'connectivity' | 'errorLog'>;
  tileStore: Pick<TileStore, 'getTile' | 'watchTileChanges'>;
}

/**
 * Analyses `target`, and again when one of its tiles changes or, with tiles missing, on
 * reconnection.
 */
export function watchRouteAnalysis(
  { services: { connectivity, errorLog }, tileStore }: AnalysisDependencies,
  target: AnalysisTarget,
  onResult: (result: AnalysisResult) => void,
): Unsubscribe {
  const readTileKeys = new Set<string>();
  let isRunning = false;
  let isOutdated = false;
  let isStopped = false;
  let hasAllTiles = false;

  const getTile: TileStore['getTile'] = async (kind, address) => {
    if (isStopped) return null;
    const bytes = await tileStore.getTile(kind, address);
    readTileKeys.add(getTileKey(kind, address));
    return bytes;
  };

  async function runWhileOutdated(): Promise<void> {
    isRunning = true;
    while (isOutdated && !isStopped) {
      isOutdated = false;
      readTileKeys.clear();
      const loaded = await errorLog.runBestEffort('analysis.load', () =>
        loadRouteAnalysis(getTile, target, () => isStopped),
      );
      hasAllTiles = loaded?.hasMissingTiles === false;
      reportResult(loaded);
    }
    isRunning = false;
  }

  function reportResult(loaded: LoadedAnalysis | undefined): void {
    if (isStopped) return;
    const retryLoad = refreshAnalysis;
    onResult(loaded ? { status: 'loaded', ...loaded, retryLoad } : { status: 'failed', retryLoad });
  }

  function refreshAnalysis(): void {
    isOutdated = true;
    if (!isRunning) void runWhileOutdated();
  }

  const subscriptions = [
    tileStore.watchTileChanges(({ kind, address }) => {
      if (readTileKeys.has(getTileKey(kind, address))) refreshAnalysis();
    }),
    connectivity.subscribe((isOnline) => {
      if (isOnline && !hasAllTiles) refreshAnalysis();
    }),
  ];
  refreshAnalysis();
  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
