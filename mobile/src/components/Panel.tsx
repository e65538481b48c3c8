import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../styles/createStyleHook';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../styles/theme';

/** The rounded surface that holds statistics and controls over the map. */
export function Panel({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().panel, style]} />;
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    padding: SPACING.md,
    gap: 12,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.elevated,
    boxShadow: FLOATING_SHADOW,
  },
}));
