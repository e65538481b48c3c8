import type { MomentContent } from '@forcella/core/model/route';
import { mdiPencilOutline, mdiShareVariantOutline, mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { MomentPhoto } from '../../components/moments/MomentPhoto';
import { Row } from '../../components/Row';
import { useServices } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import type { LayoutSize } from '../../hooks/useLayoutSize';
import { createStyleHook } from '../../styles/createStyleHook';
import { SPACING } from '../../styles/theme';

interface MomentPageProps {
  moment: MomentContent;
  caption: string;
  size: LayoutSize;
  onEdit: () => void;
  onDelete: () => void;
}

export function MomentPage({
  moment: { photoFileName, note, timestampMs, isPositionUncertain },
  caption,
  size,
  onEdit,
  onDelete,
}: MomentPageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatTime } = useFormatter();
  const sharePhoto = useAsyncAction(
    useServices().photos.sharePhoto,
    t('routes.moment.shareFailed'),
  );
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
      <Row gap={0} style={styles.footer}>
        <AppText variant="detail" color="textMuted" style={styles.caption}>
          {`${caption}\n${formatDate(timestampMs)}, ${formatTime(timestampMs)}`}
          {isPositionUncertain && `\n${t('recording.moment.uncertain')}`}
        </AppText>
        {photoFileName !== undefined && (
          <IconButton
            icon={mdiShareVariantOutline}
            label={t('routes.moment.sharePhoto')}
            onPress={() => sharePhoto.runAction(photoFileName)}
          />
        )}
        <IconButton icon={mdiPencilOutline} label={t('routes.moment.editNote')} onPress={onEdit} />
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
