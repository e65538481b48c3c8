import { getBounds, getBoundsCenter } from '../../geometry/bounds';
import type { Coordinate } from '../../model/track';
import { listContinuations, type Branch } from '../map-matching/pathGraph';

/** A larger ring is not seen as a whole, so each of its junctions stands alone. */
const MAX_CIRCUMFERENCE_M = 250;

interface Roundabout {
  center: Coordinate;
  /** The branches that lead away from the ring. */
  arms: Branch[];
}

export function isOnRing({ edge }: Branch): boolean {
  return edge.way.kind === 'roundabout';
}

/** Returns the roundabout whose ring contains `branch`, if there is one. */
export function findRoundabout(branch: Branch): Roundabout | null {
  if (!isOnRing(branch)) return null;
  const ring: Branch[] = [];
  let next: Branch | undefined = branch;
  while (next && !ring.includes(next)) {
    ring.push(next);
    next = listContinuations(next).find(isOnRing);
  }
  const circumferenceM = ring.reduce((sumM, { lengthM }) => sumM + lengthM, 0);
  if (next !== branch || circumferenceM > MAX_CIRCUMFERENCE_M) return null;
  return {
    center: getBoundsCenter(getBounds(ring.flatMap(({ edge }) => edge.line))),
    arms: ring.flatMap(({ target }) => target.branches).filter((arm) => !isOnRing(arm)),
  };
}
