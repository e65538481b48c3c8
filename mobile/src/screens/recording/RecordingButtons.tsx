import { mdiPause, mdiPlay, mdiStop } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecordingActions } from '../../hooks/useRecordingActions';

export function RecordingButtons({ isRecording }: { isRecording: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recording } = useStores();
  const { startRecording } = useRecordingActions();
  const resumeRecording = useAsyncAction(startRecording, t('common.location.failed'));
  return (
    <Row isWrapping>
      {isRecording ? (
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
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
