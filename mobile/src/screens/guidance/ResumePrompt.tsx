import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocationRequest } from '../../hooks/useLocationRequest';
import { hasContent } from '../../stores/recording/hasContent';
import { useRecordingRecovery } from '../recording/useRecordingRecovery';

/** Offers to continue what a kill interrupted: guidance with its recording, or else the recording. */
export function ResumePrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { errorLog } = useServices();
  const { guidance, outing, prompts, recording } = useStores();
  const requestLocation = useLocationRequest();
  const offerRecording = useRecordingRecovery();

  /** A stray tap beside the dialog must not end guidance, so only its buttons answer it. */
  async function confirmResume(name: string): Promise<boolean> {
    const isConfirmed = await prompts.showChoiceDialog({
      title: t('guidance.resume.title'),
      message: t('guidance.resume.message', { name }),
      choices: [
        { label: t('guidance.resume.confirm'), value: true },
        { label: t('guidance.stop.confirm'), value: false, variant: 'plain' },
      ],
    });
    return isConfirmed ?? confirmResume(name);
  }

  async function offerGuidance(name: string): Promise<void> {
    if (await confirmResume(name)) {
      // Guidance resumes after a refusal too: its screen then leads to the system settings.
      await errorLog.runBestEffort('location.request', () => requestLocation('navigate'));
      await outing.resumeGuidance();
      navigation.navigate('Guidance');
      return;
    }
    const { session } = recording.getState();
    if (session && hasContent(session)) outing.endGuidance();
    else await outing.discardOuting();
  }

  const offerResume = useAsyncAction(async () => {
    const state = guidance.getState();
    if (state.status === 'interrupted') await offerGuidance(state.target.name);
    if (state.status === 'corrupt') {
      await prompts.showMessage({
        title: t('guidance.resume.failedTitle'),
        message: t('guidance.resume.failed'),
      });
      outing.endGuidance();
    }
    if (outing.getState().status === 'interrupted') offerRecording();
  }, t('guidance.resume.failed'));

  const handleMount = useEffectEvent(offerResume.runAction);
  useEffect(() => handleMount(), []);
  return null;
}
