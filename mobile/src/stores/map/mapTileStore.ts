import { type HttpClient, HttpStatusError } from '../../api/httpClient';
import { createObservable } from '../../events/observable';
import type { Services } from '../../services/services';
import type { ServerInfoStore } from '../server-info/serverInfoStore';

/** A reload briefly blanks the map, so an unstable connection triggers at most one in 60 s. */
const MIN_AUTOMATIC_RELOAD_INTERVAL_MS = 60_000;

interface MapTileState {
  failedSourceIds: readonly string[];
  /** Every map loads its tiles again when this changes. */
  reloadCount: number;
}

/** A working server refuses premium tiles until the app has its token. */
export function isAuthorizationError(status: number | null): boolean {
  return status === 401 || status === 403;
}

/** Tracks the map sources whose tiles failed to load, until the server answers again. */
export function createMapTileStore(
  { clock, connectivity, errorLog }: Pick<Services, 'clock' | 'connectivity' | 'errorLog'>,
  http: HttpClient,
  serverInfo: ServerInfoStore,
) {
  const { getState, setState, subscribe } = createObservable<MapTileState>({
    failedSourceIds: [],
    reloadCount: 0,
  });
  let lastFailedPath: string | null = null;
  let isProbing = false;
  let lastAutomaticReloadMs = -Infinity;

  function clearFailures(reloadCount: number): void {
    lastFailedPath = null;
    setState({ failedSourceIds: [], reloadCount });
  }

  function reportFailure(sourceId: string, path: string): void {
    if (!connectivity.getState()) return;
    lastFailedPath = path;
    const { failedSourceIds, reloadCount } = getState();
    if (!failedSourceIds.includes(sourceId))
      setState({ failedSourceIds: [...failedSourceIds, sourceId], reloadCount });
  }

  function reloadTiles(): void {
    clearFailures(getState().reloadCount + 1);
    serverInfo.refreshInfo();
  }

  async function probeTile(path: string): Promise<boolean> {
    try {
      await http.getContentLength(path);
      return true;
    } catch (error) {
      if (error instanceof HttpStatusError && isAuthorizationError(error.status)) return true;
      errorLog.logError('map.probeTile', error);
      return false;
    }
  }

  /** Probes a failed tile, since the server can answer other requests while its tiles fail. */
  async function checkRecovery(): Promise<void> {
    if (isProbing) return;
    serverInfo.refreshInfo();
    const path = lastFailedPath;
    const elapsedMs = Math.abs(clock.getTimestampMs() - lastAutomaticReloadMs);
    if (path === null || elapsedMs < MIN_AUTOMATIC_RELOAD_INTERVAL_MS) return;
    isProbing = true;
    const isServed = await probeTile(path);
    isProbing = false;
    if (!isServed || getState().failedSourceIds.length === 0) return;
    lastAutomaticReloadMs = clock.getTimestampMs();
    reloadTiles();
  }

  // Offline, missing tiles are expected. MapLibre requests them again when the network returns.
  connectivity.subscribe((isOnline) => {
    if (!isOnline) clearFailures(getState().reloadCount);
  });

  return { getState, subscribe, reportFailure, reloadTiles, checkRecovery };
}
