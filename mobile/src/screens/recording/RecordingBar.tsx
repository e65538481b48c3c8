import { mdiChevronRight } from '@mdi/js';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useStores } from '../../context/AppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useOutingStatus, useStopwatchSec } from '../../hooks/useOuting';
import { useStoreSelection } from '../../hooks/useStoreState';
import { createStyleHook } from '../../styles/createStyleHook';
import { SPACING } from '../../styles/theme';
import { RecordingStatus } from './RecordingStatus';

/** Leads from any tab back to the unsaved recording, unless the guidance bar stands for it. */
export function RecordingBar() {
  const status = useOutingStatus();
  // A screen that covers the tabs keeps them mounted, and each fix would render the bar unseen.
  const isShown = useIsFocused() && !['idle', 'guiding', 'arrived'].includes(status);
  return isShown ? <StatisticBar /> : null;
}

function StatisticBar() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { recording } = useStores();
  const distanceM = useStoreSelection(
    recording,
    ({ session }) => session?.statistics.distanceM ?? 0,
  );
  const durationSec = useStopwatchSec();
  const { formatDistance, formatStopwatch } = useFormatter();
  return (
    <Touchable onPress={() => navigation.navigate('Recording')} style={styles.bar}>
      <View style={styles.texts}>
        <RecordingStatus />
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
