import type { Moment } from '@forcella/core/model/route';
import { mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { MomentPhoto } from '../../components/moments/MomentPhoto';
import { Row } from '../../components/Row';
import type { LayoutSize } from '../../hooks/useLayoutSize';
import { useFormatter } from '../../i18n/useFormatter';
import { createStyleHook } from '../../styles/createStyleHook';
import { SPACING } from '../../styles/theme';

interface MomentPageProps {
  moment: Moment;
  caption: string;
  size: LayoutSize;
  onDelete: () => void;
}

export function MomentPage({
  moment: { photoFileName, note, timestampMs },
  caption,
  size,
  onDelete,
}: MomentPageProps) {
  const { t } = useTranslation();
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
      {photoFileName !== undefined && note !== '' && (
        <ScrollView style={styles.photoNote}>
          <AppText>{note}</AppText>
        </ScrollView>
      )}
      <Row style={styles.footer}>
        <AppText variant="detail" color="textMuted" style={styles.caption}>
          {`${caption} · ${formatDate(timestampMs)}, ${formatTime(timestampMs)}`}
        </AppText>
        <IconButton
          icon={mdiTrashCanOutline}
          color="danger"
          label={t('recording.moment.delete')}
          onPress={onDelete}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  photo: { flex: 1, backgroundColor: 'black' },
  notePage: { flex: 1, backgroundColor: colors.primarySoft },
  centredNote: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  photoNote: {
    flexGrow: 0,
    maxHeight: '30%',
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  footer: { padding: SPACING.xs, paddingLeft: SPACING.md },
  caption: { flex: 1 },
}));
