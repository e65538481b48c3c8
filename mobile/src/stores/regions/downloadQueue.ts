import { createObservable, type Observable } from '../../events/observable';
import type { Services } from '../../services/services';
import { createSerialQueue } from '../../tasks/serialQueue';
import type { TileStore } from '../tiles/tileStore';
import { downloadRegion, type RegionDownload } from './downloadRegion';
import type { RegionList } from './regionList';

/** Progress is stored this many times during a download. */
const CHECKPOINT_COUNT = 50;

export interface DownloadQueueDependencies {
  services: RegionDownload['services'] & Pick<Services, 'connectivity' | 'errorLog' | 'visibility'>;
  tiles: TileStore;
  entitlement: Observable<{ pro: boolean }>;
  premiumToken: RegionDownload['premiumToken'];
}

/** Downloads the queued regions one at a time, oldest first. */
export function createDownloadQueue(
  { services, tiles, entitlement, premiumToken }: DownloadQueueDependencies,
  list: RegionList,
) {
  const { connectivity, visibility } = services;
  const { enqueue } = createSerialQueue();
  /** Whether the active download has made no progress since an attempt failed. */
  const isRetrying = createObservable(false);
  let activeDownload: { id: string; controller: AbortController } | null = null;
  let waitingOperationCount = 0;

  const isAllowed = () =>
    connectivity.getState() && entitlement.getState().pro && waitingOperationCount === 0;

  async function runDownload(id: string, signal: AbortSignal): Promise<void> {
    const getRegion = () => list.getRegion(id);
    const getCheckpoint = (progress: number) => Math.floor(progress * CHECKPOINT_COUNT);
    const onProgress: RegionDownload['onProgress'] = (changes) => {
      isRetrying.setState(false);
      if (getCheckpoint(changes.progress) > getCheckpoint(getRegion().progress))
        void list.saveRegion(id, changes);
      else list.changeRegion(id, changes);
    };
    const onRetry = () => isRetrying.setState(true);

    isRetrying.setState(false);
    list.changeRegion(id, { state: 'downloading' });
    try {
      // After a failed write the record can still be complete, which a partial pack would confirm.
      await list.writeRegion(id);
      const sizeBytes = await downloadRegion({
        services,
        tiles,
        premiumToken,
        signal,
        getRegion,
        onProgress,
        onRetry,
      });
      await list.saveRegion(id, { state: 'complete', progress: 1, sizeBytes });
    } catch (error) {
      if (!signal.aborted) services.errorLog.logError('regions.download', error);
      if (getRegion().state !== 'downloading') return;
      // The system cuts the network of an app in the background, which is no failure of the region.
      const hasFailed = !signal.aborted && visibility.getState();
      await list.saveRegion(id, { state: hasFailed ? 'failed' : 'queued' });
    }
  }

  async function downloadQueuedRegions(): Promise<void> {
    while (isAllowed() && visibility.getState()) {
      const region = list
        .getState()
        .regions.filter(({ state }) => state === 'queued')
        .at(-1);
      if (!region) return;
      activeDownload = { id: region.id, controller: new AbortController() };
      await runDownload(region.id, activeDownload.controller.signal);
      activeDownload = null;
    }
  }

  /** Aborts the active download unless it is still allowed, and starts the next queued one. */
  function updateQueue(): void {
    if (
      activeDownload &&
      !(isAllowed() && list.getRegion(activeDownload.id).state === 'downloading')
    ) {
      activeDownload.controller.abort();
    }
    void enqueue('regions', downloadQueuedRegions);
  }

  /** Runs `operation` while nothing is being downloaded. An interrupted download resumes after it. */
  function runExclusively(operation: () => Promise<void>): Promise<void> {
    waitingOperationCount++;
    updateQueue();
    return enqueue('regions', operation).finally(() => {
      waitingOperationCount--;
      updateQueue();
    });
  }

  connectivity.subscribe(updateQueue);
  visibility.subscribe(updateQueue);
  entitlement.subscribe(updateQueue);

  return { isRetrying, updateQueue, runExclusively };
}
