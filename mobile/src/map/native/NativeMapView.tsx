import { Map, type MapRef, type PressEvent } from '@maplibre/maplibre-react-native';
import { useMemo, useRef, useState } from 'react';
import { type MapDescription, PRESS_TOLERANCE_DP } from '../mapDescription';
import { toCoordinate } from '../positions';
import { toViewport } from '../toViewport';
import { NativeCamera } from './NativeCamera';
import { NativeMarker } from './NativeMarker';
import { NativeOverlay } from './NativeOverlay';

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
  const [isLoaded, setIsLoaded] = useState(false);
  // Given an object, `Map` would serialize the style again on every render.
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);

  async function findFeatureProperties([x, y]: PressEvent['point']) {
    // An empty layer list would query every layer.
    if (!mapRef.current || pressableLayerIds.length === 0) return null;
    const features = await mapRef.current.queryRenderedFeatures(
      [
        [x - PRESS_TOLERANCE_DP, y - PRESS_TOLERANCE_DP],
        [x + PRESS_TOLERANCE_DP, y + PRESS_TOLERANCE_DP],
      ],
      { layers: pressableLayerIds },
    );
    return features.at(0)?.properties ?? null;
  }

  async function reportPress({ lngLat, point }: PressEvent): Promise<void> {
    const featureProperties = await findFeatureProperties(point).catch(() => null);
    description.onPress?.({ coordinate: toCoordinate(lngLat), featureProperties });
  }

  async function handleStyleLoaded(): Promise<void> {
    setIsLoaded(true);
    // The call rejects when the screen closes before it is answered.
    const viewState = await mapRef.current?.getViewState().catch(() => null);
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
        // Android also reports an animation that the app started as a user interaction.
        const { userInteraction, animated } = event.nativeEvent;
        if (userInteraction && !animated) description.onGestureStarted?.();
      }}
      onRegionDidChange={(event) => {
        if (isLoaded) description.onViewportChanged?.(toViewport(event.nativeEvent));
      }}
      onDidFinishLoadingStyle={() => void handleStyleLoaded()}
    >
      <NativeCamera target={camera} isMapLoaded={isLoaded} />
      {overlays.map((overlay) => (
        <NativeOverlay key={overlay.id} {...overlay} />
      ))}
      {markers.map((marker) => (
        <NativeMarker key={marker.id} {...marker} />
      ))}
    </Map>
  );
}
