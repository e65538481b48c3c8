import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecordingActions } from '../../hooks/useRecordingActions';
import type { RecordingSession } from '../../stores/recording/recordingTypes';

type RecordingOutcome = 'save' | 'keepRecording' | 'discard';

function hasContent({ pointCount, moments }: RecordingSession): boolean {
  return pointCount > 1 || moments.length > 0;
}

/** Returns the action that asks what becomes of the recording, and then ends guidance. */
export function useStopGuidance(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { guidance, prompts, recording } = useStores();
  const { confirmDiscard } = useRecordingActions();

  function askForOutcome(): Promise<RecordingOutcome | null> {
    const { session } = recording.getState();
    const title = t('guidance.stop.title');
    const cancel = { label: t('common.cancel'), value: null, variant: 'plain' } as const;
    // A recording that the user started themselves is never discarded from here.
    const unsavedOutcome = session?.origin === 'guidance' ? 'discard' : 'keepRecording';
    if (!session || !hasContent(session)) {
      const stop = {
        label: t('guidance.stop.confirm'),
        value: unsavedOutcome,
        variant: 'danger',
      } as const;
      return prompts.choose({
        title,
        message: t('guidance.stop.emptyMessage'),
        choices: [stop, cancel],
      });
    }
    return prompts.choose({
      title,
      message: t('guidance.stop.saveMessage'),
      choices: [
        { label: t('guidance.stop.save'), value: 'save' },
        {
          label: t(`guidance.stop.${unsavedOutcome}`),
          value: unsavedOutcome,
          variant: unsavedOutcome === 'discard' ? 'plainDanger' : 'secondary',
        },
        cancel,
      ],
    });
  }

  return useAsyncAction(async () => {
    const outcome = await askForOutcome();
    if (!outcome) return;
    // Photos taken in the app exist nowhere else, so one stray tap must not delete them.
    const hasMoments = Boolean(recording.getState().session?.moments.length);
    if (outcome === 'discard' && hasMoments && !(await confirmDiscard())) return;
    navigation.dispatch(
      outcome === 'save' ? StackActions.replace('SaveRecording') : StackActions.pop(),
    );
    guidance.stop();
    if (outcome === 'discard') await recording.discard();
  }).run;
}
