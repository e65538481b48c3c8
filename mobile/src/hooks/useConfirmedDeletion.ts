import type { Poi } from '@forcella/core/model/poi';
import { isRecording, type RouteSummary } from '@forcella/core/model/route';
import { useTranslation } from 'react-i18next';
import { useStores } from '../context/AppContext';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** Returns the action that deletes a route or a POI once the user has confirmed it. */
export function useConfirmedDeletion(
  onDeleted?: () => void,
): AsyncAction<[item: RouteSummary | Poi]> {
  const { t } = useTranslation();
  const { routes, pois, prompts } = useStores();
  return useAsyncAction(async (item: RouteSummary | Poi) => {
    const isRoute = 'type' in item;
    const canHaveMoments = isRoute && isRecording(item);
    const isConfirmed = await prompts.showConfirmDialog({
      title: t('routes.delete.title', { name: item.name }),
      message: t(canHaveMoments ? 'routes.delete.recordingMessage' : 'routes.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await (isRoute ? routes.deleteRoute(item.id) : pois.deletePoi(item.id));
    onDeleted?.();
  });
}
