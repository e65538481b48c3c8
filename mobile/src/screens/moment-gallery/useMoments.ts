import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';

/** The moments of a route, or of the running recording. They are `null` while they load. */
export function useMoments(routeId: string | undefined) {
  const { t } = useTranslation();
  const { prompts, recording, routes } = useStores();
  const [deletedIds, setDeletedIds] = useState<string[]>([]);
  const loadMoments = useCallback(async () => {
    if (routeId !== undefined) return routes.getMoments(routeId);
    return recording.getState().session?.moments ?? [];
  }, [recording, routes, routeId]);
  const result = useAsyncValue(loadMoments);

  /** Asks first, and resolves to whether the moment was deleted. */
  async function deleteMoment(momentId: string): Promise<boolean> {
    const isConfirmed = await prompts.confirm({
      title: t('recording.moment.deleteTitle'),
      message: t('recording.moment.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    if (routeId === undefined) await recording.deleteMoment(momentId);
    else await routes.deleteMoment(routeId, momentId);
    setDeletedIds((ids) => [...ids, momentId]);
    return true;
  }

  const moments =
    result.status === 'loaded' ? result.value.filter(({ id }) => !deletedIds.includes(id)) : null;
  return { moments, deleteMoment };
}
