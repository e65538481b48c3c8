import { mdiFlagCheckered, mdiPauseCircle } from '@mdi/js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useStores } from '../../../context/AppContext';
import { useOutingStatus } from '../../../hooks/useOuting';

/** Says when the way from here on is no part of the recording, and offers to include it. */
export const RecordingHint = memo(function RecordingHint() {
  const { t } = useTranslation();
  const onPress = useStores().outing.resumeRecording;
  const status = useOutingStatus();
  if (status === 'arrived') {
    return (
      <Notice
        icon={mdiFlagCheckered}
        message={t('recording.status.arrived')}
        action={{ label: t('recording.keepRecording'), onPress }}
      />
    );
  }
  if (status !== 'guidingPaused') return null;
  return (
    <Notice
      tone="warning"
      icon={mdiPauseCircle}
      message={t('guidance.notification.paused')}
      action={{ label: t('recording.resume'), onPress }}
    />
  );
});
