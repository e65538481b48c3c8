import DatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../context/AppContext';

export function NativeDatePicker({ isOpen, confirmLabel, cancelLabel, ...props }: DatePickerProps) {
  return (
    <DatePicker
      {...props}
      modal
      mode="date"
      open={isOpen}
      confirmText={confirmLabel}
      cancelText={cancelLabel}
    />
  );
}
