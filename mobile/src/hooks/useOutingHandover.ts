import { useTranslation } from 'react-i18next';
import { useStores } from '../context/AppContext';
import { hasContent } from '../stores/recording/hasContent';
import { isAwaitingPosition } from '../stores/recording/isAwaitingPosition';
import type { RecordingSession } from '../stores/recording/recordingTypes';
import { useFormatter } from './useFormatter';
import { useRecordingActions } from './useRecordingActions';

/**
 * Returns a function to call before guidance starts on another route. It asks the user to confirm
 * replacing active guidance, or to save, continue or discard a recording that is not running. It
 * resolves to false if they cancel.
 */
export function useOutingHandover(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatDuration } = useFormatter();
  const { guidance, outing, prompts, recording } = useStores();
  const { discardRecording, getDefaultName } = useRecordingActions();

  async function resolveUnsavedRecording(session: RecordingSession): Promise<boolean> {
    const saveChoice = { label: t('recording.unsaved.save'), value: 'save' } as const;
    const choice = await prompts.showChoiceDialog({
      title: t('recording.unsaved.title'),
      message: t('recording.unsaved.message', {
        date: formatDate(session.startedAtMs),
        distance: formatDistance(session.statistics.distanceM),
        duration: formatDuration(session.statistics.durationSec),
      }),
      choices: [
        ...(isAwaitingPosition(session) ? [] : [saveChoice]),
        { label: t('recording.unsaved.continue'), value: 'continue', variant: 'secondary' },
        { label: t('common.discard'), value: 'discard', variant: 'plainDanger' },
        { label: t('common.cancel'), value: null, variant: 'plain' },
      ],
    });
    if (choice === 'discard') return discardRecording();
    if (choice === 'continue') {
      recording.updateDetails({ origin: 'user' });
      outing.resumeRecording();
    }
    if (choice === 'save') {
      const name = session.name?.trim() || getDefaultName(session);
      await outing.saveOuting({ name, activity: session.activity });
      prompts.showSuccess(t('recording.unsaved.saved'));
    }
    return choice !== null;
  }

  return async function handOverOuting() {
    const { status } = outing.getState();
    const { session } = recording.getState();
    const current = guidance.getState();
    if (current.status === 'active' && status !== 'arrived') {
      return prompts.showConfirmDialog({
        title: t('guidance.start.replaceTitle'),
        message: t('guidance.start.replaceMessage', { name: current.target.name }),
        confirmLabel: t('guidance.start.replace'),
      });
    }
    if (!session || status === 'recording') return true;
    if (hasContent(session)) return resolveUnsavedRecording(session);
    await outing.discardOuting();
    return true;
  };
}
