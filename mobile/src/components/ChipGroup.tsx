import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Row';

/** Chips that wrap onto further lines. Their touch targets provide the vertical gap. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return (
    <Row isWrapping style={styles.chips}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
