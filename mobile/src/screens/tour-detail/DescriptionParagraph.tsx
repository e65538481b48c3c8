import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { SPACING } from '../../styles/theme';

const BULLET_PREFIX = '• ';

/** Gives the lines that start with `BULLET_PREFIX` a hanging indent. */
export function DescriptionParagraph({ text }: { text: string }) {
  return (
    <View style={styles.paragraph}>
      {text.split('\n').map((line, index) =>
        line.startsWith(BULLET_PREFIX) ? (
          <Row key={index} style={styles.listItem}>
            <AppText aria-hidden>•</AppText>
            <AppText style={styles.listText}>{line.slice(BULLET_PREFIX.length)}</AppText>
          </Row>
        ) : (
          <AppText key={index}>{line}</AppText>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { gap: SPACING.xs },
  listItem: { alignItems: 'flex-start' },
  listText: { flex: 1 },
});
