import type { Coordinate } from '@forcella/core/model/track';
import { appendPoint, insertPoint, movePoint } from '@forcella/core/planner/editPlan';
import { type ReactNode, useMemo } from 'react';
import { useStores } from '../../context/AppContext';
import { useCurrentFix } from '../../hooks/usePosition';
import { useStoreState } from '../../hooks/useStoreState';
import { createCursorOverlay } from '../../map/overlays/cursorOverlay';
import { TrailMap } from '../../map/TrailMap';
import { usePositionOverlay } from '../../map/usePositionOverlay';
import type { CameraTarget, MapPress, MapViewport } from '../../views/mapDescription';
import { createPlanOverlays, PRESSABLE_LAYER_IDS } from './planOverlays';
import type { PlanAnalysis } from './usePlanAnalysis';
import { usePointMarkers } from './usePointMarkers';

interface PlanMapProps {
  camera: CameraTarget;
  analysis: PlanAnalysis;
  cursor: Coordinate | null;
  /** Height of the panel that covers the bottom of the map. */
  bottomInset: number;
  viewport: MapViewport | null;
  onViewportChanged: (viewport: MapViewport) => void;
  /** Set while a place card is open. A press then closes it and edits nothing. */
  onDismiss?: () => void;
  children: ReactNode;
}

export function PlanMap({
  camera,
  analysis,
  cursor,
  bottomInset,
  viewport,
  onViewportChanged,
  onDismiss,
  children,
}: PlanMapProps) {
  const { planner } = useStores();
  const { plan, selectedPointIndex } = useStoreState(planner);
  const markers = usePointMarkers(viewport);
  const [lineOverlay, pointOverlay] = useMemo(() => createPlanOverlays(plan), [plan]);
  const cursorOverlay = useMemo(() => createCursorOverlay(cursor), [cursor]);
  const overlays = [
    analysis.highlightOverlay,
    analysis.steepOverlay,
    lineOverlay,
    analysis.coloredLineOverlay,
    pointOverlay,
    usePositionOverlay(useCurrentFix()),
    cursorOverlay,
  ];

  function handlePress({ coordinate, featureProperties }: MapPress): void {
    const { pointIndex, segmentIndex } = featureProperties ?? {};
    if (typeof pointIndex === 'number') {
      planner.selectPoint(pointIndex);
    } else if (selectedPointIndex !== null) {
      planner.editPlan((current, mode) => movePoint(current, selectedPointIndex, coordinate, mode));
    } else if (typeof segmentIndex === 'number') {
      planner.editPlan((current) => insertPoint(current, segmentIndex, coordinate));
      planner.selectPoint(segmentIndex + 1);
    } else {
      planner.editPlan((current, mode) => appendPoint(current, coordinate, mode));
    }
  }

  return (
    <TrailMap
      camera={camera}
      overlays={overlays}
      markers={markers}
      isSlopeAllowed
      hasOfflineNotice
      bottomInset={bottomInset}
      pressableLayerIds={PRESSABLE_LAYER_IDS}
      onPress={onDismiss ?? handlePress}
      onViewportChanged={onViewportChanged}
    >
      {children}
    </TrailMap>
  );
}
