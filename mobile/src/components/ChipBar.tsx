import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../styles/theme';

/** One line of chips that scrolls sideways. */
export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, gap: SPACING.sm },
});
