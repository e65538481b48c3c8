import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

/** A form field whose children are radio chips. Its label matches that of a text field. */
export function RadioField({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      {children}
    </View>
  );
}
