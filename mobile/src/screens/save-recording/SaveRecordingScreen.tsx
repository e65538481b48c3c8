import { mdiCrosshairsQuestion } from '@mdi/js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/Screen';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreState } from '../../hooks/useStoreState';
import { SaveRecordingForm } from './SaveRecordingForm';

export function SaveRecordingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recording } = useStores();
  const { session } = useStoreState(recording);
  const discardRecording = useAsyncAction(async () => {
    await recording.discard();
    navigation.dispatch(StackActions.popToTop());
  });
  useEffect(() => recording.pause(), [recording]);

  if (!session) return null;
  if (session.pointCount > 0) return <SaveRecordingForm session={session} />;
  return (
    <StackScreen title={t('recording.save.title')}>
      <EmptyState
        icon={mdiCrosshairsQuestion}
        title={t('recording.save.emptyTitle')}
        message={t('recording.save.emptyMessage')}
      >
        <Button variant="secondary" label={t('common.discard')} onPress={discardRecording.run} />
      </EmptyState>
    </StackScreen>
  );
}
