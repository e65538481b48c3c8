import {
  Map,
  type MapRef,
  type PressEvent,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { Fragment, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import {
  type MapDescription,
  PRESS_TOLERANCE_DP,
  type TileFailure,
} from '../../views/mapDescription';
import { createMapPress } from '../createMapPress';
import { toCoordinate } from '../positions';
import { toViewport } from '../toViewport';
import { NativeCamera } from './NativeCamera';
import { NativeMarker } from './NativeMarker';
import { NativeOverlay } from './NativeOverlay';
import { watchTileFailures } from './watchTileFailures';

function isGesture({ userInteraction, animated }: ViewStateChangeEvent): boolean {
  // Android sets `userInteraction` for the app's animations too. iOS sets `animated` for a double tap.
  return userInteraction && (Platform.OS === 'ios' || !animated);
}

/** A pending call to the map rejects when the map unmounts. */
const ignoreClosedMap = () => null;

/** Renders a map description with MapLibre Native. */
export function NativeMapView(description: MapDescription) {
  const {
    mapStyle,
    overlays,
    markers,
    camera,
    isInteractive,
    pressableLayerIds = [],
  } = description;
  const mapRef = useRef<MapRef>(null);
  const [styleLoadCount, setStyleLoadCount] = useState(0);
  const isLoaded = styleLoadCount > 0;
  // Given an object, `Map` would serialize the style again on every render.
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);
  const hasPendingTilesRef = useRef(true);

  const reportTileFailure = useEffectEvent((failure: TileFailure) =>
    description.onTileFailed?.(failure),
  );
  useEffect(() => watchTileFailures((failure) => reportTileFailure(failure)), []);

  function handleFrameRendered(isComplete: boolean): void {
    if (isComplete && hasPendingTilesRef.current) description.onTilesLoaded?.();
    hasPendingTilesRef.current = !isComplete;
  }

  async function queryFeatures([x, y]: PressEvent['point']) {
    // An empty layer list would query every layer.
    if (!mapRef.current || pressableLayerIds.length === 0) return null;
    return mapRef.current.queryRenderedFeatures(
      [
        [x - PRESS_TOLERANCE_DP, y - PRESS_TOLERANCE_DP],
        [x + PRESS_TOLERANCE_DP, y + PRESS_TOLERANCE_DP],
      ],
      { layers: pressableLayerIds },
    );
  }

  async function reportPress({ lngLat, point }: PressEvent): Promise<void> {
    const features = await queryFeatures(point).catch(ignoreClosedMap);
    description.onPress?.(createMapPress(toCoordinate(lngLat), features ?? []));
  }

  async function handleStyleLoaded(): Promise<void> {
    setStyleLoadCount((count) => count + 1);
    const viewState = await mapRef.current?.getViewState().catch(ignoreClosedMap);
    if (viewState) description.onViewportChanged?.(toViewport(viewState));
  }

  return (
    <Map
      ref={mapRef}
      testID="map"
      mapStyle={styleJson}
      // A surface view ignores rounded corners and lags behind scrolling and screen transitions.
      androidView="texture"
      attribution={false}
      compass={false}
      logo={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={isInteractive && !description.isRotationLocked}
      touchPitch={false}
      onPress={(event) => void reportPress(event.nativeEvent)}
      onLongPress={(event) => description.onLongPress?.(toCoordinate(event.nativeEvent.lngLat))}
      onRegionWillChange={(event) => {
        if (isGesture(event.nativeEvent)) description.onGestureStarted?.();
      }}
      onRegionDidChange={(event) => {
        if (isLoaded) description.onViewportChanged?.(toViewport(event.nativeEvent));
      }}
      onDidFinishLoadingStyle={() => void handleStyleLoaded()}
      onDidFinishRenderingFrame={() => handleFrameRendered(false)}
      onDidFinishRenderingFrameFully={() => handleFrameRendered(true)}
    >
      <NativeCamera target={camera} isMapLoaded={isLoaded} />
      {/* After a style change, Android restores sources in hash order and loses marker bitmaps. */}
      <Fragment key={Math.max(1, styleLoadCount)}>
        {overlays.map((overlay) => (
          <NativeOverlay key={`${overlay.id}/${overlay.beforeLayerId}`} {...overlay} />
        ))}
        {markers.map((marker) => (
          <NativeMarker key={marker.id} {...marker} />
        ))}
      </Fragment>
    </Map>
  );
}
