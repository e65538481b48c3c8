import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MAP_COLORS, MIN_TOUCH_SIZE, RADIUS } from '../../styles/theme';

interface PointMarkerProps {
  number: number;
  position: 'start' | 'via' | 'end';
  isSelected: boolean;
}

export function PointMarker({ number, position, isSelected }: PointMarkerProps) {
  return (
    <View style={[styles.target, isSelected && styles.selected]}>
      <View style={[styles.disc, styles[position]]}>
        <AppText
          variant="caption"
          allowFontScaling={false}
          style={[styles.number, position === 'start' && styles.startNumber]}
        >
          {number}
        </AppText>
      </View>
    </View>
  );
}

const CENTERED_CIRCLE = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.pill,
} as const;

const styles = StyleSheet.create({
  target: { ...CENTERED_CIRCLE, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  selected: {
    borderWidth: 2,
    borderColor: MAP_COLORS.route,
    backgroundColor: `${MAP_COLORS.route}44`,
  },
  disc: {
    ...CENTERED_CIRCLE,
    minWidth: 28,
    height: 28,
    borderWidth: 2,
    borderColor: MAP_COLORS.casing,
  },
  start: { backgroundColor: MAP_COLORS.casing, borderWidth: 4, borderColor: MAP_COLORS.start },
  via: { backgroundColor: MAP_COLORS.route },
  end: { backgroundColor: MAP_COLORS.end },
  number: { fontWeight: '700', color: MAP_COLORS.casing },
  startNumber: { color: MAP_COLORS.end },
});
