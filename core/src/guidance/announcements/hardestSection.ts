import { isHarder, type Hazard } from '../../analysis/hazard';
import type { GuidedRoute } from '../session/guidedRoute';

export interface HardestSection {
  type: 'hardestSection';
  hazard: Hazard;
  /** From the user to the start of the section. */
  distanceM: number;
}

/**
 * Returns the first section of the hardest grade that is still ahead, if it is harder than
 * `announcedHazard`. Tiles arrive after the start, and can reveal a harder one at any time.
 */
export function findHardestSection(
  { warnings }: GuidedRoute,
  distanceAlongM: number,
  announcedHazard: Hazard | null,
): HardestSection | null {
  let hazardToExceed = announcedHazard;
  let hardest: HardestSection | null = null;
  for (const warning of warnings) {
    if (warning.type !== 'warning' || !isHarder(warning.hazard, hazardToExceed)) continue;
    const distanceM = warning.distanceAlongM - distanceAlongM;
    if (distanceM + warning.lengthM <= 0) continue;
    hazardToExceed = warning.hazard;
    hardest = { type: 'hardestSection', hazard: warning.hazard, distanceM: Math.max(0, distanceM) };
  }
  return hardest;
}
