import type { TourSegment, WayAttributes } from './routeRelation';

/** Only a `trail` can be hard: every other kind is built for vehicles or for walking in town. */
export type TourSurface = 'paved' | 'gravel' | 'road' | 'track' | 'footway' | 'trail';

export interface SurfaceDistance {
  surface: TourSurface;
  distanceM: number;
}

function getSurface({ kind, surface, isTrail }: WayAttributes): TourSurface {
  if (isTrail) return 'trail';
  if (surface === 'paved' || surface === 'cobbles') return 'paved';
  if (kind === 'track') return 'track';
  if (surface) return 'gravel';
  return kind === 'path' || kind === 'steps' ? 'footway' : 'road';
}

/** Returns the distance on each surface, longest first. */
export function measureSurfaces(segments: readonly TourSegment[]): SurfaceDistance[] {
  const distancesM = new Map<TourSurface, number>();
  for (const { way, distanceM } of segments) {
    if (!way) continue;
    const surface = getSurface(way.attributes);
    distancesM.set(surface, (distancesM.get(surface) ?? 0) + distanceM);
  }
  return [...distancesM]
    .map(([surface, distanceM]) => ({ surface, distanceM }))
    .sort((first, second) => second.distanceM - first.distanceM);
}
