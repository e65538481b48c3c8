import { MAX_NAME_LENGTH } from '@forcella/core/model/route';
import { mdiTrashCanOutline } from '@mdi/js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityPicker } from '../../components/ActivityPicker';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MomentStrip } from '../../components/moments/MomentStrip';
import { RadioField } from '../../components/RadioField';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecordingActions } from '../../hooks/useRecordingActions';
import type { RecordingSession } from '../../stores/recording/recordingTypes';
import { RecordingSummary } from './RecordingSummary';

export function SaveRecordingForm({ session }: { session: RecordingSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outing, recording } = useStores();
  const { discardRecording, getDefaultName } = useRecordingActions();
  const { activity, name = getDefaultName(session) } = session;
  const isNameMissing = name.trim() === '';

  const saveAndOpen = useAsyncAction(async () => {
    const { id } = await outing.saveOuting({ name, activity });
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'MyRoutes' }));
    navigation.navigate('RouteDetail', { routeId: id });
  });
  const discard = useAsyncAction(discardRecording);

  return (
    <StackScreen
      title={t('recording.save.title')}
      actions={
        <IconButton
          icon={mdiTrashCanOutline}
          color="danger"
          label={t('common.discard')}
          isDisabled={saveAndOpen.isRunning}
          onPress={discard.runAction}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isNameMissing}
          isLoading={saveAndOpen.isRunning}
          onPress={saveAndOpen.runAction}
        />
      }
    >
      <ScrollContent>
        <TextField
          label={t('common.name')}
          value={name}
          onChangeText={(text) => recording.updateDetails({ name: text })}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
          error={isNameMissing ? t('common.nameRequired') : undefined}
        />
        <RecordingSummary session={session} />
        <RadioField label={t('common.activityLabel')}>
          <ActivityPicker
            role="radio"
            selectedActivities={[activity]}
            onPress={(choice) => recording.updateDetails({ activity: choice })}
          />
        </RadioField>
        <MomentStrip moments={session.moments} />
      </ScrollContent>
    </StackScreen>
  );
}
