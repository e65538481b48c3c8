import type { Fix } from '@forcella/core/model/fix';
import { mdiDotsVertical } from '@mdi/js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { PlanChangeSheet } from '../../../components/plan-change/PlanChangeSheet';
import { LayersSheet } from '../../../map/layers/LayersSheet';
import { InstructionSheet } from './InstructionSheet';
import { OptionsSheet } from './OptionsSheet';

export const OptionsButton = memo(function OptionsButton() {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'options' | 'instructions' | 'layers' | null>(null);
  const [planChangeFix, setPlanChangeFix] = useState<Fix | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function openPlanChange(fix: Fix): void {
    closeSheet();
    setPlanChangeFix(fix);
  }

  return (
    <>
      <IconButton
        variant="floating"
        icon={mdiDotsVertical}
        label={t('guidance.options')}
        onPress={() => setOpenSheet('options')}
      />
      {openSheet === 'options' && (
        <OptionsSheet
          onOpenPlanChange={openPlanChange}
          onOpenInstructions={() => setOpenSheet('instructions')}
          onOpenLayers={() => setOpenSheet('layers')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'instructions' && <InstructionSheet onClose={closeSheet} />}
      {openSheet === 'layers' && <LayersSheet isMapTab={false} onClose={closeSheet} />}
      {planChangeFix && (
        <PlanChangeSheet fix={planChangeFix} onClose={() => setPlanChangeFix(null)} />
      )}
    </>
  );
});
