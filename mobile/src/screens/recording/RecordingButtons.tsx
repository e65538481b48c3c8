import { isGuided } from '@forcella/core/outing/outingStatus';
import { mdiPause, mdiPlay, mdiStop } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOutingStatus } from '../../hooks/useOuting';
import { useRecordingActions } from '../../hooks/useRecordingActions';
import { useStopGuidance } from '../../hooks/useStopGuidance';

export function RecordingButtons() {
  const { t } = useTranslation();
  const { outing } = useStores();
  const status = useOutingStatus();
  const stopGuidance = useStopGuidance();
  const { startRecording, stopForSaving } = useRecordingActions();
  const resumeRecording = useAsyncAction(startRecording, t('common.location.failed'));
  return (
    <Row isWrapping>
      {status === 'recording' || status === 'guiding' ? (
        <Button
          variant="secondary"
          icon={mdiPause}
          label={t('recording.pause')}
          onPress={outing.pauseRecording}
          style={styles.button}
        />
      ) : (
        <Button
          icon={mdiPlay}
          label={t('recording.resume')}
          onPress={resumeRecording.runAction}
          style={styles.button}
        />
      )}
      <Button
        variant="danger"
        icon={mdiStop}
        label={t('recording.stop')}
        onPress={isGuided(status) ? stopGuidance : stopForSaving}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
