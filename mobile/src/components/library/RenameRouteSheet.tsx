import { MAX_NAME_LENGTH, type RouteSummary } from '@forcella/core/model/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { ActivityPicker } from '../ActivityPicker';
import { Button } from '../Button';
import { RadioField } from '../RadioField';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

interface RenameRouteSheetProps {
  route: RouteSummary;
  onClose: () => void;
}

export function RenameRouteSheet({ route, onClose }: RenameRouteSheetProps) {
  const { t } = useTranslation();
  const { routes } = useStores();
  const confirmDiscard = useDiscardConfirmation();
  const [name, setName] = useState(route.name);
  const [activity, setActivity] = useState(route.activity);
  const isNameEmpty = name.trim() === '';
  const save = useAsyncAction(async () => {
    if (isNameEmpty) return;
    await routes.updateRoute(route.id, { name, activity });
    onClose();
  });
  const closeSheet = useAsyncAction(async () => {
    const isChanged = name !== route.name || activity !== route.activity;
    if (!isChanged || (await confirmDiscard())) onClose();
  });

  return (
    <Sheet
      title={t('routes.rename')}
      onClose={closeSheet.runAction}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isNameEmpty}
          isLoading={save.isRunning}
          onPress={save.runAction}
        />
      }
    >
      <TextField
        label={t('common.name')}
        defaultValue={route.name}
        onChangeText={setName}
        onSubmitEditing={() => save.runAction()}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        error={isNameEmpty ? t('common.nameRequired') : undefined}
      />
      <RadioField label={t('common.activityLabel')}>
        <ActivityPicker role="radio" selectedActivities={[activity]} onPress={setActivity} />
      </RadioField>
    </Sheet>
  );
}
