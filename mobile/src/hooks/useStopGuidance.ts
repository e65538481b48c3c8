import { useTranslation } from 'react-i18next';
import { useStores } from '../context/AppContext';
import { hasContent } from '../stores/recording/hasContent';
import { useAsyncAction } from './useAsyncAction';
import { useRecordingActions } from './useRecordingActions';

type RecordingOutcome = 'save' | 'keepRecording' | 'discard';

/** Returns the action that prompts for a `RecordingOutcome` and then ends guidance. */
export function useStopGuidance(): () => void {
  const { t } = useTranslation();
  const { outing, prompts, recording } = useStores();
  const { discardRecording, stopForSaving } = useRecordingActions();

  function promptForOutcome(): Promise<RecordingOutcome | null> {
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
      return prompts.showChoiceDialog({
        title,
        message: t('guidance.stop.emptyMessage'),
        choices: [stop, cancel],
      });
    }
    return prompts.showChoiceDialog({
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
    const outcome = await promptForOutcome();
    if (outcome === 'save') stopForSaving();
    if (outcome === 'keepRecording') outing.endGuidance();
    if (outcome !== 'discard') return;
    // Photos taken in the app have no other copy, so discarding moments needs a second
    // confirmation.
    if (recording.getState().session?.moments.length) await discardRecording();
    else await outing.discardOuting();
  }).runAction;
}
