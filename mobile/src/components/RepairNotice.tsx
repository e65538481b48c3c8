import { useTranslation } from 'react-i18next';
import { useStores } from '../context/AppContext';
import { useAsyncAction } from '../hooks/useAsyncAction';
import type { RepairScope } from '../stores/repair/repairData';
import { Notice } from './Notice';

/** Says that items cannot be read, and offers to recover them or else to delete them. */
export function RepairNotice({ scope, message }: { scope: RepairScope; message: string }) {
  const { t } = useTranslation();
  const { repairData, prompts } = useStores();
  const deletionSuffix = scope === 'routes' ? ` ${t('routes.repair.deletesMoments')}` : '';
  const confirmDeletion = (count: number) =>
    prompts.showConfirmDialog({
      title: t('routes.repair.deleteTitle', { count }),
      message: t('routes.repair.deleteMessage', { count }) + deletionSuffix,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  const repair = useAsyncAction(async () => {
    const { recoveredCount, failedCount } = await repairData({ scope, confirmDeletion });
    if (failedCount > 0) prompts.showError(t('routes.repair.failed'));
    else if (scope === 'routes' && recoveredCount > 0)
      prompts.showSuccess(t('routes.repair.recovered', { name: t('routes.repair.routeName') }));
  }, t('routes.repair.failed'));
  return (
    <Notice
      tone="warning"
      message={message}
      action={{ label: t('routes.repair.action'), onPress: repair.runAction }}
    />
  );
}
