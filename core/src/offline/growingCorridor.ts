import type { Track } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { listCorridorTileKeys } from './dataTiles';

export type GrowingCorridor = ReturnType<typeof createGrowingCorridor>;

/** The corridor of a track that grows in place. Each call reads only the points added since the last. */
export function createGrowingCorridor() {
  let listed = { track: [] as Track, pointCount: 0, tileKeys: new Set<string>() };

  function* listTileKeys(track: Track): SlicedTask<string[]> {
    if (listed.track !== track) listed = { track, pointCount: 0, tileKeys: new Set() };
    const { tileKeys } = listed;
    const pointCount = track.length;
    const addedKeys = yield* listCorridorTileKeys(track.slice(Math.max(0, listed.pointCount - 1)));
    for (const key of addedKeys) tileKeys.add(key);
    listed = { track, pointCount, tileKeys };
    return Array.from(tileKeys);
  }

  return { listTileKeys };
}
