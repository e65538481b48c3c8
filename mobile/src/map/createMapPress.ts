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

/** The app's own points, then those of the base map, which have a `min_zoom`, then lines. */
function getRank({ geometry, properties }: RenderedFeature): number {
  if (geometry.type !== 'Point') return 2;
  return properties?.min_zoom === undefined ? 0 : 1;
}

/** Selects the feature that a press means. MapLibre Native lists layers in hash order. */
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
