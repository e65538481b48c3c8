import { getTurnAngleDeg } from '../../geometry/angles';
import { getBearingDeg, getDistanceM, interpolateCoordinate } from '../../geometry/sphere';
import { locateValue } from '../../math/locateValue';
import type { Coordinate } from '../../model/track';
import type { SlicedTask } from '../../tasks/slicedTask';
import type { RoutePart, RoutePoint } from '../map-matching/routeParts';

/** A bend's angle is measured between the points where the route enters and leaves this circle. */
const BEND_RADIUS_M = 25;
const MIN_BEND_DEG = 40;
/** Corners this close together are one bend, even if they turn to different sides. */
const MIN_BEND_SPACING_M = 15;
/** The route retraces itself if it enters and leaves one of these circles at nearly the same point. */
const RETRACE_LIMITS = [
  { radiusM: BEND_RADIUS_M, maxSeparationM: 1 },
  { radiusM: 120, maxSeparationM: 15 },
];
/** Bounds the work per corner on a track that circles on one spot. */
const MAX_SEARCHED_SAMPLE_COUNT = 100;
const CORNERS_PER_SLICE = 200;

export interface Bend {
  corner: RoutePoint;
  /** Right is positive. */
  angleDeg: number;
  isRetraced: boolean;
  /** The first samples before and after the bend that lie outside of it. */
  entryIndex: number;
  exitIndex: number;
}

/** Searches `samples` from `startIndex` for the point where they leave a circle. */
function findCrossing(
  samples: RoutePoint[],
  startIndex: number,
  step: 1 | -1,
  center: Coordinate,
  radiusM: number,
) {
  let inside = center;
  let insideM = 0;
  for (let count = 0; count < MAX_SEARCHED_SAMPLE_COUNT; count++) {
    const index = startIndex + count * step;
    if (index < 0 || index >= samples.length) break;
    const distanceM = getDistanceM(center, samples[index]);
    if (distanceM >= radiusM) {
      const fraction = (radiusM - insideM) / (distanceM - insideM);
      return { index, coordinate: interpolateCoordinate(inside, samples[index], fraction) };
    }
    inside = samples[index];
    insideM = distanceM;
  }
  return null;
}

function measureBend(samples: RoutePoint[], distancesM: number[], corner: RoutePoint): Bend | null {
  const { fromIndex, toIndex } = locateValue(distancesM, corner.distanceAlongM);
  function findCrossings(radiusM: number) {
    const entry = findCrossing(samples, fromIndex, -1, corner, radiusM);
    const exit = findCrossing(samples, toIndex, 1, corner, radiusM);
    return entry && exit && { entry, exit };
  }

  const crossings = findCrossings(BEND_RADIUS_M);
  if (!crossings) return null;
  const { entry, exit } = crossings;
  const angleDeg = getTurnAngleDeg(
    getBearingDeg(entry.coordinate, corner),
    getBearingDeg(corner, exit.coordinate),
  );
  if (Math.abs(angleDeg) < MIN_BEND_DEG) return null;
  const isRetraced = RETRACE_LIMITS.some(({ radiusM, maxSeparationM }) => {
    const ends = findCrossings(radiusM);
    return ends && getDistanceM(ends.entry.coordinate, ends.exit.coordinate) <= maxSeparationM;
  });
  return { corner, angleDeg, isRetraced, entryIndex: entry.index, exitIndex: exit.index };
}

function areSameBend(first: Bend, second: Bend): boolean {
  const isSameSide = first.angleDeg * second.angleDeg > 0;
  return (
    getDistanceM(first.corner, second.corner) < (isSameSide ? BEND_RADIUS_M : MIN_BEND_SPACING_M)
  );
}

/** Finds the distinct changes of direction, each at its sharpest corner. */
export function* findBends({ samples, corners }: RoutePart): SlicedTask<Bend[]> {
  const distancesM = samples.map(({ distanceAlongM }) => distanceAlongM);
  const bends: Bend[] = [];
  for (let index = 0; index < corners.length; index++) {
    if (index % CORNERS_PER_SLICE === 0) yield index / corners.length;
    const bend = measureBend(samples, distancesM, corners[index]);
    if (!bend) continue;
    const last = bends.at(-1);
    if (!last || !areSameBend(last, bend)) bends.push(bend);
    else if (Math.abs(bend.angleDeg) > Math.abs(last.angleDeg)) bends[bends.length - 1] = bend;
  }
  return bends;
}
