import { clearPlan, closeLoop, deletePoint, reversePlan } from '@forcella/core/planner/editPlan';
import { isLoop } from '@forcella/core/planner/plan';
import {
  mdiCrosshairsGps,
  mdiLayersOutline,
  mdiRayStartArrow,
  mdiRayStartEnd,
  mdiRestore,
  mdiSwapVertical,
  mdiTrashCanOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ActionRow } from '../../components/ListRow';
import { ListSection } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import type { PlanEdit } from '../../stores/planner/plannerStore';

interface PlanMenuProps {
  onStartAtPosition: () => void;
  onLocate: () => void;
  onOpenLayers: () => void;
  onClose: () => void;
}

const openLoop: PlanEdit = (plan, mode) => deletePoint(plan, plan.points.length - 1, mode);

export function PlanMenu({ onStartAtPosition, onLocate, onOpenLayers, onClose }: PlanMenuProps) {
  const { t } = useTranslation();
  const { planner, prompts } = useStores();
  const { plan } = useStoreState(planner);
  const hasLine = plan.segments.length > 0;

  function applyEdit(edit: PlanEdit): void {
    onClose();
    planner.editPlan(edit);
  }

  async function confirmClearing(): Promise<void> {
    onClose();
    const isConfirmed = await prompts.showConfirmDialog({
      title: t('planner.clear.title'),
      message: t('planner.clear.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) planner.editPlan(clearPlan);
  }

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title={t('planner.menu.title')} onClose={onClose}>
      <ListSection>
        <ActionRow
          icon={mdiRayStartArrow}
          title={t('planner.startAtPosition')}
          onPress={() => closeAndRun(onStartAtPosition)}
        />
        {hasLine && !isLoop(plan) && (
          <ActionRow
            icon={mdiRestore}
            title={t('planner.menu.closeLoop')}
            onPress={() => applyEdit(closeLoop)}
          />
        )}
        {isLoop(plan) && (
          <ActionRow
            icon={mdiRayStartEnd}
            title={t('planner.menu.openLoop')}
            onPress={() => applyEdit(openLoop)}
          />
        )}
        {hasLine && (
          <ActionRow
            icon={mdiSwapVertical}
            title={t('planner.menu.reverse')}
            onPress={() => applyEdit(reversePlan)}
          />
        )}
        {plan.points.length > 0 && (
          <ActionRow
            isDestructive
            icon={mdiTrashCanOutline}
            title={t('planner.menu.clear')}
            onPress={() => void confirmClearing()}
          />
        )}
      </ListSection>
      <ListSection>
        <ActionRow icon={mdiLayersOutline} title={t('map.layers.title')} onPress={onOpenLayers} />
        <ActionRow
          icon={mdiCrosshairsGps}
          title={t('map.locate')}
          onPress={() => closeAndRun(onLocate)}
        />
      </ListSection>
      <AppText variant="detail" color="textMuted">
        {t('planner.hint.gestures')}
      </AppText>
    </Sheet>
  );
}
