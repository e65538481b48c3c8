import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RADIUS } from '../../styles/theme';

interface ColorScaleProps {
  /** The accessibility label. */
  label: string;
  colors: readonly string[];
  /** The class limits, so one more than `colors`. */
  tickLabels: readonly string[];
}

/** A bar of classes, with each limit centred under its boundary. */
export function ColorScale({ label, colors, tickLabels }: ColorScaleProps) {
  return (
    <View accessible role="img" aria-label={label}>
      <View style={[styles.bar, { marginHorizontal: `${50 / tickLabels.length}%` }]}>
        {colors.map((color) => (
          <View key={color} style={[styles.cell, { backgroundColor: color }]} />
        ))}
      </View>
      <View style={styles.ticks}>
        {tickLabels.map((tickLabel) => (
          <AppText
            key={tickLabel}
            variant="caption"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.tick}
          >
            {tickLabel}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', borderRadius: RADIUS.pill, overflow: 'hidden' },
  cell: { flex: 1 },
  ticks: { flexDirection: 'row', marginTop: 2 },
  tick: { flex: 1, fontSize: 11, textAlign: 'center' },
});
