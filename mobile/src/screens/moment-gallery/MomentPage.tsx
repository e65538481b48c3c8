import type { Moment } from '@forcella/core/model/route';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MomentPhoto } from '../../components/moments/MomentPhoto';
import type { LayoutSize } from '../../hooks/useLayoutSize';
import { useFormatter } from '../../i18n/useFormatter';
import { createStyleHook } from '../../styles/createStyleHook';
import { SPACING } from '../../styles/theme';

interface MomentPageProps {
  moment: Moment;
  caption: string;
  size: LayoutSize;
}

export function MomentPage({
  moment: { photoFileName, note, timestampMs },
  caption,
  size,
}: MomentPageProps) {
  const styles = useStyles();
  const { formatDate, formatTime } = useFormatter();
  return (
    <View style={size}>
      {photoFileName === undefined ? (
        <ScrollView style={styles.notePage} contentContainerStyle={styles.centredNote}>
          <AppText variant="heading">{note}</AppText>
        </ScrollView>
      ) : (
        <MomentPhoto fileName={photoFileName} resizeMode="contain" style={styles.photo} />
      )}
      <ScrollView style={styles.details} contentContainerStyle={styles.detailContent}>
        {photoFileName !== undefined && note !== '' && <AppText>{note}</AppText>}
        <AppText variant="detail" color="textMuted">
          {`${caption} · ${formatDate(timestampMs)}, ${formatTime(timestampMs)}`}
        </AppText>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  photo: { flex: 1, backgroundColor: 'black' },
  notePage: { flex: 1, backgroundColor: colors.primarySoft },
  centredNote: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  details: { flexGrow: 0, maxHeight: '35%' },
  detailContent: { padding: SPACING.md, gap: SPACING.xs },
}));
