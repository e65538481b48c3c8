import { mdiChevronRight } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useStores } from '../../context/AppContext';
import { useStoreSelection, useStoreState } from '../../hooks/useStoreState';
import { useFormatter } from '../../i18n/useFormatter';
import { createStyleHook } from '../../styles/createStyleHook';
import { SPACING } from '../../styles/theme';
import { RecordingStatus } from './RecordingStatus';

/** Leads from any tab back to the unsaved recording, unless the guidance bar stands for it. */
export function RecordingBar() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { guidance, recording } = useStores();
  const { session } = useStoreState(recording);
  const isGuiding = useStoreSelection(guidance, ({ status }) => status === 'active');
  const { formatDistance, formatStopwatch } = useFormatter();
  if (!session || (isGuiding && session.origin === 'guidance' && session.status === 'recording'))
    return null;

  const { distanceM, durationSec } = session.statistics;
  return (
    <Touchable onPress={() => navigation.navigate('Recording')} style={styles.bar}>
      <View style={styles.texts}>
        <RecordingStatus status={session.status} />
        <AppText variant="subheading">{`${formatStopwatch(durationSec)} · ${formatDistance(distanceM)}`}</AppText>
      </View>
      <Icon path={mdiChevronRight} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.elevated,
  },
  texts: { flex: 1 },
}));
