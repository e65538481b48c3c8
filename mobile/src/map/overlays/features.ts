import type { Coordinate } from '@forcella/core/model/track';
import type { Feature, GeoJsonProperties } from 'geojson';
import type { OverlaySource } from '../../views/mapDescription';
import { toPosition } from '../positions';

export function createPointFeature(
  coordinate: Coordinate,
  properties: GeoJsonProperties = {},
): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: toPosition(coordinate) },
  };
}

export function createFeatureSource(features: Feature[]): OverlaySource {
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}
