import { getBounds, getBoundsCenter } from '../../geometry/bounds';
import { listContinuations, type Branch } from '../../junctions/pathGraph';
import type { NodeVisit } from '../../map-matching/mappedStretches';
import type { Coordinate } from '../../model/track';
import { PROMINENCE } from './prominence';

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

/** Whether `arm` adds to the exit number. Footpaths, driveways and one-way entries do not. */
function isCountedExit(arm: Branch): boolean {
  const { kind, bikeAccess } = arm.edge.way;
  const isEntryOnly = bikeAccess === (arm.isForward ? 'backward' : 'forward');
  return !isOnRing(arm) && PROMINENCE[kind] >= PROMINENCE.service && !isEntryOnly;
}

function hasKnownDirection({ edge: { way } }: Branch): boolean {
  return way.bikeAccess !== 'unknown' && way.bikeAccess !== 'none';
}

/**
 * Counts the exits up to the one by which `visits` leave a roundabout. Returns `null` if they go
 * against its traffic, leave by a way that nobody counts, or pass an arm that may only lead in.
 */
export function getExitNumber(visits: readonly NodeVisit[]): number | null {
  const ringVisits = visits.filter(({ incoming }) => isOnRing(incoming));
  const exit = ringVisits.at(-1)?.outgoing;
  if (!exit || !isCountedExit(exit) || !ringVisits[0].incoming.isForward) return null;
  const passedExits = ringVisits
    .slice(0, -1)
    .flatMap(({ incoming }) => listContinuations(incoming))
    .filter(isCountedExit);
  if (!passedExits.every(hasKnownDirection)) return null;
  // The two lanes around a traffic island meet at one node, and are one exit.
  return new Set([...passedExits, exit].map(({ target }) => target)).size;
}
