import { mdiBroom } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ActionRow, ListRow } from '../../components/ListRow';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SizeLabel } from './SizeLabel';

interface ClearCacheRowProps {
  sizeBytes: number;
  onCleared: () => void;
}

/** Shows the size of the tiles that no owner retains, and deletes them. */
export function ClearCacheRow({ sizeBytes, onCleared }: ClearCacheRowProps) {
  const { t } = useTranslation();
  const { prompts, tileStore } = useStores();
  const clearCache = useAsyncAction(async () => {
    const isConfirmed = await prompts.showConfirmDialog({
      title: t('settings.storage.cache.confirmTitle'),
      message: t('settings.storage.cache.confirmMessage'),
      confirmLabel: t('settings.storage.cache.clear'),
    });
    if (isConfirmed) await tileStore.clearCache().finally(onCleared);
  }, t('settings.storage.cache.failed'));

  if (sizeBytes === 0) return <ListRow icon={mdiBroom} title={t('settings.storage.cache.empty')} />;
  return (
    <ActionRow
      icon={mdiBroom}
      title={t('settings.storage.cache.clear')}
      subtitle={t('settings.storage.cache.hint')}
      onPress={clearCache.runAction}
    >
      <SizeLabel sizeBytes={sizeBytes} />
    </ActionRow>
  );
}
