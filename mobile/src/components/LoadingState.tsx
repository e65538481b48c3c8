import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '../styles/theme';
import { useTheme } from '../styles/useTheme';

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      size="large"
      color={colors.secondary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: SPACING.lg } });
