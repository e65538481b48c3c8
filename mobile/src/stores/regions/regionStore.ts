import { getPremiumHeaders } from '@forcella/core/api/premiumHeaders';
import { serverInfoSchema } from '@forcella/core/api/serverInfo';
import { intersectsBounds } from '@forcella/core/geometry/bounds';
import { normalizeName } from '@forcella/core/model/name';
import type { RegionDefinition } from '@forcella/core/offline/regionDefinition';
import {
  type DownloadLimitError,
  estimateRegionSize,
  getDownloadLimitError,
  type SizeEstimate,
} from '@forcella/core/offline/sizeEstimate';
import pLimit from 'p-limit';
import { type HttpClient, MAX_CONCURRENT_REQUESTS } from '../../api/httpClient';
import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import { createDownloadQueue, type DownloadQueueDependencies } from './downloadQueue';
import { NO_PROGRESS, type OfflineRegion } from './offlineRegion';
import { reconcilePacks } from './reconcilePacks';
import { createRegionList } from './regionList';

export interface RegionEstimate extends SizeEstimate {
  definition: RegionDefinition;
  /** What is free once the other regions have been downloaded. */
  freeSpaceBytes: number;
  limitError: DownloadLimitError | 'noMapData' | null;
}

interface RegionStoreDependencies extends DownloadQueueDependencies {
  services: DownloadQueueDependencies['services'] & Pick<Services, 'createId' | 'files'>;
  storage: DocumentStorage;
  http: HttpClient;
}

export type RegionStore = ReturnType<typeof createRegionStore>;

export function createRegionStore(dependencies: RegionStoreDependencies) {
  const { services, storage, http } = dependencies;
  const list = createRegionList(storage, services.errorLog);
  const { isRetrying, updateQueue, runExclusively } = createDownloadQueue(dependencies, list);
  const limitRequests = pLimit(MAX_CONCURRENT_REQUESTS);
  let latestDefinition: RegionDefinition | undefined;

  async function getFreeSpaceBytes(): Promise<number> {
    const { regions } = list.getState();
    const outstandingBytes = regions.reduce(
      (sum, { sizeBytes, progress }) => sum + sizeBytes * (1 - progress),
      0,
    );
    return Math.max(0, (await services.files.getFreeSpaceBytes()) - outstandingBytes);
  }

  /** A newer call cancels this one, which then rejects. */
  async function estimateRegion(definition: RegionDefinition): Promise<RegionEstimate> {
    latestDefinition = definition;
    const server = await http.getJson('/info', serverInfoSchema);
    const token = await dependencies.premiumToken.refreshToken(definition.layerIds);
    const size = await estimateRegionSize(definition, server, (path) =>
      limitRequests(() => {
        if (definition !== latestDefinition) throw new Error('A newer estimate has started');
        return http.getContentLength(path, getPremiumHeaders(path, token));
      }),
    );
    const freeSpaceBytes = await getFreeSpaceBytes();
    const hasMapData = intersectsBounds(definition.bounds, server.bounds);
    const limitError = hasMapData ? getDownloadLimitError(size, freeSpaceBytes) : 'noMapData';
    return { ...size, definition, freeSpaceBytes, limitError };
  }

  async function addRegion(
    name: string,
    { definition, tileCount, sizeBytes, limitError }: RegionEstimate,
  ): Promise<void> {
    if (limitError)
      throw new RangeError(`estimate.limitError must be null, received ${limitError}`);
    await list.addRegion({
      ...definition,
      ...NO_PROGRESS,
      id: services.createId(),
      name: normalizeName(name),
      createdAtMs: services.clock.getTimestampMs(),
      state: 'queued',
      tileCount,
      sizeBytes,
    });
    updateQueue();
  }

  function setRegionState(id: string, state: OfflineRegion['state']): void {
    if (list.getRegion(id).state === 'complete') return;
    void list.saveRegion(id, { state });
    updateQueue();
  }

  const updatePacks = () =>
    services.errorLog.runBestEffort('regions.reconcilePacks', () =>
      reconcilePacks(services, storage, list),
    );

  async function loadState(): Promise<void> {
    await list.loadState();
    // Not awaited, since the listing of packs can stay pending. The queue starts after it.
    void runExclusively(updatePacks);
  }

  /** Removing the record commits the deletion and needs no free space. A launch finishes the rest. */
  function deleteRegion(id: string): Promise<void> {
    return runExclusively(() => list.removeRegion(id).then(updatePacks));
  }

  return {
    getState: list.getState,
    subscribe: list.subscribe,
    isRetrying,
    loadState,
    estimateRegion,
    addRegion,
    publishRegions: list.publishRegions,
    renameRegion: (id: string, name: string) => list.renameRegion(id, normalizeName(name)),
    pauseRegion: (id: string) => setRegionState(id, 'paused'),
    /** Resumes a paused region, or retries a failed one. */
    resumeRegion: (id: string) => setRegionState(id, 'queued'),
    deleteRegion,
  };
}
