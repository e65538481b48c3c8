import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { type Tone, TONE_COLORS } from './tones';

interface BadgeProps {
  label: string;
  icon?: string;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'info' }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap={SPACING.xs} style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon path={icon} size={14} color={foreground} />}
      <AppText variant="caption" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    maxWidth: '100%',
  },
  label: { fontWeight: '600', flexShrink: 1 },
});
