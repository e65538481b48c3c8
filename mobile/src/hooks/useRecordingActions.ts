import { DEFAULT_ACTIVITY_BY_PROFILE } from '@forcella/core/model/activity';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStores } from '../context/AppContext';
import type { RecordingSession } from '../stores/recording/recordingTypes';
import { useFormatter } from './useFormatter';
import { useLocationRequest } from './useLocationRequest';

/** Recording commands for screens. Those that ask the user resolve to whether they took effect. */
export function useRecordingActions() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const { outing, prompts, settings } = useStores();
  const requestLocation = useLocationRequest();

  /** Starts a recording, or resumes the existing one. */
  async function startRecording(): Promise<boolean> {
    if (!(await requestLocation('record'))) return false;
    if (outing.getState().status !== 'idle') outing.resumeRecording();
    else outing.startRecording(DEFAULT_ACTIVITY_BY_PROFILE[settings.getState().defaultProfile]);
    return true;
  }

  function stopForSaving(): void {
    outing.stopOuting();
    navigation.navigate('SaveRecording');
  }

  async function discardRecording(): Promise<boolean> {
    const isConfirmed = await prompts.showConfirmDialog({
      title: t('recording.discard.title'),
      message: t('recording.discard.message'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await outing.discardOuting();
    return isConfirmed;
  }

  function getDefaultName({ activity, startedAtMs }: RecordingSession): string {
    return t('recording.save.defaultName', {
      activity: t(`common.activity.${activity}`),
      date: formatDate(startedAtMs),
    });
  }

  return { startRecording, stopForSaving, discardRecording, getDefaultName };
}
