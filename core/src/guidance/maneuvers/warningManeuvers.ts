import { MAX_INTERRUPTION_M } from '../../analysis/finding';
import { getHazard, isHarder } from '../../analysis/hazard';
import type { WayRange } from '../../analysis/ranges';
import type { RouteMatch } from '../../map-matching/matchRoute';
import type { Activity } from '../../model/activity';
import { getCoordinateAt } from '../../route-index/routeIndex';
import type { SlicedTask } from '../../tasks/slicedTask';
import { GRADE_LEVELS } from '../../ways/difficulty';
import { createLastExitFinder, type HazardSection } from './lastExit';
import type { Maneuver } from './maneuver';

/** A section begins with each hard stretch, and another within it only where it gets harder. */
function listHazardSections(wayRanges: WayRange[], activity: Activity): HazardSection[] {
  const sections: HazardSection[] = [];
  let openSections: HazardSection[] = [];
  for (const { startM, endM, branch } of wayRanges) {
    const hazard = getHazard(branch.edge.way, activity);
    if (!hazard) continue;
    const isForExperts = hazard === 'T3' && branch.edge.way.caiGrade === 'EE';
    openSections = openSections.filter((section) => startM - section.endM <= MAX_INTERRUPTION_M);
    for (const section of openSections) {
      if (!isHarder(section.hazard, hazard)) section.endM = endM;
      if (section.hazard === hazard) section.isForExperts ||= isForExperts;
    }
    if (openSections.every((section) => isHarder(hazard, section.hazard))) {
      const section = { hazard, isForExperts, startM, endM };
      openSections.push(section);
      sections.push(section);
    }
  }
  return sections;
}

/** Warns of each hard section, and marks the last junction before those of the hardest grade. */
export function* listWarningManeuvers(
  match: RouteMatch,
  wayRanges: WayRange[],
  activity: Activity,
): SlicedTask<Maneuver[]> {
  const sections = listHazardSections(wayRanges, activity);
  const maxLevel = sections.reduce((level, { hazard }) => Math.max(level, GRADE_LEVELS[hazard]), 0);
  const findLastExitM = createLastExitFinder(wayRanges, match.tiles, activity);
  const getPosition = (distanceAlongM: number) => ({
    distanceAlongM,
    coordinate: getCoordinateAt(match.routeIndex, distanceAlongM),
  });

  const maneuvers: Maneuver[] = [];
  for (const [index, section] of sections.entries()) {
    yield index / sections.length;
    const { startM, endM, ...label } = section;
    const exitM = GRADE_LEVELS[label.hazard] === maxLevel ? findLastExitM(section) : null;
    const isAtLastExit = exitM === startM;
    if (exitM !== null && !isAtLastExit) {
      maneuvers.push({ type: 'lastExit', ...getPosition(exitM), ...label });
    }
    const lengthM = endM - startM;
    maneuvers.push({ type: 'warning', ...getPosition(startM), ...label, lengthM, isAtLastExit });
  }
  return maneuvers;
}
