import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../styles/createStyleHook';
import { SPACING } from '../styles/theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface SectionProps {
  title?: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps) {
  return (
    <View style={useStyles().section}>
      {title !== undefined && (
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

/** A section whose children are list rows, in one card with lines between them. */
export function ListSection({ title, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Section title={title}>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyleHook((colors) => ({
  section: { gap: SPACING.sm },
  card: { padding: 0, gap: 0 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
