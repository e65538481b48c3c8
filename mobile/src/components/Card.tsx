import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../styles/createStyleHook';
import { RADIUS, SPACING } from '../styles/theme';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = createStyleHook((colors) => ({
  card: {
    padding: SPACING.md,
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
