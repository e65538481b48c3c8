import { ViewAnnotation } from '@maplibre/maplibre-react-native';
import { View } from 'react-native';
import type { MapMarker } from '../../views/mapDescription';
import { toCoordinate, toPosition } from '../positions';

/** The props of `content` must be plain data. */
export function NativeMarker({
  id,
  coordinate,
  content,
  accessibilityLabel,
  onPress,
  onDragEnd,
}: MapMarker) {
  return (
    <ViewAnnotation
      // Android draws `content` into a bitmap, and `refresh()` runs before new content is mounted.
      key={JSON.stringify(content.props)}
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
