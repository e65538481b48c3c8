import { mdiCalendarBlankOutline } from '@mdi/js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNativeViews } from '../context/AppContext';
import { useFormatter } from '../hooks/useFormatter';
import { Chip } from './Chip';

interface DateChipProps {
  dayMs: number;
  onChange: (dayMs: number) => void;
}

export function DateChip({ dayMs, onChange }: DateChipProps) {
  const { t } = useTranslation();
  const { DatePicker } = useNativeViews();
  const { formatDate, locale } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const date = useMemo(() => new Date(dayMs), [dayMs]);
  return (
    <>
      <Chip
        icon={mdiCalendarBlankOutline}
        label={formatDate(dayMs)}
        accessibilityLabel={t('common.changeDate', { date: formatDate(dayMs) })}
        onPress={() => setIsOpen(true)}
      />
      <DatePicker
        isOpen={isOpen}
        date={date}
        locale={locale}
        title={t('common.date')}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onConfirm={(pickedDate) => {
          setIsOpen(false);
          onChange(pickedDate.getTime());
        }}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
