import type { RouteAnalysis } from '@forcella/core/analysis/analyzeRoute';
import type { DistanceRange } from '@forcella/core/analysis/ranges';
import { getBounds } from '@forcella/core/geometry/bounds';
import type { Bounds } from '@forcella/core/model/bounds';
import { sliceRoute } from '@forcella/core/route-index/sliceRoute';
import { useMemo, useState } from 'react';
import { useIsPro } from '../../hooks/useProGate';
import { useRouteAnalysis, type AnalysisRequest } from '../../hooks/useRouteAnalysis';
import {
  createColoredLineOverlay,
  createHighlightOverlay,
} from '../../map/overlays/analysisOverlays';
import type { AnalysisResult } from '../../stores/analysis/watchRouteAnalysis';
import { listColoredRanges, type ColoredRange } from '../../styles/analysisColors';
import { useTheme } from '../../styles/useTheme';
import type { MapOverlay } from '../../views/mapDescription';

const NO_RANGES: readonly DistanceRange[] = [];

export interface AnalysisView {
  /** `null` while the analysis runs. */
  result: AnalysisResult | null;
  coloredRanges: readonly ColoredRange[];
  selectedRanges: readonly DistanceRange[];
  /** Selects the non-empty `ranges`, or clears the selection if they are selected already. */
  toggleRanges: (ranges: readonly DistanceRange[]) => void;
  /** Goes below the route's own line. */
  highlightOverlay: MapOverlay;
  /** Goes above the route's own line. */
  coloredLineOverlay: MapOverlay;
}

/**
 * Analyses a line for a screen with a map. `onSelectionChanged` receives the bounds of
 * what the user wants to see, or `null` for the whole line.
 */
export function useAnalysisView(
  request: AnalysisRequest,
  onSelectionChanged: (bounds: Bounds | null) => void,
): AnalysisView {
  const theme = useTheme();
  const isPro = useIsPro();
  const result = useRouteAnalysis(request);
  const analysis = result?.status === 'loaded' ? result.analysis : null;
  const [selection, setSelection] = useState<{
    analysis: RouteAnalysis;
    ranges: readonly DistanceRange[];
  }>();
  const selectedRanges = selection?.analysis === analysis ? selection.ranges : NO_RANGES;
  const routeIndex = analysis?.routeIndex;

  const coloredRanges = useMemo(
    () => (analysis && (isPro || !analysis.slopes) ? listColoredRanges(analysis, theme) : []),
    [analysis, isPro, theme],
  );
  const coloredLineOverlay = useMemo(
    () => createColoredLineOverlay(routeIndex, coloredRanges, theme),
    [routeIndex, coloredRanges, theme],
  );
  const highlightOverlay = useMemo(
    () => createHighlightOverlay(routeIndex, selectedRanges, theme),
    [routeIndex, selectedRanges, theme],
  );

  function toggleRanges(ranges: readonly DistanceRange[]): void {
    if (!analysis || ranges === selectedRanges) {
      setSelection(undefined);
      onSelectionChanged(null);
      return;
    }
    const points = ranges.flatMap(({ startM, endM }) =>
      sliceRoute(analysis.routeIndex, startM, endM),
    );
    setSelection({ analysis, ranges });
    onSelectionChanged(getBounds(points));
  }

  return {
    result,
    coloredRanges,
    selectedRanges,
    toggleRanges,
    highlightOverlay,
    coloredLineOverlay,
  };
}
