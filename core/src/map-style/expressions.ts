import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { METERS_PER_FOOT, type UnitSystem } from '../model/units';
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

/** Heights in feet carry their unit, since signs and premium maps are metric. */
export const FEET_SUFFIX = '\u00a0ft';

/** Formats the property `ele`, which is in metres. */
export function formatElevation(units: UnitSystem): ExpressionSpecification {
  if (units === 'metric') return ['to-string', ['get', 'ele']];
  const feet: ExpressionSpecification = ['round', ['/', ['get', 'ele'], METERS_PER_FOOT]];
  return ['case', ['has', 'ele'], ['concat', ['to-string', feet], FEET_SUFFIX], ''];
}
