import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureKind } from './tileSchema';

/** Values by zoom. The zooms are integers, which JavaScript enumerates in ascending order. */
export type ZoomStops = Record<number, number>;

export function interpolateByZoom(stops: ZoomStops, factor = 1): ExpressionSpecification {
  const scaledStops = Object.entries(stops).flatMap(([zoom, value]) => [
    Number(zoom),
    value * factor,
  ]);
  return ['interpolate', ['linear'], ['zoom'], ...scaledStops];
}

export function matchKinds(...kinds: FeatureKind[]): ExpressionSpecification {
  return ['match', ['get', 'kind'], kinds, true, false];
}

export function matchAbsent(property: string): ExpressionSpecification {
  return ['!', ['has', property]];
}
