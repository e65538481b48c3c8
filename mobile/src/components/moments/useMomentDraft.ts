import { useEffect, useState } from 'react';
import { useServices, useStores } from '../../context/AppContext';
import { useStoreSelection } from '../../hooks/useStoreState';
import type { PhotoResult, PhotoSource } from '../../services/photos/photoService';

/** The moment that is being entered. Each change is stored at once, so a kill loses nothing. */
export function useMomentDraft() {
  const { createId, errorLog, photos } = useServices();
  const { recording } = useStores();
  const [id] = useState(createId);
  const [note, setNote] = useState('');
  const [photoFileName, setPhotoFileName] = useState<string>();
  const isEmpty = note.trim() === '' && photoFileName === undefined;
  const isPositionUncertain = useStoreSelection(recording, ({ session }) => {
    const moment = session?.moments.find((other) => other.id === id);
    return moment ? moment.isPositionUncertain === true : recording.isPositionUncertain();
  });

  useEffect(() => {
    // `saveDraft` repeats the write, and its failure is shown to the user.
    void errorLog.runBestEffort('moment.storeDraft', () =>
      isEmpty
        ? recording.deleteMoment(id)
        : recording.saveMoment({ id, note: note.trim(), photoFileName }),
    );
  }, [errorLog, recording, id, isEmpty, note, photoFileName]);

  async function addPhoto(source: PhotoSource): Promise<PhotoResult> {
    const result = await (source === 'camera' ? recording.takePhoto(id) : photos.addPhoto(source));
    if (result.status === 'saved') setPhotoFileName(result.fileName);
    return result;
  }

  async function removePhoto(): Promise<void> {
    setPhotoFileName(undefined);
    if (photoFileName !== undefined) await photos.deletePhoto(photoFileName);
  }

  return {
    photoFileName,
    isEmpty,
    isPositionUncertain,
    setNote,
    addPhoto,
    removePhoto,
    saveDraft: () => recording.saveMoment({ id, note: note.trim(), photoFileName }),
    async discardDraft() {
      await recording.deleteMoment(id);
      if (photoFileName !== undefined) await photos.deletePhoto(photoFileName);
    },
  };
}
