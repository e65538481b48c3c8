import { mdiPauseCircle, mdiRecordCircle } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import type { RecordingSession } from '../../stores/recording/recordingTypes';

export function RecordingStatus({ status }: Pick<RecordingSession, 'status'>) {
  const { t } = useTranslation();
  const color = status === 'recording' ? 'danger' : 'warning';
  return (
    <Row gap={6}>
      <Icon
        path={status === 'recording' ? mdiRecordCircle : mdiPauseCircle}
        size={16}
        color={color}
      />
      <AppText variant="label" color={color} style={styles.label}>
        {t(`recording.status.${status}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
