import { mdiCameraPlusOutline, mdiPause, mdiPlay, mdiStop } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FigureGrid } from '../../components/FigureGrid';
import { IconButton } from '../../components/IconButton';
import { MomentSheet } from '../../components/moments/MomentSheet';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecordingActions } from '../../hooks/useRecordingActions';
import { useStoreState } from '../../hooks/useStoreState';
import { useFormatter } from '../../i18n/useFormatter';
import { RADIUS, SPACING } from '../../styles/theme';
import { RecordingNotice } from './RecordingNotice';
import { RecordingStatus } from './RecordingStatus';

export function RecordingPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { recording } = useStores();
  const { session } = useStoreState(recording);
  const formatter = useFormatter();
  const resumeRecording = useAsyncAction(
    useRecordingActions().startRecording,
    t('common.location.failed'),
  );
  const [isAddingMoment, setIsAddingMoment] = useState(false);
  if (!session) return null;

  const { distanceM, ascentM, durationSec } = session.statistics;
  return (
    <Panel style={[styles.panel, { paddingBottom: insets.bottom + SPACING.md }]}>
      <Row>
        <View style={styles.time}>
          <RecordingStatus status={session.status} />
          <AppText
            variant="display"
            aria-label={`${t('common.duration')}: ${formatter.formatDuration(durationSec)}`}
            role="timer"
          >
            {formatter.formatStopwatch(durationSec)}
          </AppText>
        </View>
        <IconButton
          variant="outlined"
          icon={mdiCameraPlusOutline}
          label={t('recording.moment.add')}
          onPress={() => setIsAddingMoment(true)}
        />
      </Row>
      <FigureGrid
        figures={[
          { label: t('common.distance'), value: formatter.formatDistance(distanceM) },
          { label: t('common.ascent'), value: formatter.formatElevation(ascentM) },
          { label: t('recording.speed'), value: formatter.formatSpeed(session.speedMps ?? 0) },
        ]}
      />
      <RecordingNotice />
      <Row isWrapping>
        {session.status === 'recording' ? (
          <Button
            variant="secondary"
            icon={mdiPause}
            label={t('recording.pause')}
            onPress={recording.pause}
            style={styles.button}
          />
        ) : (
          <Button
            icon={mdiPlay}
            label={t('recording.resume')}
            onPress={resumeRecording.run}
            style={styles.button}
          />
        )}
        <Button
          variant="danger"
          icon={mdiStop}
          label={t('recording.stop')}
          onPress={() => navigation.navigate('SaveRecording')}
          style={styles.button}
        />
      </Row>
      {isAddingMoment && <MomentSheet onClose={() => setIsAddingMoment(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: -RADIUS.panel, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  time: { flex: 1 },
  button: { flexGrow: 1 },
});
