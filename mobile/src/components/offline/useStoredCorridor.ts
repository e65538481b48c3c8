import { exceedsTileListLimit } from '@forcella/core/junctions/tilesAlongTrack';
import type { Track } from '@forcella/core/model/track';
import {
  isRequiredForGuidance,
  listCorridorTileKeys,
  listInstructionTileKeys,
} from '@forcella/core/offline/dataTiles';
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
  const keys = useAsyncValue(
    useCallback(async () => {
      await tileStore.loadIndex();
      return {
        instructions: await runInSlices(listInstructionTileKeys(track)),
        corridor: (await runInSlices(listCorridorTileKeys(track))).filter(isRequiredForGuidance),
        isTruncated: await runInSlices(exceedsTileListLimit(track)),
      };
    }, [tileStore, track]),
  );
  return useStoreSelection(tileStore.index, () => {
    if (keys.status === 'loading') return 'checking';
    if (keys.status === 'failed' || !tileStore.hasTiles(keys.value.instructions)) return 'missing';
    if (keys.value.corridor.some(tileStore.needsDownload)) return 'partial';
    return keys.value.isTruncated ? 'tooLong' : 'ready';
  });
}
