import { HAZARDS, type Hazard } from '../../junctions/junctionTile';
import type { MappedStretch } from '../map-matching/mappedStretches';
import { getCoordinateAt, type RouteIndex } from '../route-index/routeIndex';
import type { WarningManeuver } from './maneuver';

/** A hard section goes on across easier ground that is shorter than this. */
const MAX_INTERRUPTION_M = 300;

interface HazardRange {
  hazard: Hazard;
  startM: number;
  endM: number;
}

function listHazardRanges({ startM, endM, firstBranch, visits }: MappedStretch): HazardRange[] {
  const entries = [{ distanceAlongM: startM, outgoing: firstBranch }].concat(visits);
  return entries.flatMap(({ distanceAlongM, outgoing: { edge } }, index) =>
    edge.hazard
      ? {
          hazard: edge.hazard,
          startM: distanceAlongM,
          endM: entries.at(index + 1)?.distanceAlongM ?? endM,
        }
      : [],
  );
}

/** Warns at the start of each hard section, and again only where it gets harder. */
export function listWarningManeuvers(
  routeIndex: RouteIndex,
  stretches: MappedStretch[],
): WarningManeuver[] {
  const sections: HazardRange[] = [];
  let openSections: HazardRange[] = [];
  for (const range of stretches.flatMap(listHazardRanges)) {
    const compareSeverity = ({ hazard }: HazardRange) =>
      HAZARDS.indexOf(hazard) - HAZARDS.indexOf(range.hazard);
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
