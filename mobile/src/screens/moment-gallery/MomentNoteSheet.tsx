import { MAX_MOMENT_NOTE_LENGTH, type MomentContent } from '@forcella/core/model/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

interface MomentNoteSheetProps {
  moment: MomentContent;
  onSave: (moment: MomentContent, note: string) => Promise<void>;
  onClose: () => void;
}

export function MomentNoteSheet({ moment, onSave, onClose }: MomentNoteSheetProps) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const [note, setNote] = useState(moment.note);
  const isEmpty = note.trim() === '' && moment.photoFileName === undefined;
  const saveNote = useAsyncAction(() => onSave(moment, note.trim()).then(onClose));
  const discardNote = useAsyncAction(async () => {
    if (note === moment.note || (await confirmDiscard())) onClose();
  });
  return (
    <Sheet
      title={t('routes.moment.editNote')}
      onClose={discardNote.runAction}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isEmpty}
          isLoading={saveNote.isRunning}
          onPress={saveNote.runAction}
        />
      }
    >
      <TextField
        autoFocus
        multiline
        label={t('recording.moment.note')}
        placeholder={t('recording.moment.notePlaceholder')}
        defaultValue={moment.note}
        maxLength={MAX_MOMENT_NOTE_LENGTH}
        onChangeText={setNote}
      />
    </Sheet>
  );
}
