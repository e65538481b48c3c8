import { mdiCrosshairsQuestion } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/Screen';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOutingStatus } from '../../hooks/useOuting';
import { useRemoveScreenWhen } from '../../hooks/useRemoveScreenWhen';
import { useStoreState } from '../../hooks/useStoreState';
import { hasContent } from '../../stores/recording/hasContent';
import { isAwaitingPosition } from '../../stores/recording/isAwaitingPosition';
import { AwaitingPosition } from './AwaitingPosition';
import { SaveRecordingForm } from './SaveRecordingForm';

export function SaveRecordingScreen() {
  const { t } = useTranslation();
  const { outing, recording } = useStores();
  const { session } = useStoreState(recording);
  const discardRecording = useAsyncAction(outing.discardOuting);
  useRemoveScreenWhen(useOutingStatus() !== 'stopped');

  if (!session) return null;
  if (isAwaitingPosition(session)) return <AwaitingPosition />;
  if (hasContent(session)) return <SaveRecordingForm session={session} />;
  return (
    <StackScreen title={t('recording.save.title')}>
      <EmptyState
        icon={mdiCrosshairsQuestion}
        title={t('recording.save.emptyTitle')}
        message={t('recording.save.emptyMessage')}
      >
        <Button
          variant="secondary"
          label={t('common.discard')}
          onPress={discardRecording.runAction}
        />
      </EmptyState>
    </StackScreen>
  );
}
