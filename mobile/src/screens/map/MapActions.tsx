import {
  mdiCrosshairs,
  mdiCrosshairsGps,
  mdiRecordCircleOutline,
  mdiVectorPolylinePlus,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useRecordingActions } from '../../hooks/useRecordingActions';
import { FLOATING_SHADOW, SPACING } from '../../styles/theme';

/** The floating buttons at the bottom of the Map tab. */
export function MapActions({
  isFollowing,
  onLocate,
}: {
  isFollowing: boolean;
  onLocate: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.actions}>
      <IconButton
        variant="floating"
        icon={isFollowing ? mdiCrosshairsGps : mdiCrosshairs}
        color={isFollowing ? 'secondary' : 'text'}
        label={t('map.locate')}
        onPress={onLocate}
      />
      <View style={styles.buttons}>
        <RecordButton />
        <Button
          icon={mdiVectorPolylinePlus}
          label={t('map.plan')}
          onPress={() => navigation.navigate('Planner')}
          style={styles.floating}
        />
      </View>
    </View>
  );
}

function RecordButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recording } = useStores();
  const { startRecording } = useRecordingActions();
  const openRecording = useAsyncAction(async () => {
    if (recording.getState().session || (await startRecording())) navigation.navigate('Recording');
  }, t('common.location.failed'));
  const buttonProps = {
    icon: mdiRecordCircleOutline,
    label: t('recording.record'),
    onPress: openRecording.runAction,
  };
  return useIsNarrowScreen() ? (
    <IconButton {...buttonProps} variant="floating" color="danger" />
  ) : (
    <Button {...buttonProps} variant="secondary" style={styles.floating} />
  );
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: SPACING.xl,
    alignItems: 'flex-end',
    gap: 12,
    pointerEvents: 'box-none',
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  floating: { boxShadow: FLOATING_SHADOW },
});
