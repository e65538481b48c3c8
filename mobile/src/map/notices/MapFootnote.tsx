import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../styles/createStyleHook';
import { SPACING } from '../../styles/theme';

/** A small label above the attribution. Touches pass through it to the map. */
export function MapFootnote({ children }: { children: ReactNode }) {
  return <View style={useStyles().footnote}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  footnote: {
    maxWidth: 194,
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
    borderRadius: 7,
    backgroundColor: `${colors.elevated}E6`,
    pointerEvents: 'none',
  },
}));
