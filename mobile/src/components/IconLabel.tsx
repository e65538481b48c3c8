import { StyleSheet } from 'react-native';
import { type ColorName, SPACING } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface IconLabelProps {
  icon: string;
  /** The accessibility label of `icon`. */
  iconLabel: string;
  iconColor?: ColorName;
  text: string;
}

export function IconLabel({ icon, iconLabel, iconColor = 'secondary', text }: IconLabelProps) {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${iconLabel}: ${text}`}
      gap={SPACING.xs}
      style={styles.shrinking}
    >
      <Icon path={icon} size={18} color={iconColor} />
      <AppText variant="detail" style={styles.shrinking}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
