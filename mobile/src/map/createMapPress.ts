import { getDistanceM } from '@forcella/core/geometry/sphere';
import type { Coordinate } from '@forcella/core/model/track';
import type { Feature } from 'geojson';
import type { MapPress } from '../views/mapDescription';
import { toCoordinate } from './positions';

type RenderedFeature = Pick<Feature, 'geometry' | 'properties'>;

function getPointCoordinate({ geometry }: RenderedFeature): Coordinate | undefined {
  return geometry.type === 'Point'
    ? toCoordinate([geometry.coordinates[0], geometry.coordinates[1]])
    : undefined;
}

/**
 * Returns 0 for an overlay's point, 1 for a base map point, which has `min_zoom`, and 2 for a line.
 */
function getRank({ geometry, properties }: RenderedFeature): number {
  if (geometry.type !== 'Point') return 2;
  return properties?.min_zoom === undefined ? 0 : 1;
}

/**
 * Selects the nearest of the `features` with the lowest rank. MapLibre Native's order is arbitrary.
 */
export function createMapPress(
  coordinate: Coordinate,
  features: readonly RenderedFeature[],
): MapPress {
  const getOffsetM = (feature: RenderedFeature) =>
    getDistanceM(coordinate, getPointCoordinate(feature) ?? coordinate);
  const feature = [...features]
    .sort(
      (first, second) => getRank(first) - getRank(second) || getOffsetM(first) - getOffsetM(second),
    )
    .at(0);
  return {
    coordinate,
    featureProperties: feature?.properties ?? null,
    featureCoordinate: feature && getPointCoordinate(feature),
  };
}
