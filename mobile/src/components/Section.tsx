import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../styles/createStyleHook';
import { SPACING } from '../styles/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Row';

interface SectionProps {
  title?: string;
  /** Shown after the title. */
  badge?: ReactNode;
  children: ReactNode;
}

export function Section({ title, badge, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Row isWrapping>
          <AppText role="heading" variant="subheading" style={styles.title}>
            {title}
          </AppText>
          {badge}
        </Row>
      )}
      {children}
    </View>
  );
}

export function DividedRows({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return Children.toArray(children).map((row, index) => (
    <View key={index} style={index > 0 && styles.dividedRow}>
      {row}
    </View>
  ));
}

/** A section whose children are list rows, in one card with lines between them. */
export function ListSection({ title, badge, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Section title={title} badge={badge}>
      <Card style={styles.card}>
        <DividedRows>{children}</DividedRows>
      </Card>
    </Section>
  );
}

const useStyles = createStyleHook((colors) => ({
  section: { gap: SPACING.sm },
  title: { flexShrink: 1 },
  card: { padding: 0, gap: 0 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
