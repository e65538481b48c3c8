import {
  GeoJSONSource,
  Layer,
  type LayerProps,
  RasterSource,
} from '@maplibre/maplibre-react-native';
import { memo, useMemo } from 'react';
import type { MapOverlay } from '../../views/mapDescription';

export const NativeOverlay = memo(function NativeOverlay({
  id,
  source,
  layers,
  beforeLayerId,
}: MapOverlay) {
  // Given an object, `GeoJSONSource` would serialize the data again whenever a layer changes.
  const dataJson = useMemo(
    () => (source.type === 'geojson' ? JSON.stringify(source.data) : ''),
    [source],
  );
  // The library declares layers with its own copy of the style specification's types.
  const layerElements = layers.map((layer) => (
    <Layer key={layer.id} {...(layer as LayerProps)} beforeId={beforeLayerId} />
  ));

  if (source.type === 'geojson') {
    return (
      <GeoJSONSource id={id} data={dataJson} lineMetrics={source.lineMetrics}>
        {layerElements}
      </GeoJSONSource>
    );
  }
  return (
    <RasterSource
      id={id}
      tiles={source.tiles}
      tileSize={source.tileSize}
      minzoom={source.minzoom}
      maxzoom={source.maxzoom}
    >
      {layerElements}
    </RasterSource>
  );
});
