import { clampToRange } from '@forcella/core/math/clampToRange';
import type { Bounds } from '@forcella/core/model/bounds';
import type { MapViewport } from '../views/mapDescription';
import { type Position, toCoordinate } from './positions';

interface RendererViewState {
  center: Position;
  zoom: number;
  bearing: number;
  pitch: number;
  bounds: Bounds;
}

/** Converts MapLibre's view state, whose bounds can reach past the antimeridian. */
export function toViewport({
  center,
  zoom,
  bearing,
  pitch,
  bounds,
}: RendererViewState): MapViewport {
  const [west, south, east, north] = bounds;
  const wrappedCenter = toCoordinate(center);
  const wrapLon = (lon: number) => clampToRange(lon + wrappedCenter.lon - center[0], -180, 180);
  return {
    center: wrappedCenter,
    zoom,
    bearingDeg: bearing,
    pitchDeg: pitch,
    bounds: [wrapLon(west), south, wrapLon(east), north],
  };
}
