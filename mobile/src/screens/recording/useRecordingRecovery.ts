import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecordingActions } from '../../hooks/useRecordingActions';

/** Returns the action that offers to resume, save or discard a recording that a kill interrupted. */
export function useRecordingRecovery(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prompts, recording } = useStores();
  const { formatDistance, formatDuration } = useFormatter();
  const { startRecording, stopForSaving, discardRecording } = useRecordingActions();

  return useAsyncAction(async () => {
    const { session } = recording.getState();
    if (!session) return;
    const hasArrived = session.destination?.isEnd;
    const resume = { label: t('recording.resumePrompt.resume'), value: 'resume' } as const;
    const save = { label: t('common.save'), value: 'save' } as const;
    const choice = await prompts.showChoiceDialog({
      title: t(hasArrived ? 'recording.unsaved.title' : 'recording.status.interrupted'),
      message: t('recording.resumePrompt.message', {
        distance: formatDistance(session.statistics.distanceM),
        duration: formatDuration(session.statistics.durationSec),
      }),
      choices: [
        hasArrived ? save : resume,
        { ...(hasArrived ? resume : save), variant: 'secondary' },
        { label: t('common.discard'), value: 'discard', variant: 'plainDanger' },
      ],
    });
    if (choice === 'resume' && (await startRecording())) navigation.navigate('Recording');
    if (choice === 'save') stopForSaving();
    if (choice === 'discard') await discardRecording();
  }).runAction;
}
