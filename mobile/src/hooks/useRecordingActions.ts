import { DEFAULT_ACTIVITY_BY_PROFILE } from '@forcella/core/model/activity';
import { useTranslation } from 'react-i18next';
import { useStores } from '../context/AppContext';
import { useLocationRequest } from './useLocationRequest';

/** Recording commands that ask the user first. Each resolves to whether it took effect. */
export function useRecordingActions() {
  const { t } = useTranslation();
  const { prompts, recording, settings } = useStores();
  const requestLocation = useLocationRequest();

  /** Starts a recording, or resumes the existing one. */
  async function startRecording(): Promise<boolean> {
    if (!(await requestLocation('record'))) return false;
    recording.start({
      origin: 'user',
      activity: DEFAULT_ACTIVITY_BY_PROFILE[settings.getState().defaultProfile],
    });
    return true;
  }

  function confirmDiscard(): Promise<boolean> {
    return prompts.confirm({
      title: t('recording.discard.title'),
      message: t('recording.discard.message'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
  }

  async function discardRecording(): Promise<boolean> {
    const isConfirmed = await confirmDiscard();
    if (isConfirmed) await recording.discard();
    return isConfirmed;
  }

  return { startRecording, confirmDiscard, discardRecording };
}
