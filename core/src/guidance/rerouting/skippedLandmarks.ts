import type { DistanceRange } from '../../analysis/ranges';
import type { GuidedRoute } from '../session/guidedRoute';

/** A landmark within 50 m of the end of a skipped range is still visited. */
const VISIT_MARGIN_M = 50;

/** Names the summits and huts that lie in `ranges` and nowhere else after the first one's start. */
export function listSkippedLandmarks(
  { maneuvers }: GuidedRoute,
  ranges: readonly DistanceRange[],
): string[] {
  const skippedNames = new Set<string>();
  const visitedNames = new Set<string>();
  for (const maneuver of maneuvers) {
    if (maneuver.type !== 'landmark' || maneuver.kind === 'saddle') continue;
    const { distanceAlongM, name } = maneuver;
    const isSkipped = ranges.some(
      ({ startM, endM }) => distanceAlongM > startM && distanceAlongM < endM - VISIT_MARGIN_M,
    );
    if (isSkipped) skippedNames.add(name);
    else if (distanceAlongM > ranges[0].startM) visitedNames.add(name);
  }
  return Array.from(skippedNames).filter((name) => !visitedNames.has(name));
}
