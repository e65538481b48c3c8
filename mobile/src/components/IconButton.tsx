import { createStyleHook } from '../styles/createStyleHook';
import { type ColorName, FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS } from '../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: string;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  /** `floating` is for buttons over the map. */
  variant?: 'plain' | 'outlined' | 'floating';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Icon path={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  floating: {
    backgroundColor: colors.elevated,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: FLOATING_SHADOW,
  },
}));
