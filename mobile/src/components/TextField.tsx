import { TextInput, type TextInputProps, View } from 'react-native';
import { createStyleHook } from '../styles/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, TEXT_VARIANTS } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.secondary}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          error !== undefined && styles.invalid,
        ]}
      />
      {error !== undefined && (
        <AppText role="alert" variant="detail" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 12,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    outlineColor: colors.secondary,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
