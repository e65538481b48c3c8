import type { Fix } from '@forcella/core/model/fix';
import {
  mdiBellAlertOutline,
  mdiCompassOutline,
  mdiFormatListBulleted,
  mdiLayersOutline,
  mdiLightbulbOnOutline,
  mdiSignDirection,
  mdiSwapVertical,
  mdiVibrate,
  mdiVolumeHigh,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ActionRow, RadioRow, SwitchRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useStores } from '../../../context/AppContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStoreSelection, useStoreState } from '../../../hooks/useStoreState';
import { GUIDANCE_MODES, type GuidanceMode } from '../../../stores/settings/settingsStore';

const MODE_ICONS: Record<GuidanceMode, string> = {
  voice: mdiVolumeHigh,
  vibration: mdiVibrate,
  warnings: mdiBellAlertOutline,
};

interface OptionsSheetProps {
  onOpenPlanChange: (fix: Fix) => void;
  onOpenInstructions: () => void;
  onOpenLayers: () => void;
  onClose: () => void;
}

export function OptionsSheet({
  onOpenPlanChange,
  onOpenInstructions,
  onOpenLayers,
  onClose,
}: OptionsSheetProps) {
  const { t } = useTranslation();
  const { guidance, outing, settings } = useStores();
  const fix = useStoreSelection(guidance, (state) =>
    state.status === 'active' ? state.fix : null,
  );
  const { guidanceMode, guidanceOrientation, keepScreenOn } = useStoreState(settings);
  const updateSettings = useAsyncAction(settings.updateState).runAction;
  const reverse = useAsyncAction(
    () => outing.reverseRoute().then(onClose),
    t('guidance.start.failed'),
  );
  return (
    <Sheet title={t('guidance.options')} onClose={onClose}>
      <ListSection>
        {fix && (
          <ActionRow
            icon={mdiSignDirection}
            title={t('rerouting.plan.title')}
            onPress={() => onOpenPlanChange(fix)}
          />
        )}
        <ActionRow
          icon={mdiFormatListBulleted}
          title={t('guidance.instructions')}
          onPress={onOpenInstructions}
        />
        <ActionRow icon={mdiLayersOutline} title={t('map.layers.title')} onPress={onOpenLayers} />
        <ActionRow
          icon={mdiSwapVertical}
          title={t('guidance.reverse')}
          onPress={reverse.runAction}
        />
      </ListSection>
      <ListSection>
        {GUIDANCE_MODES.map((mode) => (
          <RadioRow
            key={mode}
            icon={MODE_ICONS[mode]}
            title={t(`guidance.mode.${mode}`)}
            subtitle={t(`guidance.modeHint.${mode}`)}
            isSelected={mode === guidanceMode}
            onPress={() => updateSettings({ guidanceMode: mode })}
          />
        ))}
      </ListSection>
      <ListSection>
        <SwitchRow
          icon={mdiCompassOutline}
          title={t('guidance.northUp')}
          value={guidanceOrientation === 'northUp'}
          onChange={(isEnabled) =>
            updateSettings({ guidanceOrientation: isEnabled ? 'northUp' : 'headingUp' })
          }
        />
        <SwitchRow
          icon={mdiLightbulbOnOutline}
          title={t('guidance.keepScreenOn')}
          value={keepScreenOn}
          onChange={(isEnabled) => updateSettings({ keepScreenOn: isEnabled })}
        />
      </ListSection>
    </Sheet>
  );
}
