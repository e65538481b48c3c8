import { Button } from '@forcella/mobile/src/components/Button';
import { Sheet } from '@forcella/mobile/src/components/Sheet';
import type { DatePickerProps } from '@forcella/mobile/src/context/AppContext';
import { useTheme } from '@forcella/mobile/src/styles/useTheme';
import { useRef } from 'react';

export function PreviewDatePicker({
  isOpen,
  date,
  title,
  confirmLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const { colorScheme } = useTheme();
  if (!isOpen) return null;

  function confirmDate(): void {
    const isoDate = inputRef.current?.value;
    onConfirm(isoDate ? new Date(`${isoDate}T12:00`) : date);
  }

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={confirmLabel} onPress={confirmDate} />}
    >
      <input
        ref={inputRef}
        type="date"
        aria-label={title}
        defaultValue={date.toLocaleDateString('sv-SE')}
        style={{ padding: 12, fontSize: 16, colorScheme }}
      />
    </Sheet>
  );
}
