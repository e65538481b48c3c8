import { toCoordinate } from '@forcella/mobile/src/map/positions';
import type { MapMarker } from '@forcella/mobile/src/views/mapDescription';
import { type Map as GlMap, Marker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

export function PreviewMarker({
  map,
  coordinate: { lat, lon },
  content,
  accessibilityLabel,
  onPress,
  onDragEnd,
}: MapMarker & { map: GlMap }) {
  const [marker] = useState(() => new Marker({ element: document.createElement('div') }));
  const isDraggable = onDragEnd !== undefined;
  const handleDragEnd = useEffectEvent(() =>
    onDragEnd?.(toCoordinate(marker.getLngLat().toArray())),
  );
  const handleClick = useEffectEvent((event: Event) => {
    event.stopPropagation();
    onPress?.();
  });

  useEffect(() => {
    marker.setLngLat([lon, lat]).setDraggable(isDraggable);
    marker.getElement().setAttribute('aria-label', accessibilityLabel);
  }, [marker, lat, lon, isDraggable, accessibilityLabel]);

  useEffect(() => {
    const listeners = new AbortController();
    marker
      .addTo(map)
      .getElement()
      .addEventListener('click', (event) => handleClick(event), listeners);
    const dragSubscription = marker.on('dragend', () => handleDragEnd());
    return () => {
      listeners.abort();
      dragSubscription.unsubscribe();
      marker.remove();
    };
  }, [map, marker]);

  return createPortal(content, marker.getElement());
}
