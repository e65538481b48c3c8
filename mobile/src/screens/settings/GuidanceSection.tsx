import { mdiCellphoneMarker, mdiLightbulbOnOutline, mdiVolumeHigh } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/ListRow';
import { ListSection } from '../../components/Section';
import { useSettings } from '../../hooks/useSettings';
import { GUIDANCE_MODES } from '../../stores/settings/settingsStore';
import { ChoiceRow } from './ChoiceRow';

export function GuidanceSection() {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  return (
    <ListSection title={t('settings.navigation')}>
      <ChoiceRow
        icon={mdiVolumeHigh}
        title={t('settings.guidanceMode')}
        options={GUIDANCE_MODES.map((value) => ({
          value,
          label: t(`guidance.mode.${value}`),
          description: t(`guidance.modeHint.${value}`),
        }))}
        value={settings.guidanceMode}
        onChange={(guidanceMode) => updateSettings({ guidanceMode })}
      />
      <SwitchRow
        icon={mdiCellphoneMarker}
        title={t('settings.backgroundLocation')}
        subtitle={t('settings.backgroundLocationHint')}
        value={settings.backgroundLocation}
        onChange={(backgroundLocation) => updateSettings({ backgroundLocation })}
      />
      <SwitchRow
        icon={mdiLightbulbOnOutline}
        title={t('guidance.keepScreenOn')}
        subtitle={t('settings.keepScreenOnHint')}
        value={settings.keepScreenOn}
        onChange={(keepScreenOn) => updateSettings({ keepScreenOn })}
      />
    </ListSection>
  );
}
