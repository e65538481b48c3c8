import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../styles/theme';

interface RowProps extends ViewProps {
  gap?: number;
  isWrapping?: boolean;
}

/** Lays out its children side by side, centred vertically. */
export function Row({ gap = SPACING.sm, isWrapping, style, ...props }: RowProps) {
  return <View {...props} style={[styles.row, isWrapping && styles.wrapping, { gap }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
