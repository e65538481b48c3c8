import type { TourFilters } from '@forcella/core/api/tourQuery';
import { containsCoordinate } from '@forcella/core/geometry/bounds';
import { getDistanceM, METERS_PER_DEGREE } from '@forcella/core/geometry/sphere';
import type { Bounds } from '@forcella/core/model/bounds';
import type { Coordinate } from '@forcella/core/model/track';

/** The server learns a position to about 500 m for "Near me", and to about 2 km otherwise. */
const FILTER_STEPS_PER_DEGREE = 200;
const DEFAULT_STEPS_PER_DEGREE = 50;

/** The user's choice. `nearMe` and `mapArea` hold no coordinates, so they cannot go out of date. */
export type SearchArea =
  | { kind: 'nearMe'; radiusM: number }
  | { kind: 'mapArea' }
  | ({ kind: 'via'; name: string; radiusM?: number } & Coordinate);

export type AreaFilters = Pick<TourFilters, 'near' | 'bounds' | 'via' | 'radiusM'>;

interface AreaContext {
  position: Coordinate | null;
  viewport: { center: Coordinate; bounds: Bounds } | null;
  /** `near` of the search that is shown. */
  previousNear?: Coordinate;
}

/** Keeps `previous` within one step, so that a position near a step's border does not flip. */
function coarsenCoordinate(coordinate: Coordinate, stepsPerDegree: number, previous?: Coordinate) {
  if (previous && getDistanceM(previous, coordinate) <= METERS_PER_DEGREE / stepsPerDegree)
    return previous;
  const roundDegrees = (degrees: number) => Math.round(degrees * stepsPerDegree) / stepsPerDegree;
  // A map that was panned around the world reports longitudes beyond 180°.
  const lon = coordinate.lon - 360 * Math.round(coordinate.lon / 360);
  return { lat: roundDegrees(coordinate.lat), lon: roundDegrees(lon) };
}

/** The map is often centred on the user. Zoomed out, it reaches beyond the antimeridian. */
function coarsenBounds([west, south, east, north]: Bounds): Bounds {
  const roundDegrees = (degrees: number, round: (value: number) => number) =>
    round(degrees * FILTER_STEPS_PER_DEGREE) / FILTER_STEPS_PER_DEGREE;
  return [
    roundDegrees(Math.max(west, -180), Math.floor),
    roundDegrees(south, Math.floor),
    roundDegrees(Math.min(east, 180), Math.ceil),
    roundDegrees(north, Math.ceil),
  ];
}

/** With no `area`, the list begins around the user, unless the map shows another region. */
export function resolveArea(
  area: SearchArea | undefined,
  { position, viewport, previousNear }: AreaContext,
): AreaFilters {
  if (area?.kind === 'via') return { via: { lat: area.lat, lon: area.lon }, radiusM: area.radiusM };
  if (area?.kind === 'mapArea' && viewport) return { bounds: coarsenBounds(viewport.bounds) };
  if (area?.kind === 'nearMe' && position) {
    const near = coarsenCoordinate(position, FILTER_STEPS_PER_DEGREE, previousNear);
    return { near, radiusM: area.radiusM };
  }
  const isMapElsewhere = viewport && !(position && containsCoordinate(viewport.bounds, position));
  const origin = isMapElsewhere ? viewport.center : position;
  return origin ? { near: coarsenCoordinate(origin, DEFAULT_STEPS_PER_DEGREE, previousNear) } : {};
}
