import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '../context/AppContext';
import type { Settings } from '../stores/settings/settingsStore';
import { useStoreState } from './useStoreState';

/** Returns the settings, and a function that changes them and shows a failed save. */
export function useSettings(): [
  settings: Settings,
  updateSettings: (changes: Partial<Settings>) => void,
] {
  const { t } = useTranslation();
  const { prompts, settings } = useStores();
  const { errorLog } = useServices();

  function updateSettings(changes: Partial<Settings>): void {
    prompts.dismissError(t('common.saveFailed'));
    settings.updateState(changes).catch((error: unknown) => {
      errorLog.logError('settings.save', error);
      prompts.showError(t('common.saveFailed'));
    });
  }

  return [useStoreState(settings), updateSettings];
}
