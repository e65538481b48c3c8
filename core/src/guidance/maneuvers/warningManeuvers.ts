import { GRADE_LEVELS } from '../../ways/difficulty';
import { getCoordinateAt, type RouteIndex } from '../route-index/routeIndex';
import type { HazardRange } from './hazardRanges';
import type { WarningManeuver } from './maneuver';

/** A hard section goes on across easier ground that is shorter than this. */
const MAX_INTERRUPTION_M = 300;

/** Warns at the start of each hard section, and again only where it gets harder. */
export function listWarningManeuvers(
  routeIndex: RouteIndex,
  ranges: HazardRange[],
): WarningManeuver[] {
  const sections: HazardRange[] = [];
  let openSections: HazardRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.startM - second.startM)) {
    const compareSeverity = ({ hazard }: HazardRange) =>
      GRADE_LEVELS[hazard] - GRADE_LEVELS[range.hazard];
    openSections = openSections.filter(({ endM }) => range.startM - endM <= MAX_INTERRUPTION_M);
    for (const section of openSections) {
      if (compareSeverity(section) <= 0) section.endM = range.endM;
    }
    if (openSections.every((section) => compareSeverity(section) < 0)) {
      openSections.push(range);
      sections.push(range);
    }
  }
  return sections.map(({ hazard, startM, endM }) => ({
    type: 'warning',
    distanceAlongM: startM,
    coordinate: getCoordinateAt(routeIndex, startM),
    hazard,
    lengthM: endM - startM,
  }));
}
