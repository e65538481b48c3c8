import { createMapStyle } from '@forcella/core/map-style/createMapStyle';
import { createExpression, featureFilter } from '@maplibre/maplibre-gl-style-spec';

export const SERVER_URL = 'https://maps.example';
const ZOOM = 16;

export function createStyle(options = {}) {
  return createMapStyle({
    serverUrl: SERVER_URL,
    baseMap: 'hiking',
    colorScheme: 'light',
    language: 'en',
    units: 'metric',
    ...options,
  });
}

/** Returns the layers that draw a feature of `sourceLayer`. */
export function findLayers(style, type, sourceLayer, properties) {
  return style.layers.filter(
    (layer) =>
      layer.type === type &&
      layer['source-layer'] === sourceLayer &&
      featureFilter(layer.filter).filter({ zoom: ZOOM }, { properties }),
  );
}

export function evaluateLayout(style, propertyName, sourceLayer, properties) {
  return findLayers(style, 'symbol', sourceLayer, properties)
    .filter(({ layout }) => layout[propertyName])
    .map(({ layout }) =>
      String(createExpression(layout[propertyName]).value.evaluate({ zoom: ZOOM }, { properties })),
    );
}

/** Lists the patterns of `style`, and its images for ways and for points of `iconKinds`. */
export function listImageNames(style, iconKinds) {
  const ways = [
    ...['1', '123456'].map((ref) => ({ kind: 'path', hiking_ref: ref, cycling_ref: ref })),
    { kind: 'path', is_walking_banned: true, is_cycling_banned: true },
  ];
  return [
    ...style.layers.flatMap(({ paint }) => paint?.['fill-pattern'] ?? []),
    ...ways.flatMap((way) => evaluateLayout(style, 'icon-image', 'ways', way)),
    ...iconKinds.flatMap((kind) =>
      evaluateLayout(style, 'icon-image', 'points', { kind, min_zoom: 0 }),
    ),
  ];
}
