import 'maplibre-gl/dist/maplibre-gl.css';
import { useServices } from '@forcella/mobile/src/context/AppContext';
import type { MapDescription, MapOverlay } from '@forcella/mobile/src/views/mapDescription';
import { createGlMap, moveCamera } from '@forcella/mobile/webview/createGlMap';
import { syncOverlays } from '@forcella/mobile/webview/syncOverlays';
import type { Map as GlMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { toDeviceUrl } from './deviceProtocol';
import { PreviewMarker } from './PreviewMarker';

/** The map's container. End-to-end tests reach the map through it. */
export interface MapElement extends HTMLDivElement {
  map: GlMap;
}

/** The stand-in for the phone's map, on MapLibre GL JS. */
export function PreviewMapView(description: MapDescription) {
  const { mapStyle, overlays, markers, camera } = description;
  const containerRef = useRef<MapElement>(null);
  /** `null` while a style is loading. */
  const drawnOverlaysRef = useRef<MapOverlay[] | null>(null);
  const { connectivity } = useServices();
  const [map, setMap] = useState<GlMap>();
  const getDescription = useEffectEvent(() => description);
  const drawOverlays = useEffectEvent((glMap: GlMap) => {
    if (!drawnOverlaysRef.current) return;
    syncOverlays(glMap, drawnOverlaysRef.current, overlays);
    drawnOverlaysRef.current = overlays;
  });

  useEffect(() => {
    if (!containerRef.current) return undefined;
    const glMap = createGlMap(containerRef.current, () => getDescription(), {
      pitchWithRotate: false,
      transformRequest: (url) => ({ url: toDeviceUrl(url) }),
    });
    containerRef.current.map = glMap;
    glMap.on('style.load', () => {
      drawnOverlaysRef.current = [];
      drawOverlays(glMap);
    });
    glMap.on('error', ({ error }) => console.error(error));
    setMap(glMap);
    return () => glMap.remove();
  }, []);

  useEffect(() => {
    function loadStyle(): void {
      drawnOverlaysRef.current = null;
      map?.setStyle(mapStyle, { diff: false, validate: false });
    }
    loadStyle();
    // MapLibre Native retries failed tiles when the network returns; here a new style does that.
    return connectivity.subscribe((isOnline) => {
      if (isOnline) loadStyle();
    });
  }, [map, mapStyle, connectivity]);
  useEffect(() => map && drawOverlays(map), [map, overlays]);
  useEffect(() => map && moveCamera(map, camera), [map, camera]);

  return (
    <div ref={containerRef} data-testid="map" style={{ position: 'absolute', inset: 0 }}>
      {map && markers.map((marker) => <PreviewMarker key={marker.id} map={map} {...marker} />)}
    </div>
  );
}
