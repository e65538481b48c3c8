import type { Track } from '@forcella/core/model/track';
import { buildCorridor, isRequiredForGuidance } from '@forcella/core/offline/dataTiles';
import { useCallback } from 'react';
import { useStores } from '../../context/AppContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useStoreSelection } from '../../hooks/useStoreState';
import { runInSlices } from '../../tasks/runInSlices';

/**
 * With `partial`, the tiles for the instructions are stored, but some tile is missing or outdated.
 * With `tooLong`, the corridor is stored, but it ends before the track does.
 */
type CorridorStatus = 'checking' | 'ready' | 'partial' | 'tooLong' | 'missing';

/** Returns how much of the corridor of `track` is in tile files on the phone. */
export function useStoredCorridor(track: Track): CorridorStatus {
  const { tileStore } = useStores();
  const corridor = useAsyncValue(
    useCallback(async () => {
      await tileStore.loadIndex();
      return runInSlices(buildCorridor(track));
    }, [tileStore, track]),
  );
  return useStoreSelection(tileStore.index, () => {
    if (corridor.status === 'loading') return 'checking';
    if (corridor.status === 'failed') return 'missing';
    const { instructionKeys, tileKeys, isTruncated } = corridor.value;
    if (!tileStore.hasTiles(instructionKeys)) return 'missing';
    if (tileKeys.some((key) => isRequiredForGuidance(key) && tileStore.needsDownload(key)))
      return 'partial';
    return isTruncated ? 'tooLong' : 'ready';
  });
}
