import { flushPromises } from '@forcella/test/builders/stores';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text, TurboModuleRegistry } from 'react-native';
import { MAP_VIEW_STATE, phone, resetPhone } from '../../../jest/nativeModules';
import { createLineOverlay } from '../overlays/lineOverlay';
import { createShadowOverlay } from '../terrain/shadowOverlay';
import { NativeMapView } from './NativeMapView';

const CENTER = { lat: 46, lon: 11 };
const PRESS = { lngLat: [11, 46], point: [100, 200] };
const STYLE = { version: 8, sources: {}, layers: [] };
const LINE_OVERLAY = createLineOverlay('route', [CENTER, { lat: 46.1, lon: 11 }]);
const MARKER = {
  id: 'point',
  coordinate: CENTER,
  content: <Text>1</Text>,
  accessibilityLabel: 'Point',
};
const DESCRIPTION = {
  mapStyle: STYLE,
  overlays: [LINE_OVERLAY],
  markers: [MARKER],
  camera: { center: CENTER, zoom: 12 },
  isInteractive: true,
};

const getView = (type) => screen.UNSAFE_getByType(type);

async function emitEvent(view, handlerName, nativeEvent = {}) {
  const event = { nativeEvent, stopPropagation: jest.fn() };
  await act(async () => {
    view.props[handlerName](event);
    await flushPromises();
  });
  return event;
}

const emitMapEvent = (...event) => emitEvent(screen.getByTestId('map'), ...event);
const loadStyle = () => emitMapEvent('onDidFinishLoadingStyle');

/** Returns a function that changes the description. */
function renderMap(overrides = {}) {
  render(<NativeMapView {...DESCRIPTION} {...overrides} />);
  fireEvent(screen.getByTestId('map-view'), 'layout');
  return (changes) =>
    screen.rerender(<NativeMapView {...DESCRIPTION} {...overrides} {...changes} />);
}

beforeEach(resetPhone);

describe('camera', () => {
  it('opens with whole padding and no key for an omitted option', () => {
    renderMap({
      camera: { center: CENTER, padding: { top: 47.4, right: 0, bottom: 33.6, left: 0 } },
    });
    expect(getView('MLRNCamera').props.initialViewState).toStrictEqual({
      center: [11, 46],
      padding: { top: 47, right: 0, bottom: 34, left: 0 },
    });
  });

  it('holds back a move until the style has loaded', async () => {
    renderMap()({ camera: { center: CENTER, durationMs: 500 } });
    expect(phone.cameraStops).toEqual([]);
    await loadStyle();
    expect(phone.cameraStops).toEqual([{ center: [11, 46], duration: 500, easing: 'ease' }]);
  });

  it('returns to an equal target with a new identity', async () => {
    const updateMap = renderMap();
    await loadStyle();
    updateMap({ camera: { ...DESCRIPTION.camera } });
    expect(phone.cameraStops).toHaveLength(1);
  });

  it('sends no negative bearing', () => {
    renderMap({ camera: { center: CENTER, bearingDeg: -90 } });
    expect(getView('MLRNCamera').props.initialViewState.bearing).toBe(270);
  });

  it('reports the viewport only once the style has loaded', async () => {
    const onViewportChanged = jest.fn();
    renderMap({ onViewportChanged });
    await emitMapEvent('onRegionDidChange', { ...MAP_VIEW_STATE, zoom: 0 });
    await loadStyle();
    expect(onViewportChanged.mock.calls).toMatchObject([[{ center: CENTER, zoom: 12 }]]);
  });

  it.each([
    ['a pan', 1, { userInteraction: true, animated: false }],
    ['a double tap', 1, { userInteraction: true, animated: !phone.isAndroid }],
    ["the app's animation", 0, { userInteraction: phone.isAndroid, animated: true }],
  ])('reports %s as %i gestures', async (_name, expectedCount, event) => {
    const onGestureStarted = jest.fn();
    renderMap({ onGestureStarted });
    await emitMapEvent('onRegionWillChange', event);
    expect(onGestureStarted).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('overlays', () => {
  it('puts each layer on its source and under its slot', () => {
    renderMap();
    expect(screen.UNSAFE_getAllByType('MLRNLayer').map(({ props }) => props)).toMatchObject(
      LINE_OVERLAY.layers.map(({ id }) => ({ id, source: 'route', beforeId: 'slot-lines' })),
    );
  });

  it('passes a raster layer with its transition', () => {
    renderMap({ overlays: [createShadowOverlay('https://forcella.example', 0, 'light', true)] });
    expect(getView('MLRNLayer').props.reactStyle.rasterOpacityTransition.styletype).toBe(
      'transition',
    );
  });

  it.each(['MLRNGeoJSONSource', 'MLRNPointAnnotation'])(
    'mounts %s again after a style change, but not after the first load',
    async (type) => {
      const updateMap = renderMap();
      const initialView = getView(type);
      await loadStyle();
      expect(getView(type) === initialView).toBe(true);
      updateMap({ mapStyle: { ...STYLE, name: 'dark' } });
      await loadStyle();
      expect(getView(type) === initialView).toBe(false);
    },
  );

  it.each([
    [['route-line'], { routeId: 'route' }],
    [[], null],
  ])(
    'with the pressable layers %j, reports a press on %j',
    async (pressableLayerIds, featureProperties) => {
      const onPress = jest.fn();
      phone.renderedFeatures = [
        { layerId: 'forest', properties: {} },
        {
          layerId: 'route-line',
          geometry: { type: 'LineString' },
          properties: { routeId: 'route' },
        },
      ];
      renderMap({ pressableLayerIds, onPress });
      await emitMapEvent('onPress', PRESS);
      expect(onPress).toHaveBeenCalledWith({ coordinate: CENTER, featureProperties });
    },
  );

  it('reports where a pressed point of the base map lies', async () => {
    const onPress = jest.fn();
    const geometry = { type: 'Point', coordinates: [11.25, 46.75] };
    phone.renderedFeatures = [{ layerId: 'hut-points', geometry, properties: { kind: 'hut' } }];
    renderMap({ pressableLayerIds: ['hut-points'], onPress });
    await emitMapEvent('onPress', PRESS);
    expect(onPress.mock.calls[0][0].featureCoordinate).toEqual({ lat: 46.75, lon: 11.25 });
  });
});

describe('markers', () => {
  it('keeps a press from reaching the map', async () => {
    const onPress = jest.fn();
    renderMap({ markers: [{ ...MARKER, onPress }] });
    const event = await emitEvent(getView('MLRNPointAnnotation'), 'onPress', PRESS);
    expect(onPress).toHaveBeenCalled();
    expect(event.stopPropagation).toHaveBeenCalled();
  });

  it('reports where a drag ends', async () => {
    const onDragEnd = jest.fn();
    renderMap({ markers: [{ ...MARKER, onDragEnd }] });
    expect(getView('MLRNPointAnnotation').props.draggable).toBe(true);
    await emitEvent(getView('MLRNPointAnnotation'), 'onDragEnd', { lngLat: [12, 47] });
    expect(onDragEnd).toHaveBeenCalledWith({ lat: 47, lon: 12 });
  });

  it('mounts a marker again only when its content changes', () => {
    const updateMap = renderMap();
    const initialView = getView('MLRNPointAnnotation');
    updateMap({ markers: [{ ...MARKER, content: <Text>1</Text> }] });
    expect(getView('MLRNPointAnnotation') === initialView).toBe(true);
    updateMap({ markers: [{ ...MARKER, content: <Text>2</Text> }] });
    expect(getView('MLRNPointAnnotation') === initialView).toBe(false);
  });
});

describe('tiles', () => {
  it('reports a failed tile from the native log', () => {
    const onTileFailed = jest.fn();
    renderMap({ onTileFailed });
    TurboModuleRegistry.getEnforcing('MLRNLogModule').onLog.emit({
      level: 'error',
      tag: 'Mbgl',
      message:
        '{TextureViewRend}[Style]: Failed to load tile 14/8627/5753=>16 for source base: HTTP status code 502',
    });
    expect(onTileFailed.mock.calls).toEqual([
      [{ sourceId: 'base', address: { z: 14, x: 8627, y: 5753 }, status: 502 }],
    ]);
  });

  it('reports loaded tiles once after an incomplete frame', async () => {
    const onTilesLoaded = jest.fn();
    renderMap({ onTilesLoaded });
    for (const suffix of ['', 'Fully', 'Fully'])
      await emitMapEvent(`onDidFinishRenderingFrame${suffix}`);
    expect(onTilesLoaded).toHaveBeenCalledTimes(1);
  });
});
