import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../../components/Panel';
import { RADIUS, SPACING } from '../../styles/theme';

/** A compact panel, since a legend stays on the map while it is read. */
export function LegendPanel({ children }: { children: ReactNode }) {
  return <Panel style={styles.panel}>{children}</Panel>;
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
