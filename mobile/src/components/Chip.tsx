import { mdiCheck } from '@mdi/js';
import { createStyleHook } from '../styles/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `checkbox` and `radio` chips show a check mark while they are selected. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: string;
  trailingIcon?: string;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const isChecked = role === 'button' ? undefined : isSelected;
  const leadingIcon = isChecked ? mdiCheck : icon;
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap={6} style={[styles.chip, isSelected && styles.selected]}>
        {leadingIcon && <Icon path={leadingIcon} size={18} color={color} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon path={trailingIcon} size={18} color={color} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    paddingHorizontal: 14,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
