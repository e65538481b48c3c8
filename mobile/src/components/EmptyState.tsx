import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { SPACING } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';

interface EmptyStateProps {
  icon: string;
  title: string;
  message?: string;
  /** Buttons for the suggested next actions. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, or that failed to load. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <SaddleIllustration icon={icon} />
      <AppText role="heading" variant="subheading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="detail" color="textMuted" style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

function SaddleIllustration({ icon }: { icon: string }) {
  const { colors } = useTheme();
  const sizeDp = useIsNarrowScreen() ? 88 : 144;
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={sizeDp} height={sizeDp} viewBox="0 0 120 120">
        <Circle cx={60} cy={60} r={60} fill={colors.primarySoft} />
        <Path
          d="M2.5 77 24 54l24 24q12 10 24 0l25-28 21 25.4A60 60 0 0 1 2.5 77Z"
          fill={colors.primary}
        />
        <Path d="M15.3 100 38 84l20 13 24-15 22.7 18a60 60 0 0 1-89.4 0Z" fill={colors.secondary} />
        <G transform="translate(40.8 22) scale(1.6)">
          <Path d={icon} fill={colors.secondary} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    gap: SPACING.sm,
  },
  illustration: { marginBottom: SPACING.md },
  text: { textAlign: 'center', maxWidth: 300 },
  actions: { width: '100%', maxWidth: 300, marginTop: SPACING.md, gap: SPACING.sm },
});
