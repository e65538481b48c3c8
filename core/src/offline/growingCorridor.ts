import type { Track } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { listCorridorTileKeys } from './dataTiles';

export type GrowingCorridor = ReturnType<typeof createGrowingCorridor>;

/** The corridor of a track that grows in place. Each call reads only the points added since the last. */
export function createGrowingCorridor() {
  let listed: { track: Track; pointCount: number; tileKeys: string[] } | undefined;

  function* listTileKeys(track: Track): SlicedTask<string[]> {
    const previous = listed?.track === track ? listed : { pointCount: 0, tileKeys: [] };
    const pointCount = track.length;
    const addedKeys = yield* listCorridorTileKeys(
      track.slice(Math.max(0, previous.pointCount - 1)),
    );
    listed = {
      track,
      pointCount,
      tileKeys: Array.from(new Set([...previous.tileKeys, ...addedKeys])),
    };
    return listed.tileKeys;
  }

  return { listTileKeys };
}
