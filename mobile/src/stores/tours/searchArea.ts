import { DEFAULT_VIA_RADIUS_M, type TourFilters } from '@forcella/core/api/tourQuery';
import { containsCoordinate } from '@forcella/core/geometry/bounds';
import { getDistanceM, METERS_PER_DEGREE } from '@forcella/core/geometry/sphere';
import type { Bounds } from '@forcella/core/model/bounds';
import type { Coordinate } from '@forcella/core/model/track';

/** The server learns a position to about 500 m for a filter, and to about 2 km otherwise. */
const FILTER_STEPS_PER_DEGREE = 200;
const DEFAULT_STEPS_PER_DEGREE = 50;
/** Half the diagonal of a cell of `FILTER_STEPS_PER_DEGREE`. The real offset would reveal the point. */
const MAX_ROUNDING_OFFSET_M = 400;

interface ViaArea extends Coordinate {
  kind: 'via';
  name: string;
  radiusM?: number;
  /** Only the position of a place from the map data is sent exactly. */
  isPublic: boolean;
}

/** The user's choice. `nearMe` and `mapArea` hold no coordinates, so they cannot go out of date. */
export type SearchArea = { kind: 'nearMe'; radiusM: number } | { kind: 'mapArea' } | ViaArea;

export type AreaFilters = Pick<TourFilters, 'near' | 'bounds' | 'via' | 'radiusM'>;

interface AreaContext {
  position: Coordinate | null;
  viewport: { center: Coordinate; bounds: Bounds } | null;
  /** `near` of the search that is shown. */
  previousNear?: Coordinate;
}

/** Returns `previous` within one step of it, as hysteresis for a position near a cell's border. */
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

function resolveViaArea({ lat, lon, radiusM, isPublic }: ViaArea): AreaFilters {
  if (isPublic) return { via: { lat, lon }, radiusM };
  return {
    via: coarsenCoordinate({ lat, lon }, FILTER_STEPS_PER_DEGREE),
    radiusM: (radiusM ?? DEFAULT_VIA_RADIUS_M) + MAX_ROUNDING_OFFSET_M,
  };
}

/** With no `area`, the list begins around the user, unless the map shows another region. */
export function resolveArea(
  area: SearchArea | undefined,
  { position, viewport, previousNear }: AreaContext,
): AreaFilters {
  if (area?.kind === 'via') return resolveViaArea(area);
  if (area?.kind === 'mapArea' && viewport) return { bounds: coarsenBounds(viewport.bounds) };
  if (area?.kind === 'nearMe' && position) {
    const near = coarsenCoordinate(position, FILTER_STEPS_PER_DEGREE, previousNear);
    return { near, radiusM: area.radiusM };
  }
  const isMapElsewhere = viewport && !(position && containsCoordinate(viewport.bounds, position));
  const origin = isMapElsewhere ? viewport.center : position;
  return origin ? { near: coarsenCoordinate(origin, DEFAULT_STEPS_PER_DEGREE, previousNear) } : {};
}
