import { mdiAlertCircleOutline, mdiInformationOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { type Tone, TONE_COLORS } from './tones';
import { Touchable } from './Touchable';

const VERTICAL_PADDING_DP = 10;

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: string;
  action?: { label: string; onPress: () => void };
}

/** An inline message. `action` wraps to a second line when it does not fit. */
export function Notice({ message, tone = 'info', icon, action }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const isAlert = tone === 'warning' || tone === 'danger';
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Row style={styles.content}>
        <Icon
          path={icon ?? (isAlert ? mdiAlertCircleOutline : mdiInformationOutline)}
          size={20}
          color={foreground}
        />
        <AppText variant="detail" style={styles.message}>
          {message}
        </AppText>
      </Row>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={foreground}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: 12,
    paddingVertical: VERTICAL_PADDING_DP,
    borderRadius: RADIUS.input,
  },
  content: { flexGrow: 1, flexBasis: 190 },
  message: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -VERTICAL_PADDING_DP,
    paddingLeft: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
