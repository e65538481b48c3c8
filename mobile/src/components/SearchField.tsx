import { mdiCloseCircle, mdiMagnify } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { createStyleHook } from '../styles/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, TEXT_VARIANTS } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
  autoFocus?: boolean;
}

/** A search input that fills the free width of a `Row`. */
export function SearchField({
  label,
  value,
  onChangeText,
  maxLength,
  autoFocus,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row style={styles.field}>
      <Icon path={mdiMagnify} size={22} color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.secondary}
        value={value}
        onChangeText={onChangeText}
        maxLength={maxLength}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={mdiCloseCircle}
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    flex: 1,
    paddingLeft: 12,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.text,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
