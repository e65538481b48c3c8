import { useTranslation } from 'react-i18next';
import { useStores } from '../context/AppContext';

/** Returns a function that asks whether unsaved changes may be dropped. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { prompts } = useStores();
  return () =>
    prompts.showConfirmDialog({
      title: t('routes.discardChanges.title'),
      message: t('routes.discardChanges.message'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
}
