import { ViewAnnotation, type ViewAnnotationRef } from '@maplibre/maplibre-react-native';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '../mapDescription';
import { toCoordinate, toPosition } from '../positions';

export function NativeMarker({
  id,
  coordinate,
  content,
  accessibilityLabel,
  onPress,
  onDragEnd,
}: MapMarker) {
  const annotationRef = useRef<ViewAnnotationRef>(null);
  // Android draws the content into a bitmap, and again only on request.
  useEffect(() => annotationRef.current?.refresh(), [content]);

  return (
    <ViewAnnotation
      ref={annotationRef}
      id={id}
      lngLat={toPosition(coordinate)}
      draggable={onDragEnd !== undefined}
      onPress={(event) => {
        // The event would bubble to the map's own press handler.
        event.stopPropagation();
        onPress?.();
      }}
      onDragEnd={(event) => onDragEnd?.(toCoordinate(event.nativeEvent.lngLat))}
    >
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={accessibilityLabel}
        collapsable={false}
      >
        {content}
      </View>
    </ViewAnnotation>
  );
}
