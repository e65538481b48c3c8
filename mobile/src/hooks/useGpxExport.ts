import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '../context/AppContext';
import { shareGpxFiles, type ExportRequest } from '../stores/export/shareGpxFiles';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** Returns the action of every Export control. It writes GPX files and opens the share sheet. */
export function useGpxExport(onShared?: () => void): AsyncAction<[request: ExportRequest]> {
  const { t } = useTranslation();
  const { files } = useServices();
  const { routes, pois, prompts } = useStores();
  return useAsyncAction(async (request: ExportRequest) => {
    const { unreadableCount: count } = await shareGpxFiles(request, { routes, pois, files });
    if (count > 0) prompts.showError(t('routes.export.incomplete', { count }));
    onShared?.();
  }, t('routes.export.failed'));
}
