import type { MomentContent } from '@forcella/core/model/route';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';

/** The moments of a route, or of the running recording. They are `null` while they load. */
export function useMoments(routeId: string | undefined) {
  const { t } = useTranslation();
  const { prompts, recording, routes } = useStores();
  const [changedMoments, setChangedMoments] = useState<readonly MomentContent[]>();
  const loadMoments = useCallback(async () => {
    if (routeId !== undefined) return routes.getMoments(routeId);
    return recording.getState().session?.moments ?? [];
  }, [recording, routes, routeId]);
  const result = useAsyncValue(loadMoments);
  const moments = changedMoments ?? (result.status === 'loaded' ? result.value : null);

  /** Asks first, and resolves to whether the moment was deleted. */
  async function deleteMoment(momentId: string): Promise<boolean> {
    const isConfirmed = await prompts.showConfirmDialog({
      title: t('recording.moment.deleteTitle'),
      message: t('recording.moment.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    if (routeId === undefined) await recording.deleteMoment(momentId);
    else await routes.deleteMoment(routeId, momentId);
    setChangedMoments(moments?.filter(({ id }) => id !== momentId));
    return true;
  }

  async function updateNote(
    { id: momentId, photoFileName }: MomentContent,
    note: string,
  ): Promise<void> {
    if (routeId === undefined) await recording.saveMoment({ id: momentId, note, photoFileName });
    else await routes.updateMomentNote(routeId, momentId, note);
    setChangedMoments(
      moments?.map((moment) => (moment.id === momentId ? { ...moment, note } : moment)),
    );
  }

  return { moments, deleteMoment, updateNote };
}
