import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocationRequest } from '../../hooks/useLocationRequest';
import { useStoreSelection } from '../../hooks/useStoreState';
import { RecordingResumePrompt } from '../recording/RecordingResumePrompt';

/** Offers to continue what a kill interrupted: guidance with its recording, or else the recording. */
export function ResumePrompt() {
  const status = useStoreSelection(useStores().guidance, (state) => state.status);
  if (status === 'active') return null;
  return status === 'idle' ? <RecordingResumePrompt /> : <GuidanceResumePrompt />;
}

function GuidanceResumePrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { guidance, prompts } = useStores();
  const requestLocation = useLocationRequest();

  /** A stray tap beside the dialog must not end guidance, so only its buttons answer it. */
  async function confirmResume(name: string): Promise<boolean> {
    const isConfirmed = await prompts.choose({
      title: t('guidance.resume.title'),
      message: t('guidance.resume.message', { name }),
      choices: [
        { label: t('guidance.resume.confirm'), value: true },
        { label: t('guidance.stop.confirm'), value: false, variant: 'plain' },
      ],
    });
    return isConfirmed ?? confirmResume(name);
  }

  const offerResume = useAsyncAction(async () => {
    const state = guidance.getState();
    if (state.status === 'damaged') {
      await prompts.showMessage({
        title: t('guidance.resume.failedTitle'),
        message: t('guidance.resume.failed'),
      });
    }
    if (state.status !== 'interrupted' || !(await confirmResume(state.target.name))) {
      guidance.stop();
      return;
    }
    // Guidance resumes after a refusal too: its screen then leads to the system settings.
    await Promise.allSettled([requestLocation('navigate')]);
    await guidance.resume();
    navigation.navigate('Guidance');
  }, t('guidance.resume.failed'));

  const handleMount = useEffectEvent(offerResume.run);
  useEffect(() => handleMount(), []);
  return null;
}
