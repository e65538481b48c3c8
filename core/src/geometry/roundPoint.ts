import type { TrackPoint } from '../model/track';

/** Returns the position and elevation of `point`, each rounded to about 10 cm. */
export function roundPoint({ lat, lon, ele }: TrackPoint): TrackPoint {
  const point: TrackPoint = { lat: Math.round(lat * 1e6) / 1e6, lon: Math.round(lon * 1e6) / 1e6 };
  if (ele !== undefined) point.ele = Math.round(ele * 10) / 10;
  return point;
}
