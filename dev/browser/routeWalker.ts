import { RADIANS_PER_DEGREE } from '@forcella/core/geometry/angles';
import { offsetCoordinate } from '@forcella/core/geometry/sphere';
import type { Connector } from '@forcella/core/guidance/rerouting/connector';
import { clampToRange } from '@forcella/core/math/clampToRange';
import type { Track, TrackPoint } from '@forcella/core/model/track';
import { findNearestPoint } from '@forcella/core/route-index/projection';
import {
  createRouteIndex,
  getCoordinateAt,
  getElevationMAt,
  type RouteIndex,
} from '@forcella/core/route-index/routeIndex';
import { sliceRoute } from '@forcella/core/route-index/sliceRoute';

const CROSS_COUNTRY_DISTANCE_M = 100;
const CROSS_COUNTRY_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

export type RouteWalker = ReturnType<typeof createRouteWalker>;

interface MovablePhone {
  walkPath: (path: Track) => Promise<void> | void;
}

interface LinePosition {
  line: RouteIndex;
  distanceAlongM: number;
}

/** A deviation or a connector. It meets the route at its own `junctionM` and the route's `routeM`. */
interface SidePosition extends LinePosition {
  kind: 'deviation' | 'connector';
  lengthM: number;
  junctionM: number;
  routeM: number;
}

function getPointAt(line: RouteIndex, distanceAlongM: number): TrackPoint {
  const ele = getElevationMAt(line, distanceAlongM) ?? undefined;
  return { ...getCoordinateAt(line, distanceAlongM), ele };
}

/** The result runs backwards along `line` if `toM` is less than `fromM`. */
function slicePath(line: RouteIndex, fromM: number, toM: number): Track {
  const points = sliceRoute(line, Math.min(fromM, toM), Math.max(fromM, toM));
  if (toM < fromM) points.reverse();
  return [getPointAt(line, fromM), ...points.slice(1, -1), getPointAt(line, toM)];
}

/** Returns the straight line from the position that ends furthest from `line`. */
function createCrossCountryTrack({ line, distanceAlongM }: LinePosition): Track {
  const start = getPointAt(line, distanceAlongM);
  const ends = CROSS_COUNTRY_BEARINGS_DEG.map((bearingDeg) => {
    const eastM = Math.sin(bearingDeg * RADIANS_PER_DEGREE) * CROSS_COUNTRY_DISTANCE_M;
    const northM = Math.cos(bearingDeg * RADIANS_PER_DEGREE) * CROSS_COUNTRY_DISTANCE_M;
    return { ...start, ...offsetCoordinate(start, eastM, northM) };
  });
  const getOffsetM = (point: TrackPoint) => findNearestPoint(line, point).offsetM;
  ends.sort((first, second) => getOffsetM(second) - getOffsetM(first));
  return [start, ends[0]];
}

/** Moves a simulated phone along `track` from `startM`, off it and back onto it. */
export function createRouteWalker(phone: MovablePhone, track: Track, startM = 0) {
  const route: LinePosition = { line: createRouteIndex(track), distanceAlongM: startM };
  let side: SidePosition | null = null;
  const getPosition = (): LinePosition => side ?? route;

  /** Walks forwards or backwards to `targetM` of the current line. */
  async function walkTo(targetM: number): Promise<void> {
    const position = getPosition();
    const toM = clampToRange(targetM, 0, side?.lengthM ?? route.line.totalDistanceM);
    const path = slicePath(position.line, position.distanceAlongM, toM);
    const hasMoved = toM !== position.distanceAlongM;
    position.distanceAlongM = toM;
    if (hasMoved && toM === side?.junctionM) {
      route.distanceAlongM = side.routeM;
      side = null;
    }
    await phone.walkPath(path);
  }

  /** Makes `deviation`, which leaves the route at `routeM`, the current line. */
  function enterDeviation(
    deviation = createCrossCountryTrack(route),
    routeM = route.distanceAlongM,
  ): void {
    const line = createRouteIndex(deviation);
    const lengthM = line.totalDistanceM;
    side = { kind: 'deviation', line, distanceAlongM: 0, lengthM, junctionM: 0, routeM };
  }

  return {
    getLineKind: () => side?.kind ?? 'route',
    getPoint: () => getPointAt(getPosition().line, getPosition().distanceAlongM),
    getRouteM: () => route.distanceAlongM,
    walkTo,
    /** A negative `distanceM` walks backwards. */
    walkBy: (distanceM: number) => walkTo(getPosition().distanceAlongM + distanceM),
    walkToEnd: () => walkTo(Infinity),
    enterDeviation,
    enterConnector({ route: { routeIndex }, lengthM, joinM }: Connector, distanceAlongM: number) {
      const position = { line: routeIndex, distanceAlongM };
      side = { ...position, kind: 'connector', lengthM, junctionM: lengthM, routeM: joinM };
    },
    /** Walks `CROSS_COUNTRY_DISTANCE_M` away from the route. */
    leaveRoute() {
      enterDeviation();
      return walkTo(Infinity);
    },
    /** Retraces the deviation. */
    returnToRoute: () => walkTo(0),
  };
}
