import { getTurnAngleDeg } from '../../geometry/angles';
import { getBearingDeg, getDistanceM, interpolateCoordinate } from '../../geometry/sphere';
import type { RoutePart } from '../../map-matching/routeParts';
import { locateValue } from '../../math/locateValue';
import type { Coordinate } from '../../model/track';
import type { RoutePoint } from '../../route-index/routeIndex';
import type { SlicedTask } from '../../tasks/slicedTask';

/** A bend's angle is measured between the points where the route enters and leaves this circle. */
const BEND_RADIUS_M = 25;
const MIN_BEND_DEG = 40;
/** Corners within 20 m are one bend, or within 40 m if they turn to the same side. */
const MIN_BEND_SPACING_M = 20;
/** A bend that does not show in this wider circle is a wiggle of the path. */
const COURSE_RADIUS_M = 70;
/** The route retraces itself if both legs stay this close together in all of these circles. */
const RETRACE_RADII_M = [BEND_RADIUS_M, COURSE_RADIUS_M, 120];
const MAX_RETRACE_SEPARATION_M = 16;
/** A planned route retraces itself exactly, which makes even a short spur certain. */
const MAX_EXACT_RETRACE_SEPARATION_M = 0.5;
/** Bounds the work per corner on a track that circles on one spot. */
const MAX_SEARCHED_SAMPLE_COUNT = 100;
const CORNERS_PER_SLICE = 200;

export interface Bend {
  corner: RoutePoint;
  /** Right is positive. */
  angleDeg: number;
  changesCourse: boolean;
  isTurnaround: boolean;
}

/** Searches `samples` from `startIndex` for the point where they leave a circle. */
export function findCrossing(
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
      return interpolateCoordinate(inside, samples[index], fraction);
    }
    inside = samples[index];
    insideM = distanceM;
  }
  return null;
}

function measureBend(samples: RoutePoint[], distancesM: number[], corner: RoutePoint): Bend | null {
  const { fromIndex, toIndex } = locateValue(distancesM, corner.distanceAlongM);
  function measureInCircle(radiusM: number) {
    const entry = findCrossing(samples, fromIndex, -1, corner, radiusM);
    const exit = findCrossing(samples, toIndex, 1, corner, radiusM);
    if (!entry || !exit) return null;
    const angleDeg = getTurnAngleDeg(getBearingDeg(entry, corner), getBearingDeg(corner, exit));
    return { angleDeg, separationM: getDistanceM(entry, exit) };
  }

  const local = measureInCircle(BEND_RADIUS_M);
  if (!local || Math.abs(local.angleDeg) < MIN_BEND_DEG) return null;
  const course = measureInCircle(COURSE_RADIUS_M) ?? local;
  const isRetraced = (radiusM: number) =>
    (measureInCircle(radiusM)?.separationM ?? Infinity) <= MAX_RETRACE_SEPARATION_M;
  return {
    corner,
    angleDeg: local.angleDeg,
    changesCourse: Math.abs(course.angleDeg) >= MIN_BEND_DEG,
    isTurnaround:
      local.separationM <= MAX_EXACT_RETRACE_SEPARATION_M || RETRACE_RADII_M.every(isRetraced),
  };
}

function areSameBend(first: Bend, second: Bend): boolean {
  const isSameSide = first.angleDeg * second.angleDeg > 0;
  return (
    getDistanceM(first.corner, second.corner) <
    (isSameSide ? 2 * MIN_BEND_SPACING_M : MIN_BEND_SPACING_M)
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
