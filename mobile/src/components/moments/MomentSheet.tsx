import { MAX_MOMENT_NOTE_LENGTH } from '@forcella/core/model/route';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { PhotoSource } from '../../services/photos/photoService';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { PhotoField } from './PhotoField';
import { useMomentDraft } from './useMomentDraft';

const PHOTO_FAILURES = ['permissionDenied', 'cameraUnavailable'] as const;

/** Adds a photo, a note or both to the running recording. */
export function MomentSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { prompts } = useStores();
  const draft = useMomentDraft();
  const { isEmpty, photoFileName, isPositionUncertain } = draft;

  const removePhoto = useAsyncAction(draft.removePhoto);
  const addPhoto = useAsyncAction(async (source: PhotoSource) => {
    for (const failure of PHOTO_FAILURES) prompts.dismissError(t(`recording.moment.${failure}`));
    const { status } = await draft.addPhoto(source);
    if (status !== 'saved' && status !== 'cancelled')
      prompts.showError(t(`recording.moment.${status}`));
  });
  const saveMoment = useAsyncAction(async () => {
    await draft.saveDraft();
    prompts.showSuccess(t('recording.moment.saved'));
    onClose();
  });
  const discardMoment = useAsyncAction(async () => {
    if (saveMoment.isRunning) return;
    const prompt = {
      title: t('recording.moment.discardTitle'),
      message: t('recording.moment.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    };
    if (!isEmpty && !(await prompts.showConfirmDialog(prompt))) return;
    onClose();
    await draft.discardDraft();
  });

  return (
    <Sheet
      title={t('recording.moment.add')}
      onClose={discardMoment.runAction}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isEmpty}
          isLoading={saveMoment.isRunning}
          onPress={saveMoment.runAction}
        />
      }
    >
      {isPositionUncertain && <Notice tone="warning" message={t('recording.moment.noSignal')} />}
      <PhotoField
        photoFileName={photoFileName}
        onAdd={addPhoto.runAction}
        onRemove={removePhoto.runAction}
      />
      <TextField
        label={t('recording.moment.note')}
        placeholder={t('recording.moment.notePlaceholder')}
        multiline
        maxLength={MAX_MOMENT_NOTE_LENGTH}
        onChangeText={draft.setNote}
      />
    </Sheet>
  );
}
