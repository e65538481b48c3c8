import { mdiCrosshairsQuestion } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecordingActions } from '../../hooks/useRecordingActions';

/** Replaces the form for a recording that has moments but has had no fix. */
export function AwaitingPosition() {
  const { t } = useTranslation();
  const actions = useRecordingActions();
  const resumeRecording = useAsyncAction(actions.startRecording);
  const discardRecording = useAsyncAction(actions.discardRecording);

  return (
    <StackScreen title={t('recording.save.title')}>
      <EmptyState
        icon={mdiCrosshairsQuestion}
        title={t('recording.save.noPositionTitle')}
        message={t('recording.save.noPositionMessage')}
      >
        <Button label={t('recording.resumePrompt.resume')} onPress={resumeRecording.runAction} />
        <Button
          variant="plainDanger"
          label={t('common.discard')}
          onPress={discardRecording.runAction}
        />
      </EmptyState>
    </StackScreen>
  );
}
