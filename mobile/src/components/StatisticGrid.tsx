import { StyleSheet, Text, View } from 'react-native';
import { SPACING } from '../styles/theme';
import { AppText } from './AppText';

interface Statistic {
  label: string;
  /** A formatted quantity, such as `8.2 km`. Its units are set smaller than its numbers. */
  value: string;
  /** Replaces `value` for a screen reader. */
  spokenValue?: string;
}

interface StatisticGridProps {
  items: Statistic[];
  /** Exempts the values from the system's font scale, so that three fit one line at 320 dp. */
  isFixedSize?: boolean;
}

/** Large statistics with their labels, spread over one line, or over more when they do not fit. */
export function StatisticGrid({ items, isFixedSize }: StatisticGridProps) {
  return (
    <View style={[styles.grid, isFixedSize && styles.denseGrid]}>
      {items.map(({ label, value, spokenValue = value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${spokenValue}`}
          style={[
            styles.item,
            items.length === 4 && styles.halfWidth,
            items.length > 4 && styles.thirdWidth,
          ]}
        >
          <StatisticValue value={value} isFixedSize={isFixedSize} />
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Matches a unit, AM, PM or a day offset (`+1`), with the no-break space that precedes it. */
const UNIT_PATTERN = /(\u00a0(?:\+\d+|[^\d\s]+))/;

interface StatisticValueProps {
  value: string;
  isFixedSize?: boolean;
  /** Reduces the font size from 24 to 20. */
  isSecondary?: boolean;
}

export function StatisticValue({ value, isFixedSize, isSecondary }: StatisticValueProps) {
  return (
    <AppText
      variant="heading"
      allowFontScaling={!isFixedSize}
      testID={isFixedSize ? 'fixed-size-value' : undefined}
      style={isSecondary && styles.secondaryValue}
    >
      {value.split(UNIT_PATTERN).map((part, index) =>
        UNIT_PATTERN.test(part) ? (
          <Text key={index} allowFontScaling={!isFixedSize} style={styles.unit}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  denseGrid: { columnGap: SPACING.sm },
  // `minWidth` prevents a layout shift when a live value changes in length.
  item: { justifyContent: 'space-between', flexGrow: 1, minWidth: '25%' },
  halfWidth: { flexGrow: 0, minWidth: '40%' },
  thirdWidth: { flexGrow: 0, minWidth: '30%' },
  secondaryValue: { fontSize: 20, lineHeight: 26 },
  unit: { fontSize: 14 },
});
