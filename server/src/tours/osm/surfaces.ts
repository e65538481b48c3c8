import type { Segment, WayAttributes } from './routeRelation';

const PAVED_SURFACE =
  /^(asphalt|paved|concrete|paving_stones|sett|cobblestone|chipseal|metal|wood)/;
const GRAVEL_SURFACE = /^(compacted|fine_gravel)$/;
const ROAD_HIGHWAY =
  /^(trunk|primary|secondary|tertiary|residential|living_street|unclassified|service|pedestrian|cycleway)/;

/** Only a `trail` can be hard: every other kind is built for vehicles or for walking in town. */
export type Surface = 'paved' | 'gravel' | 'road' | 'track' | 'footway' | 'trail';

export interface SurfaceDistance {
  surface: Surface;
  distanceM: number;
}

export function getSurface({ highway = '', surface = '', trackType }: WayAttributes): Surface {
  if (PAVED_SURFACE.test(surface) || (!surface && trackType === 'grade1')) return 'paved';
  if (highway === 'track') return 'track';
  if (GRAVEL_SURFACE.test(surface)) return 'gravel';
  if (ROAD_HIGHWAY.test(highway)) return surface ? 'gravel' : 'road';
  const isFootway = highway === 'footway' || highway === 'steps';
  return isFootway && /^(|gravel|pebblestone)$/.test(surface) ? 'footway' : 'trail';
}

/** Returns the distance on each surface, longest first. */
export function measureSurfaces(segments: readonly Segment[]): SurfaceDistance[] {
  const distancesM = new Map<Surface, number>();
  for (const { way, distanceM } of segments) {
    if (!way) continue;
    const surface = getSurface(way.attributes);
    distancesM.set(surface, (distancesM.get(surface) ?? 0) + distanceM);
  }
  return [...distancesM]
    .map(([surface, distanceM]) => ({ surface, distanceM }))
    .sort((first, second) => second.distanceM - first.distanceM);
}
