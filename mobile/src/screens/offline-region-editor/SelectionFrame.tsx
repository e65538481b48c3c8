import { useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import type { LayoutSize } from '../../hooks/useLayoutSize';
import { createStyleHook } from '../../styles/createStyleHook';
import { FLOATING_SHADOW, MAP_COLORS, MIN_TOUCH_SIZE, RADIUS } from '../../styles/theme';
import { type Corner, CORNERS, moveCorner, type Selection } from './selection';

interface SelectionFrameProps {
  selection: Selection;
  mapSize: LayoutSize;
  onChange: (selection: Selection) => void;
}

/** A rectangle over the map, with draggable corners. Every other touch reaches the map. */
export function SelectionFrame(props: SelectionFrameProps) {
  const styles = useStyles();
  const { top, right, bottom, left } = props.selection;
  return (
    <>
      <View style={[styles.shade, { top: 0, left: 0, right: 0, height: top }]} />
      <View style={[styles.shade, { bottom: 0, left: 0, right: 0, height: bottom }]} />
      <View style={[styles.shade, { top, bottom, left: 0, width: left }]} />
      <View style={[styles.shade, { top, bottom, right: 0, width: right }]} />
      <View style={[styles.outline, props.selection]} />
      {CORNERS.map((corner) => (
        <CornerHandle key={corner.vertical + corner.horizontal} corner={corner} {...props} />
      ))}
    </>
  );
}

function CornerHandle({
  corner,
  selection,
  mapSize,
  onChange,
}: SelectionFrameProps & { corner: Corner }) {
  const styles = useStyles();
  const dragStart = useRef({ selection, pageX: 0, pageY: 0 });
  const { vertical, horizontal } = corner;
  const position = {
    [vertical]: selection[vertical] - MIN_TOUCH_SIZE / 2,
    [horizontal]: selection[horizontal] - MIN_TOUCH_SIZE / 2,
  };

  function handleGrant({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    dragStart.current = { selection, pageX, pageY };
  }

  function handleMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const start = dragStart.current;
    onChange(
      moveCorner(
        start.selection,
        corner,
        { dx: pageX - start.pageX, dy: pageY - start.pageY },
        mapSize,
      ),
    );
  }

  return (
    <View
      testID={`corner-${vertical}-${horizontal}`}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      style={[styles.target, position]}
    >
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  shade: {
    position: 'absolute',
    pointerEvents: 'none',
    backgroundColor: colors.scrim,
    opacity: 0.7,
  },
  outline: {
    position: 'absolute',
    pointerEvents: 'none',
    borderWidth: 2,
    borderColor: colors.primary,
  },
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
    // Above the editor's notice.
    zIndex: 1,
  },
  handle: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: MAP_COLORS.casing,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
  },
}));
