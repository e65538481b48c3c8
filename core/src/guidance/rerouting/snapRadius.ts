import type { Coordinate } from '../../model/track';
import { snapCoordinate } from '../../routing/snapping';
import type { TileGraph } from '../../routing/tileGraph';
import type { TileTask } from '../../routing/tileTask';

/** However good the fix, the map itself can be off by 10 m. */
const MIN_ERROR_M = 10;

/**
 * Returns the distance within which a way can be the one that the user is on. Whoever stands on a
 * ridge or a trunk road is not on the path below it, although only that path is usable.
 */
export function* findSnapRadiusM(
  graph: TileGraph,
  position: Coordinate & { accuracyM?: number },
  maxRadiusM: number,
): TileTask<number> {
  const nearest = (yield* snapCoordinate(graph, position, maxRadiusM, () => true)).position;
  const errorM = Math.max(MIN_ERROR_M, position.accuracyM ?? 0);
  return Math.min(maxRadiusM, (nearest?.offsetM ?? 0) + errorM);
}
