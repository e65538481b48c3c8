import { getDistanceM } from '@forcella/core/geometry/sphere';
import type { Coordinate } from '@forcella/core/model/track';
import { movePoint } from '@forcella/core/planner/editPlan';
import { isLoop, type Plan } from '@forcella/core/planner/plan';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import type { MapMarker } from '../../map/mapDescription';
import { PointMarker } from './PointMarker';

/** Each marker is a native view. The points furthest from the map's centre are only drawn as dots. */
const MAX_MARKER_COUNT = 30;

function listMarkedIndexes(plan: Plan, mapCenter: Coordinate | null): number[] {
  // A loop's end lies on its start, whose marker moves both.
  const points = isLoop(plan) ? plan.points.slice(0, -1) : plan.points;
  return points
    .map((point, index) => ({ index, distanceM: getDistanceM(point, mapCenter ?? point) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_MARKER_COUNT)
    .map(({ index }) => index)
    .sort((first, second) => first - second);
}

export function usePointMarkers(mapCenter: Coordinate | null): MapMarker[] {
  const { t } = useTranslation();
  const { planner } = useStores();
  const { plan, selectedPointIndex } = useStoreState(planner);
  const focus = selectedPointIndex === null ? mapCenter : plan.points[selectedPointIndex];
  const relevantCenter = plan.points.length > MAX_MARKER_COUNT ? focus : null;

  return useMemo(
    () =>
      listMarkedIndexes(plan, relevantCenter).map((index): MapMarker => {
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
    [plan, relevantCenter, selectedPointIndex, planner, t],
  );
}
