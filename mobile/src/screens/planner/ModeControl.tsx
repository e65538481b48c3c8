import { SEGMENT_MODES, type SegmentMode } from '@forcella/core/planner/plan';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';

interface ModeControlProps {
  label: string;
  mode: SegmentMode | undefined;
  onChange: (mode: SegmentMode) => void;
}

export function ModeControl({ label, mode, onChange }: ModeControlProps) {
  const { t } = useTranslation();
  const options = SEGMENT_MODES.map((value) => ({ value, label: t(`planner.mode.${value}`) }));
  return (
    <SegmentedControl
      label={label}
      options={options}
      value={mode}
      onChange={(value) => value && onChange(value)}
    />
  );
}
