import type { GeoJSONSource, Map as GlMap } from 'maplibre-gl';
import type { MapOverlay } from '../src/views/mapDescription';

function addLayers(map: GlMap, { id, layers, beforeLayerId }: MapOverlay): void {
  for (const layer of layers) {
    if (!map.getLayer(layer.id)) map.addLayer({ ...layer, source: id }, beforeLayerId);
  }
}

function updateOverlay(map: GlMap, previous: MapOverlay, overlay: MapOverlay): void {
  if (overlay.source !== previous.source && overlay.source.type === 'geojson') {
    map.getSource<GeoJSONSource>(overlay.id)?.setData(overlay.source.data);
  }
  if (overlay.layers === previous.layers) return;
  for (const { id } of previous.layers) {
    if (!overlay.layers.some((layer) => layer.id === id)) map.removeLayer(id);
  }
  addLayers(map, overlay);
  for (const { id, filter, paint = {}, layout = {} } of overlay.layers) {
    map.setFilter(id, filter);
    for (const [name, value] of Object.entries(paint)) map.setPaintProperty(id, name, value);
    for (const [name, value] of Object.entries(layout)) map.setLayoutProperty(id, name, value);
  }
}

/** An overlay that moves to another slot is added anew. */
function isSameOverlay(first: MapOverlay, second: MapOverlay): boolean {
  return first.id === second.id && first.beforeLayerId === second.beforeLayerId;
}

/** Changes the map from showing `previousOverlays` to showing `overlays`. */
export function syncOverlays(
  map: GlMap,
  previousOverlays: MapOverlay[],
  overlays: MapOverlay[],
): void {
  for (const previous of previousOverlays) {
    if (overlays.some((overlay) => isSameOverlay(overlay, previous))) continue;
    previous.layers.forEach(({ id }) => map.removeLayer(id));
    map.removeSource(previous.id);
  }
  for (const overlay of overlays) {
    const previous = previousOverlays.find((candidate) => isSameOverlay(candidate, overlay));
    if (previous) {
      updateOverlay(map, previous, overlay);
    } else {
      map.addSource(overlay.id, overlay.source);
      addLayers(map, overlay);
    }
  }
}
