import { clampToRange } from '@forcella/core/math/clampToRange';
import { View } from 'react-native';
import { createStyleHook } from '../styles/createStyleHook';
import { RADIUS } from '../styles/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(clampToRange(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.secondary },
}));
