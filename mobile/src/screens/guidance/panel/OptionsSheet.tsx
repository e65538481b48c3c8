import {
  mdiBellAlertOutline,
  mdiLightbulbOnOutline,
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
import { useStoreState } from '../../../hooks/useStoreState';
import { GUIDANCE_MODES, type GuidanceMode } from '../../../stores/settings/settingsStore';

export const MODE_ICONS: Record<GuidanceMode, string> = {
  voice: mdiVolumeHigh,
  vibration: mdiVibrate,
  warnings: mdiBellAlertOutline,
};

export function OptionsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { outing, settings } = useStores();
  const { guidanceMode, keepScreenOn } = useStoreState(settings);
  const updateSettings = useAsyncAction(settings.update).run;
  const reverse = useAsyncAction(
    () => outing.reverseRoute().then(onClose),
    t('guidance.start.failed'),
  );
  return (
    <Sheet title={t('guidance.options')} onClose={onClose}>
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
          icon={mdiLightbulbOnOutline}
          title={t('guidance.keepScreenOn')}
          value={keepScreenOn}
          onChange={(isEnabled) => updateSettings({ keepScreenOn: isEnabled })}
        />
        <ActionRow icon={mdiSwapVertical} title={t('guidance.reverse')} onPress={reverse.run} />
      </ListSection>
    </Sheet>
  );
}
