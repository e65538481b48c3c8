import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecordingActions } from '../../hooks/useRecordingActions';
import { useFormatter } from '../../i18n/useFormatter';

/** Offers to resume, save or discard a recording that a kill interrupted. */
export function RecordingResumePrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prompts, recording } = useStores();
  const { formatDistance, formatDuration } = useFormatter();
  const { startRecording, discardRecording } = useRecordingActions();

  const offerRecovery = useAsyncAction(async () => {
    const { session } = recording.getState();
    if (session?.status !== 'interrupted') return;
    const { distanceM, durationSec } = session.statistics;
    const choice = await prompts.choose({
      title: t('recording.status.interrupted'),
      message: t('recording.resumePrompt.message', {
        distance: formatDistance(distanceM),
        duration: formatDuration(durationSec),
      }),
      choices: [
        { label: t('recording.resumePrompt.resume'), value: 'resume' },
        { label: t('common.save'), value: 'save', variant: 'secondary' },
        { label: t('common.discard'), value: 'discard', variant: 'plainDanger' },
      ],
    });
    if (choice === 'resume' && (await startRecording())) navigation.navigate('Recording');
    if (choice === 'save') navigation.navigate('SaveRecording');
    if (choice === 'discard') await discardRecording();
  });

  const handleMount = useEffectEvent(offerRecovery.run);
  useEffect(() => handleMount(), []);
  return null;
}
