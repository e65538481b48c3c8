import {
  Map as GlMap,
  type MapMouseEvent,
  type MapOptions,
  type MapTouchEvent,
  type Tile,
} from 'maplibre-gl';
import { createMapPress } from '../src/map/createMapPress';
import { toCoordinate, toPosition } from '../src/map/positions';
import { toViewport } from '../src/map/toViewport';
import {
  type CameraTarget,
  type MapDescription,
  MAX_MAP_ZOOM,
  PRESS_TOLERANCE_DP,
} from '../src/views/mapDescription';

export type GlMapDescription = Omit<MapDescription, 'mapStyle' | 'overlays' | 'markers'>;

/** The library's type leaves out what a source adds to the event. */
interface TileErrorEvent {
  error: { message: string; status?: number };
  sourceId?: string;
  tile?: Tile;
}

const LONG_PRESS_DURATION_MS = 500;
const LONG_PRESS_END_EVENTS = [
  'mouseup',
  'touchend',
  'touchcancel',
  'dragstart',
  'rotatestart',
  'pitchstart',
  'zoomstart',
];
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

export function moveCamera(
  map: GlMap,
  target: CameraTarget,
  durationMs = target.durationMs ?? 0,
): void {
  const options = {
    bearing: target.bearingDeg ?? map.getBearing(),
    pitch: target.pitchDeg ?? map.getPitch(),
    padding: target.padding ?? NO_PADDING,
    duration: durationMs,
  };
  if ('bounds' in target)
    map.setPadding(NO_PADDING).fitBounds(target.bounds, { ...options, linear: true });
  else
    map.easeTo({
      ...options,
      center: toPosition(target.center),
      zoom: target.zoom ?? map.getZoom(),
    });
}

function readViewport(map: GlMap) {
  const [southWest, northEast] = map.getBounds().toArray();
  return toViewport({
    center: map.getCenter().toArray(),
    zoom: map.getZoom(),
    bearing: map.getBearing(),
    pitch: map.getPitch(),
    bounds: [...southWest, ...northEast],
  });
}

function queryFeatures({ target: map, point: { x, y } }: MapMouseEvent, layerIds: string[] = []) {
  return map.queryRenderedFeatures(
    [
      [x - PRESS_TOLERANCE_DP, y - PRESS_TOLERANCE_DP],
      [x + PRESS_TOLERANCE_DP, y + PRESS_TOLERANCE_DP],
    ],
    { layers: layerIds.filter((id) => map.getLayer(id)) },
  );
}

function listenForPresses(map: GlMap, getDescription: () => GlMapDescription): void {
  let longPressTimer: number | undefined;
  let isLongPress = false;
  const cancelLongPress = () => clearTimeout(longPressTimer);

  function startLongPress(event: MapMouseEvent | MapTouchEvent): void {
    cancelLongPress();
    isLongPress = false;
    if ('points' in event && event.points.length > 1) return;
    longPressTimer = window.setTimeout(() => {
      const { onLongPress } = getDescription();
      isLongPress = onLongPress !== undefined;
      onLongPress?.(toCoordinate(event.lngLat.toArray()));
    }, LONG_PRESS_DURATION_MS);
  }

  map.on('mousedown', startLongPress);
  map.on('touchstart', startLongPress);
  for (const eventName of LONG_PRESS_END_EVENTS) map.on(eventName, cancelLongPress);
  map.on('click', (event) => {
    if (isLongPress) return;
    const { onPress, pressableLayerIds } = getDescription();
    onPress?.(
      createMapPress(toCoordinate(event.lngLat.toArray()), queryFeatures(event, pressableLayerIds)),
    );
  });
}

/** Creates a map with no style that reports its events to the current description's callbacks. */
export function createGlMap(
  container: HTMLElement,
  getDescription: () => GlMapDescription,
  options: Omit<MapOptions, 'container'>,
): GlMap {
  const { camera, isInteractive, isRotationLocked } = getDescription();
  const map = new GlMap({
    container,
    interactive: isInteractive,
    dragRotate: !isRotationLocked,
    attributionControl: false,
    maxZoom: MAX_MAP_ZOOM,
    ...(matchMedia('(prefers-reduced-motion)').matches && { fadeDuration: 0 }),
    ...options,
  });
  moveCamera(map, camera, 0);
  listenForPresses(map, getDescription);
  const reportViewport = () => getDescription().onViewportChanged?.(readViewport(map));
  map.on('style.load', reportViewport);
  map.on('moveend', reportViewport);
  // `load` and `idle` fire only in a frame, and a failed tile requests none.
  map.on('error', () => map.triggerRepaint());
  map.on('error', ({ error, sourceId, tile }: TileErrorEvent) => {
    if (sourceId === undefined || !tile) return;
    const { z, x, y } = tile.tileID.canonical;
    getDescription().onTileFailed?.({
      sourceId,
      address: { z, x, y },
      status: error.status ?? null,
    });
  });
  map.on('idle', () => getDescription().onTilesLoaded?.());
  map.on('movestart', ({ originalEvent }) => {
    if (originalEvent) getDescription().onGestureStarted?.();
  });
  return map;
}
