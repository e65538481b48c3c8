// MapLibre Native's view, without pixels: it loads styles, moves its camera and reports both.
import { getBoundsCenter } from '@forcella/core/geometry/bounds';
import {
  convertLatToTileY,
  convertLonToTileX,
  convertTileXToLon,
  convertTileYToLat,
} from '@forcella/core/geometry/tiles';
import { phone } from '../../jest/nativeModules';
import { toPosition } from '../../src/map/positions';
import { emitViewEvent, listLabels, listVisibleViews, VIEW_SIZE } from './views';

const TILE_SIZE_DP = 512;
const MIN_FITTED_SIZE_DP = 100;
const MAX_FITTED_ZOOM = 18;

const stateByMap = new WeakMap();

const isMap = ({ props }) => props.testID === 'map';
const getVisibleMap = () => listVisibleViews().find(isMap);
const listMapChildren = (type) =>
  listVisibleViews(getVisibleMap()).filter((view) => view.type === type);
const getMarker = (label) =>
  listMapChildren('MLRNPointAnnotation').find((marker) => listLabels(marker).includes(label));

function fitBounds({ bounds, padding: { top = 0, right = 0, bottom = 0, left = 0 } = {} }) {
  const [west, south, east, north] = bounds;
  const getZoom = (sizeDp, worldFraction) =>
    Math.log2(Math.max(sizeDp, MIN_FITTED_SIZE_DP) / TILE_SIZE_DP / worldFraction);
  const zoom = Math.min(
    getZoom(VIEW_SIZE.width - left - right, (east - west) / 360),
    getZoom(
      VIEW_SIZE.height - top - bottom,
      convertLatToTileY(south, 0) - convertLatToTileY(north, 0),
    ),
    MAX_FITTED_ZOOM,
  );
  return { center: toPosition(getBoundsCenter(bounds)), zoom };
}

function applyCameraStop(viewState, stop) {
  const camera = { ...viewState, ...stop, ...(stop.bounds && fitBounds(stop)) };
  const { center, zoom = 0, bearing = 0, pitch = 0 } = camera;
  const [x, y] = [convertLonToTileX(center[0], zoom), convertLatToTileY(center[1], zoom)];
  const getCorner = (sign) => [
    convertTileXToLon(x + (sign * VIEW_SIZE.width) / 2 / TILE_SIZE_DP, zoom),
    convertTileYToLat(y - (sign * VIEW_SIZE.height) / 2 / TILE_SIZE_DP, zoom),
  ];
  return { center, zoom, bearing, pitch, bounds: [...getCorner(-1), ...getCorner(1)] };
}

function moveCamera(map, stop, isGesture = false) {
  const state = stateByMap.get(map);
  const cause = { userInteraction: isGesture || phone.isAndroid, animated: !isGesture };
  emitViewEvent(map, 'onRegionWillChange', { ...state.viewState, ...cause });
  state.viewState = applyCameraStop(state.viewState, stop);
  emitViewEvent(map, 'onRegionDidChange', { ...state.viewState, ...cause });
}

function loadStyle(map) {
  const viewState =
    stateByMap.get(map)?.viewState ??
    applyCameraStop({}, map.findByType('MLRNCamera').props.initialViewState);
  stateByMap.set(map, { viewState, mapStyle: map.props.mapStyle });
  phone.mapViewState = viewState;
  emitViewEvent(map, 'onDidFinishLoadingStyle');
}

/** A frame with pending tiles, then a complete one. */
function renderFrames(map) {
  const layerIds = map
    .findAllByType('MLRNLayer')
    .map(({ props }) => props.id)
    .join();
  const state = stateByMap.get(map);
  if (layerIds === state.layerIds) return false;
  state.layerIds = layerIds;
  emitViewEvent(map, 'onDidFinishRenderingFrame');
  emitViewEvent(map, 'onDidFinishRenderingFrameFully');
  return true;
}

function listOverlayFeatures() {
  return listMapChildren('MLRNGeoJSONSource').flatMap((source) => {
    const { features = [] } = JSON.parse(source.props.data);
    return source
      .findAllByType('MLRNLayer')
      .flatMap(({ props }) => features.map((feature) => ({ ...feature, layerId: props.id })));
  });
}

/** Loads a style, moves the camera or renders new layers. Returns whether there was such work. */
export function updateMaps(nativeViews) {
  const maps = nativeViews.filter(isMap);
  const unloadedMap = maps.find((map) => stateByMap.get(map)?.mapStyle !== map.props.mapStyle);
  if (unloadedMap) {
    loadStyle(unloadedMap);
    return true;
  }
  // The test renderer gives views no tags, so every stop goes to the top screen's map.
  const stops = phone.cameraStops.splice(0);
  for (const stop of stops) moveCamera(maps.at(-1), stop);
  return stops.length > 0 || maps.some(renderFrames);
}

/** Operates and inspects the visible map. */
export function createMapDriver(runAction) {
  const emitPress = (view, handlerName, lngLat) =>
    runAction(() => emitViewEvent(view, handlerName, { lngLat, point: [0, 0] }));
  const getSourceProps = (type, id) =>
    listMapChildren(type).find(({ props }) => props.id === id).props;

  return {
    tapAt: (coordinate) => emitPress(getVisibleMap(), 'onPress', toPosition(coordinate)),
    /** Taps at `coordinate`, and hits the overlay features whose properties satisfy `isHit`. */
    async tapFeature(coordinate, isHit) {
      phone.renderedFeatures = listOverlayFeatures().filter(({ properties }) =>
        isHit(properties ?? {}),
      );
      await emitPress(getVisibleMap(), 'onPress', toPosition(coordinate));
      phone.renderedFeatures = [];
    },
    longPressAt: (coordinate) => emitPress(getVisibleMap(), 'onLongPress', toPosition(coordinate)),
    tapMarker: (name) => emitPress(getMarker(name), 'onPress'),
    dragMarker: (name, target) => emitPress(getMarker(name), 'onDragEnd', toPosition(target)),
    /** Moves the map by a gesture. `options` can hold `zoom` and `bearing`. */
    panTo: (center, options) =>
      runAction(() =>
        moveCamera(getVisibleMap(), { center: toPosition(center), ...options }, true),
      ),
    getViewState: () => stateByMap.get(getVisibleMap()).viewState,
    getStyle: () => JSON.parse(getVisibleMap().props.mapStyle),
    /** Lists the layers that lie over the style's own. */
    listLayerIds: () => listMapChildren('MLRNLayer').map(({ props }) => props.id),
    getGeoJson: (sourceId) => JSON.parse(getSourceProps('MLRNGeoJSONSource', sourceId).data),
    getTileUrlTemplate: (sourceId) => getSourceProps('MLRNRasterSource', sourceId).tiles[0],
  };
}
