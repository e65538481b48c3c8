import { useState } from 'react';
import { LinkRow } from '../../components/ListRow';
import { OptionSheet, type OptionSheetProps } from '../../components/OptionSheet';

type ChoiceRowProps<Value> = Omit<OptionSheetProps<Value>, 'onClose'> & { icon: string };

/** A setting that shows its current option and opens the others in a sheet. */
export function ChoiceRow<Value extends string>({ icon, ...sheetProps }: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find(({ value }) => value === sheetProps.value);
  return (
    <>
      <LinkRow
        icon={icon}
        title={sheetProps.title}
        subtitle={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
