import type { ClassLength } from '@forcella/core/analysis/ranges';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { useFormatter } from '../../hooks/useFormatter';
import { RADIUS, SPACING } from '../../styles/theme';

interface BreakdownBarProps<Value extends string> {
  title: string;
  lengths: readonly ClassLength<Value>[];
  colors: Record<Value, string>;
  formatValue: (value: Value) => string;
}

/** The fractions of a route's classes as one bar, with the name and length of each below it. */
export function BreakdownBar<Value extends string>({
  title,
  lengths,
  colors,
  formatValue,
}: BreakdownBarProps<Value>) {
  const { formatDistance } = useFormatter();
  return (
    <View style={styles.container}>
      <AppText variant="label">{title}</AppText>
      <Row aria-hidden gap={2} style={styles.bar}>
        {lengths.map(({ value, lengthM }) => (
          <View
            key={value}
            style={[styles.segment, { flexGrow: lengthM, backgroundColor: colors[value] }]}
          />
        ))}
      </Row>
      <View style={styles.keys}>
        {lengths.map(({ value, lengthM }) => (
          <Row key={value} accessible gap={6} style={styles.key}>
            <View style={[styles.dot, { backgroundColor: colors[value] }]} />
            <AppText variant="detail" style={styles.key}>
              {formatValue(value)}
            </AppText>
            <AppText variant="detail" color="textMuted">
              {formatDistance(lengthM)}
            </AppText>
          </Row>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  bar: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  segment: { height: 10, flexBasis: 4 },
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 6 },
  key: { flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
