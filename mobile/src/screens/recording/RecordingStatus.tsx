import type { OutingStatus } from '@forcella/core/outing/outingStatus';
import { mdiFlagCheckered, mdiPauseCircle, mdiRecordCircle, mdiStopCircle } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useOutingStatus } from '../../hooks/useOuting';

const RECORDING = { label: 'recording', icon: mdiRecordCircle, color: 'danger' } as const;
const PAUSED = { label: 'paused', icon: mdiPauseCircle, color: 'warning' } as const;
const INTERRUPTED = { ...PAUSED, label: 'interrupted' } as const;
const STOPPED = { label: 'stopped', icon: mdiStopCircle, color: 'warning' } as const;

const APPEARANCES = {
  idle: STOPPED,
  recording: RECORDING,
  guiding: RECORDING,
  paused: PAUSED,
  guidingPaused: PAUSED,
  arrived: { label: 'arrived', icon: mdiFlagCheckered, color: 'secondary' },
  stopped: STOPPED,
  interrupted: INTERRUPTED,
  guidingInterrupted: INTERRUPTED,
} as const satisfies Record<OutingStatus, unknown>;

export function RecordingStatus() {
  const { t } = useTranslation();
  const { label, icon, color } = APPEARANCES[useOutingStatus()];
  return (
    <Row gap={6}>
      <Icon path={icon} size={16} color={color} />
      <AppText variant="label" color={color} style={styles.label}>
        {t(`recording.status.${label}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
