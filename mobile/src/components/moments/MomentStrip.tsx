import type { MomentContent } from '@forcella/core/model/route';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';
import { AppText } from '../AppText';
import { Section } from '../Section';
import { Touchable } from '../Touchable';
import { MomentPhoto } from './MomentPhoto';

interface MomentStripProps {
  /** Omitted for the running recording. */
  routeId?: string;
  moments: readonly MomentContent[];
}

/** A row of thumbnails that open the gallery. Renders nothing without moments. */
export function MomentStrip({ routeId, moments }: MomentStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  if (moments.length === 0) return null;

  return (
    <Section title={t('recording.moment.title')}>
      <FlatList
        horizontal
        data={moments}
        // iOS decodes a local photo at its full size, also for a thumbnail.
        initialNumToRender={4}
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
        renderItem={({ item: { id, photoFileName, note, timestampMs } }) => (
          <Touchable
            onPress={() => navigation.navigate('MomentGallery', { routeId, momentId: id })}
            style={styles.item}
          >
            {photoFileName === undefined ? (
              <View style={[styles.thumbnail, styles.note]}>
                <AppText variant="caption" numberOfLines={4}>
                  {note}
                </AppText>
              </View>
            ) : (
              <MomentPhoto fileName={photoFileName} style={styles.thumbnail} />
            )}
            <AppText variant="caption" color="textMuted">
              {formatTime(timestampMs)}
            </AppText>
          </Touchable>
        )}
      />
    </Section>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: { gap: SPACING.sm },
  item: { gap: SPACING.xs },
  thumbnail: {
    width: 112,
    height: 112,
    borderRadius: RADIUS.input,
    backgroundColor: colors.primarySoft,
  },
  note: { padding: 10, justifyContent: 'center' },
}));
