import type { PackDefinition, PackStatus } from '../../services/offline-packs/offlinePackService';
import type { Services } from '../../services/services';
import { isInvalidTileError } from './tileProbe';

const TICK_INTERVAL_SEC = 5;
const STALL_TIMEOUT_AFTER_FAILURE_SEC = 30;

interface PackDownload {
  definition: PackDefinition;
  stallTimeoutSec: number;
  signal: AbortSignal;
  probeTiles: () => Promise<number>;
  onProgress: (progressFraction: number) => void;
  onDiscarded: () => void;
}

type PackServices = Pick<Services, 'offlinePacks' | 'clock'>;

class EmptyPackError extends Error {}

async function runUntilComplete(
  { offlinePacks, clock }: PackServices,
  { definition, stallTimeoutSec, signal, probeTiles, onProgress }: PackDownload,
): Promise<PackStatus> {
  let stopWatching: (() => void) | undefined;
  let startRequest: Promise<void> | undefined;

  const download = new Promise<PackStatus>((resolve, reject) => {
    let completedCount = 0;
    let remainingSec = stallTimeoutSec;

    function onStatus(status: PackStatus): void {
      if (status.isComplete) return resolve(status);
      // With the style alone, the required count is not known yet.
      if (status.completedResourceCount <= Math.max(completedCount, 1)) return;
      completedCount = status.completedResourceCount;
      remainingSec = stallTimeoutSec;
      onProgress(Math.min(completedCount / status.requiredResourceCount, 1));
    }

    function onRequestFailed(): void {
      remainingSec = Math.min(remainingSec, STALL_TIMEOUT_AFTER_FAILURE_SEC);
    }

    const handleAbort = () => reject(new Error(`Pack ${definition.id} was aborted`));
    if (signal.aborted) return handleAbort();
    signal.addEventListener('abort', handleAbort);
    const stopTicker = clock.startTicker(TICK_INTERVAL_SEC * 1000, () => {
      // Any other failure of the probe is left to the stall timeout.
      probeTiles().catch((error: Error) => isInvalidTileError(error) && reject(error));
      remainingSec -= TICK_INTERVAL_SEC;
      if (remainingSec <= 0)
        reject(new Error(`Pack ${definition.id} stalled at ${completedCount} resources`));
    });
    stopWatching = () => {
      stopTicker();
      signal.removeEventListener('abort', handleAbort);
    };
    startRequest = offlinePacks
      .startDownload(definition, { onStatus, onRequestFailed })
      .catch(reject);
  });

  try {
    return await download;
  } finally {
    stopWatching?.();
    // A pack that is still being created cannot be paused.
    await startRequest;
    await offlinePacks.pauseDownload(definition.id);
  }
}

/**
 * Downloads a pack, and resolves to its size. Rejects when it stalls or `signal` aborts. A pack that
 * may hold false tiles is deleted as well, since MapLibre would never request them again.
 */
export async function downloadPack(
  services: PackServices,
  download: PackDownload,
): Promise<number> {
  const { definition, probeTiles, onDiscarded } = download;
  const probedBytes = await probeTiles();
  try {
    const { sizeBytes, hasTileData } = await runUntilComplete(services, download);
    if (probedBytes > 0 && !hasTileData)
      throw new EmptyPackError(`Pack ${definition.id} holds only empty tiles`);
    await probeTiles();
    return sizeBytes;
  } catch (error) {
    if (error instanceof EmptyPackError || isInvalidTileError(error)) {
      await services.offlinePacks.deletePack(definition.id);
      onDiscarded();
    }
    throw error;
  }
}
