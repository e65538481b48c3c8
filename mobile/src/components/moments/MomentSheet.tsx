import { MAX_MOMENT_NOTE_LENGTH } from '@forcella/core/model/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreSelection } from '../../hooks/useStoreState';
import type { PhotoSource } from '../../services/photos/photoService';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { PhotoField } from './PhotoField';

/** Adds a photo, a note or both to the running recording. */
export function MomentSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { photos } = useServices();
  const { prompts, recording } = useStores();
  const hasPosition = useStoreSelection(recording, ({ session }) => (session?.pointCount ?? 0) > 0);
  const [note, setNote] = useState('');
  const [photoFileName, setPhotoFileName] = useState<string>();
  const isEmpty = note.trim() === '' && photoFileName === undefined;

  async function deletePhoto(): Promise<void> {
    if (photoFileName !== undefined) await photos.deletePhoto(photoFileName);
    setPhotoFileName(undefined);
  }

  const removePhoto = useAsyncAction(deletePhoto);
  const addPhoto = useAsyncAction(async (source: PhotoSource) => {
    const result = await photos.addPhoto(source);
    if (result.status === 'saved') setPhotoFileName(result.fileName);
    else if (result.status !== 'cancelled')
      prompts.showError(t(`recording.moment.${result.status}`));
  });
  const saveMoment = useAsyncAction(async () => {
    await recording.addMoment({ note: note.trim(), photoFileName });
    prompts.showSuccess(t('recording.moment.saved'));
    onClose();
  });
  const discardMoment = useAsyncAction(async () => {
    if (saveMoment.isRunning) return;
    const question = {
      title: t('recording.moment.discardTitle'),
      message: t('recording.moment.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    };
    if (!isEmpty && !(await prompts.confirm(question))) return;
    onClose();
    await deletePhoto();
  });

  return (
    <Sheet
      title={t('recording.moment.add')}
      onClose={discardMoment.run}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isEmpty || !hasPosition}
          isLoading={saveMoment.isRunning}
          onPress={saveMoment.run}
        />
      }
    >
      {!hasPosition && <Notice tone="warning" message={t('recording.waitingForSignal')} />}
      <PhotoField photoFileName={photoFileName} onAdd={addPhoto.run} onRemove={removePhoto.run} />
      <TextField
        label={t('recording.moment.note')}
        placeholder={t('recording.moment.notePlaceholder')}
        multiline
        maxLength={MAX_MOMENT_NOTE_LENGTH}
        onChangeText={setNote}
      />
    </Sheet>
  );
}
