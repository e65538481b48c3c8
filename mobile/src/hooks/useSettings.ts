import { useTranslation } from 'react-i18next';
import { useStores } from '../context/AppContext';
import type { Settings } from '../stores/settings/settingsStore';
import { useStoreState } from './useStoreState';

/** Returns the settings, and a function that changes them and shows a failed save. */
export function useSettings(): [
  settings: Settings,
  updateSettings: (changes: Partial<Settings>) => void,
] {
  const { t } = useTranslation();
  const { prompts, settings } = useStores();
  return [
    useStoreState(settings),
    (changes) =>
      void settings.update(changes).catch(() => prompts.showError(t('common.saveFailed'))),
  ];
}
