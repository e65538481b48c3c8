import type { PackDefinition, PackStatus } from '../../services/offline-packs/offlinePackService';
import type { Services } from '../../services/services';

const TICK_INTERVAL_SEC = 5;
const STALL_TIMEOUT_AFTER_FAILURE_SEC = 30;

interface PackDownload {
  definition: PackDefinition;
  stallTimeoutSec: number;
  signal: AbortSignal;
  onProgress: (progressFraction: number) => void;
}

/** Downloads a pack, and resolves to its size in bytes. Rejects when it stalls or `signal` aborts. */
export async function downloadPack(
  { offlinePacks, clock }: Pick<Services, 'offlinePacks' | 'clock'>,
  { definition, stallTimeoutSec, signal, onProgress }: PackDownload,
): Promise<number> {
  let stopWatching: (() => void) | undefined;
  let startRequest: Promise<void> | undefined;

  const download = new Promise<number>((resolve, reject) => {
    let completedCount = 0;
    let remainingSec = stallTimeoutSec;

    function onStatus(status: PackStatus): void {
      if (status.isComplete) return resolve(status.sizeBytes);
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
