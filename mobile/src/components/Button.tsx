import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook } from '../styles/createStyleHook';
import { type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onDanger',
  plain: 'secondary',
  plainDanger: 'danger',
} satisfies Record<string, ColorName>;

type ButtonVariant = keyof typeof CONTENT_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon path={icon} size={20} color={color} />}
      <AppText variant="subheading" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.dangerFill },
  plain: {},
  plainDanger: {},
}));
