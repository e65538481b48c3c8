import { movePoint } from '@forcella/core/planner/editPlan';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import type { MapMarker } from '../../views/mapDescription';
import { listMarkedIndexes, type MarkerViewport } from './listMarkedIndexes';
import { PointMarker } from './PointMarker';

export function usePointMarkers(viewport: MarkerViewport | null): MapMarker[] {
  const { t } = useTranslation();
  const { planner } = useStores();
  const { plan, selectedPointIndex } = useStoreState(planner);

  return useMemo(
    () =>
      listMarkedIndexes(plan, selectedPointIndex, viewport).map((index): MapMarker => {
        const isSelected = index === selectedPointIndex;
        const laterPosition = index === plan.points.length - 1 ? 'end' : 'via';
        return {
          id: `plan-point-${index}`,
          coordinate: plan.points[index],
          content: (
            <PointMarker
              number={index + 1}
              position={index === 0 ? 'start' : laterPosition}
              isSelected={isSelected}
            />
          ),
          accessibilityLabel: t('planner.point.name', { number: index + 1 }),
          onPress: () => planner.selectPoint(isSelected ? null : index),
          onDragEnd: (coordinate) =>
            planner.editPlan((current, mode) => movePoint(current, index, coordinate, mode)),
        };
      }),
    [plan, viewport, selectedPointIndex, planner, t],
  );
}
