import { UNIT_SYSTEMS } from '@forcella/core/model/units';
import { DEFAULT_ACTIVITY_BY_PROFILE, ROUTING_PROFILES } from '@forcella/core/model/activity';
import { mdiRoutes, mdiRuler, mdiTranslate } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { ListSection } from '../../components/Section';
import { useSettings } from '../../hooks/useSettings';
import { ChoiceRow } from './ChoiceRow';

/** Each language is named in itself, so that its speakers find it from any other. */
const LANGUAGE_OPTIONS = [
  { value: 'de', label: 'Deutsch' },
  { value: 'en', label: 'English' },
  { value: 'it', label: 'Italiano' },
] as const;

export function GeneralSection() {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  return (
    <ListSection title={t('settings.general')}>
      <ChoiceRow
        icon={mdiTranslate}
        title={t('settings.language')}
        options={[{ value: 'system', label: t('settings.systemLanguage') }, ...LANGUAGE_OPTIONS]}
        value={settings.locale}
        onChange={(locale) => updateSettings({ locale })}
      />
      <ChoiceRow
        icon={mdiRuler}
        title={t('settings.units')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.unitSystem.${value}`) }))}
        value={settings.units}
        onChange={(units) => updateSettings({ units })}
      />
      <ChoiceRow
        icon={mdiRoutes}
        title={t('settings.defaultProfile')}
        options={ROUTING_PROFILES.map((value) => ({
          value,
          label: t(`common.profile.${value}`),
          icon: ACTIVITY_ICONS[DEFAULT_ACTIVITY_BY_PROFILE[value]],
        }))}
        value={settings.defaultProfile}
        onChange={(defaultProfile) => updateSettings({ defaultProfile })}
      />
    </ListSection>
  );
}
