import { mdiCameraOutline, mdiImageOutline, mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhotoSource } from '../../services/photos/photoService';
import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { MomentPhoto } from './MomentPhoto';

const SOURCES = [
  { source: 'camera', icon: mdiCameraOutline },
  { source: 'library', icon: mdiImageOutline },
] as const;

interface PhotoFieldProps {
  photoFileName: string | undefined;
  onAdd: (source: PhotoSource) => void;
  onRemove: () => void;
}

export function PhotoField({ photoFileName, onAdd, onRemove }: PhotoFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (photoFileName !== undefined) {
    return (
      <View>
        <MomentPhoto fileName={photoFileName} style={styles.photo} />
        <View style={styles.removeButton}>
          <IconButton
            variant="floating"
            icon={mdiTrashCanOutline}
            label={t('recording.moment.removePhoto')}
            onPress={onRemove}
          />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.sources}>
      {SOURCES.map(({ source, icon }) => (
        <Touchable key={source} onPress={() => onAdd(source)} style={styles.source}>
          <Icon path={icon} size={32} color="secondary" />
          <AppText variant="label" style={styles.sourceLabel}>
            {t(`recording.moment.${source}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  photo: { height: 180, borderRadius: RADIUS.card },
  removeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  sources: { flexDirection: 'row', gap: SPACING.sm },
  source: {
    flex: 1,
    alignItems: 'center',
    padding: SPACING.md,
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primarySoft,
  },
  sourceLabel: { textAlign: 'center' },
}));
