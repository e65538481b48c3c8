import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import type { Coordinate } from '@forcella/core/model/track';
import { UNKNOWN_TERRAIN_COLOR } from '@forcella/core/terrain/overlayColors';
import type { IlluminatedSegment } from '@forcella/core/terrain/routeIllumination';
import { createFeatureSource } from '../../map/overlays/features';
import { createLineLayers, createTrackFeature } from '../../map/overlays/lineOverlay';
import type { MapOverlay } from '../../views/mapDescription';

/** Equal classes from no sun to full sun. They get lighter, so they read without color vision. */
export const SUNLIT_FRACTION_COLORS = ['#1E2A8A', '#8527A8', '#D6456C', '#F7821B', '#FFC800'];

function getFractionColor(sunlitFraction: number | null): string {
  if (sunlitFraction === null) return UNKNOWN_TERRAIN_COLOR;
  const classCount = SUNLIT_FRACTION_COLORS.length;
  return SUNLIT_FRACTION_COLORS[Math.min(classCount - 1, Math.floor(sunlitFraction * classCount))];
}

/** Joins adjoining segments of one color, because the map drops very short lines at low zooms. */
function joinByColor(segments: readonly IlluminatedSegment[]) {
  const runs: { color: string; line: Coordinate[] }[] = [];
  for (const { line, sunlitFraction } of segments) {
    const color = getFractionColor(sunlitFraction);
    const run = runs.at(-1);
    const runEnd = run?.line.at(-1);
    const isAdjoining = runEnd?.lat === line[0].lat && runEnd.lon === line[0].lon;
    if (isAdjoining && run?.color === color) line.slice(1).forEach((point) => run.line.push(point));
    else runs.push({ color, line: line.slice() });
  }
  return runs;
}

export function createSunlitOverlay(segments: readonly IlluminatedSegment[]): MapOverlay {
  const id = 'sunlit-fraction';
  return {
    id,
    source: createFeatureSource(
      joinByColor(segments).map(({ color, line }) => createTrackFeature(line, { color })),
    ),
    layers: createLineLayers(id, { 'line-color': ['get', 'color'] }),
    beforeLayerId: OVERLAY_SLOTS.lines,
  };
}
