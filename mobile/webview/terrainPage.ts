// The script of the 3D view's WebView. It is the only shipped code that runs in a DOM.
import { getPremiumHeaders } from '@forcella/core/api/premiumHeaders';
import type { Map as GlMap } from 'maplibre-gl';
import type { PageEvent } from '../src/map/3d/pageEvents';
import { applyOverlayUpdates, type PageUpdate } from '../src/map/3d/pageUpdates';
import type { CameraTarget, MapOverlay } from '../src/views/mapDescription';
import { createGlMap, type GlMapDescription } from './createGlMap';
import { syncOverlays } from './syncOverlays';
import { createTerrainCamera } from './terrainCamera';

declare const ReactNativeWebView: { postMessage: (data: string) => void };

const MAX_PITCH_DEG = 75;
/** A pixel ratio above 2 increases power use with little visible gain. */
const MAX_PIXEL_RATIO = 2;

let map: GlMap | undefined;
let moveCamera: ((target: CameraTarget) => void) | undefined;
let overlays: MapOverlay[] = [];
/** `null` while a style is loading. */
let drawnOverlays: MapOverlay[] | null = null;
let pressableLayerIds: string[] = [];
let premiumToken: string | null = null;

function postEvent(event: PageEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

function drawOverlays(): void {
  if (!map || !drawnOverlays) return;
  syncOverlays(map, drawnOverlays, overlays);
  drawnOverlays = overlays;
}

function createTerrainMap(camera: CameraTarget): GlMap {
  const getDescription = (): GlMapDescription => ({
    camera,
    isInteractive: true,
    pressableLayerIds,
    onPress: (press) => postEvent({ type: 'pressed', press }),
    onLongPress: (coordinate) => postEvent({ type: 'longPressed', coordinate }),
    onGestureStarted: () => postEvent({ type: 'gestureStarted' }),
    onViewportChanged: (viewport) => postEvent({ type: 'viewportChanged', viewport }),
    onTilesLoaded: () => postEvent({ type: 'tilesLoaded' }),
    onTileFailed: (failure) => postEvent({ type: 'tileFailed', failure }),
  });
  const terrainMap = createGlMap(document.body, getDescription, {
    maxPitch: MAX_PITCH_DEG,
    pixelRatio: Math.min(devicePixelRatio, MAX_PIXEL_RATIO),
    locale: { 'Map.Title': document.title },
    transformRequest: (url) => ({ url, headers: getPremiumHeaders(url, premiumToken) }),
  });
  terrainMap.on('style.load', () => {
    drawnOverlays = [];
    drawOverlays();
  });
  terrainMap.on('load', () => postEvent({ type: 'rendered' }));
  terrainMap.on('webglcontextlost', () => postEvent({ type: 'failed' }));
  moveCamera = createTerrainCamera(terrainMap);
  return terrainMap;
}

function applyUpdate(update: PageUpdate): void {
  document.title = update.accessibilityLabel ?? document.title;
  pressableLayerIds = update.pressableLayerIds ?? pressableLayerIds;
  premiumToken = update.premiumToken ?? premiumToken;
  if (update.camera) {
    if (moveCamera) moveCamera(update.camera);
    else map = createTerrainMap(update.camera);
  }
  if (update.mapStyle) {
    drawnOverlays = null;
    // MapLibre throws when it draws the old terrain before the new style has its projection.
    if (map?.getTerrain()) map.setTerrain(null);
    map?.setStyle(update.mapStyle, { diff: false, validate: false });
  }
  if (update.overlays) {
    overlays = applyOverlayUpdates(overlays, update.overlays);
    drawOverlays();
  }
}

function handleMessage({ data }: MessageEvent<string>): void {
  try {
    applyUpdate(JSON.parse(data) as PageUpdate);
  } catch {
    // Most often, the device has no WebGL.
    postEvent({ type: 'failed' });
  }
}

// Android dispatches a message on `document`, without bubbling, and iOS on `window`.
window.addEventListener('message', handleMessage, { capture: true });
postEvent({ type: 'started' });
