import { SEGMENT_MODES, type SegmentMode } from '@forcella/core/planner/plan';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStores } from '../../context/AppContext';
import { useIsOnline } from '../../hooks/useIsOnline';

interface ModeControlProps {
  label: string;
  mode: SegmentMode | undefined;
  onChange: (mode: SegmentMode) => void;
}

export function ModeControl({ label, mode, onChange }: ModeControlProps) {
  const { t } = useTranslation();
  const { prompts } = useStores();
  const isOnline = useIsOnline();
  const options = SEGMENT_MODES.map((value) => ({ value, label: t(`planner.mode.${value}`) }));

  function handleChange(value: SegmentMode | undefined): void {
    if (value === 'routed' && !isOnline) prompts.showError(t('common.notAvailableOffline'));
    else if (value) onChange(value);
  }

  return <SegmentedControl label={label} options={options} value={mode} onChange={handleChange} />;
}
