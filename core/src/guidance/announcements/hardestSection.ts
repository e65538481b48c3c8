import { isHarder, type Hazard } from '../../analysis/hazard';
import type { HazardLabel } from '../maneuvers/maneuver';
import { getMatchedEndM, type GuidedRoute } from '../session/guidedRoute';
import type { HardestSection } from './announcement';

function isHarderLabel(label: HazardLabel, other: HazardLabel): boolean {
  if (label.hazard === other.hazard) return label.isForExperts && !other.isForExperts;
  return isHarder(label.hazard, other.hazard);
}

/**
 * Returns the first section of the hardest grade that is still ahead, if it is harder than
 * `announcedHazard`. Tiles arrive after the start, and can reveal a harder one at any time.
 */
export function findHardestSection(
  route: GuidedRoute,
  distanceAlongM: number,
  announcedHazard: Hazard | null,
): HardestSection | null {
  let hardest: HardestSection | null = null;
  for (const warning of route.warnings) {
    if (warning.type !== 'warning') continue;
    const { hazard, isForExperts } = warning;
    const distanceM = warning.distanceAlongM - distanceAlongM;
    if (distanceM + warning.lengthM <= 0) continue;
    if (hardest ? isHarderLabel(warning, hardest) : isHarder(hazard, announcedHazard))
      hardest = { type: 'hardestSection', hazard, isForExperts, distanceM: Math.max(0, distanceM) };
  }
  const endM = getMatchedEndM(route);
  if (!hardest || endM === route.routeIndex.totalDistanceM) return hardest;
  return { ...hardest, lookaheadM: endM - distanceAlongM };
}
