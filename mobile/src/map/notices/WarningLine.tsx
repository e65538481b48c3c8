import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';

/** A warning in the size of a caption, for footnotes and legends. */
export function WarningLine({ icon, message }: { icon: string; message: string }) {
  return (
    <Row gap={6}>
      <Icon path={icon} size={16} color="warning" />
      <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flexShrink: 1 } });
