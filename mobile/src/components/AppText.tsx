import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorName, TEXT_VARIANTS } from '../styles/theme';
import { useTheme } from '../styles/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      android_hyphenationFrequency="normal"
      {...props}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create(TEXT_VARIANTS);
