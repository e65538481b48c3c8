import { getTileKey } from '@forcella/core/offline/dataTiles';
import type { Unsubscribe } from '../../events/observable';
import type { Services } from '../../services/services';
import type { TileStore } from '../tiles/tileStore';
import {
  loadRouteAnalysis,
  type AnalysisTarget,
  type LoadedAnalysis,
  type WindowTileReader,
} from './loadRouteAnalysis';

export type AnalysisResult =
  | ({ status: 'loaded'; retryLoad: () => void } & LoadedAnalysis)
  | { status: 'failed'; retryLoad: () => void };

interface AnalysisDependencies {
  services: Pick<Services, 'connectivity' | 'errorLog' | 'meteredConnection'>;
  tileStore: Pick<TileStore, 'getTile' | 'readStoredTile' | 'watchTileChanges'>;
}

/**
 * Analyses `target`, and again when one of its tiles changes or, with tiles missing, on
 * reconnection. On a metered connection, only the first window is downloaded until `retryLoad`.
 */
export function watchRouteAnalysis(
  { services: { connectivity, errorLog, meteredConnection }, tileStore }: AnalysisDependencies,
  target: AnalysisTarget,
  onResult: (result: AnalysisResult) => void,
): Unsubscribe {
  const readTileKeys = new Set<string>();
  let isRunning = false;
  let isOutdated = false;
  let isStopped = false;
  let hasAllTiles = false;
  let isDownloadRequested = false;

  const getTile: WindowTileReader = async (kind, address, windowIndex) => {
    if (isStopped) return null;
    const mayDownload = windowIndex === 0 || isDownloadRequested || !meteredConnection.getState();
    const bytes = await (mayDownload ? tileStore.getTile : tileStore.readStoredTile)(kind, address);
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
    onResult(loaded ? { status: 'loaded', ...loaded, retryLoad } : { status: 'failed', retryLoad });
  }

  function refreshAnalysis(): void {
    isOutdated = true;
    if (!isRunning) void runWhileOutdated();
  }

  function retryLoad(): void {
    isDownloadRequested = true;
    refreshAnalysis();
  }

  function completeWhileOnline(): void {
    if (connectivity.getState() && !hasAllTiles) refreshAnalysis();
  }

  const subscriptions = [
    tileStore.watchTileChanges(({ kind, address }) => {
      if (readTileKeys.has(getTileKey(kind, address))) refreshAnalysis();
    }),
    connectivity.subscribe(completeWhileOnline),
    meteredConnection.subscribe(completeWhileOnline),
  ];
  refreshAnalysis();
  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
