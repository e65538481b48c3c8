import type { JunctionTile } from '../../junctions/junctionTile';
import { findFirstIndex } from '../../math/findFirstIndex';
import type { RouteIndex } from '../../route-index/routeIndex';
import { listVisits } from '../../route-index/visits';
import { estimateRemainingSec } from '../arrival/pace';
import type { Maneuver } from '../maneuvers/maneuver';
import { getFinishM } from '../progress/trip';
import type { GuidedRoute, Milestone } from './guidedRoute';
import type { Session } from './session';

const MAX_WATER_OFFSET_M = 50;

function convertToMilestones(maneuver: Maneuver): Milestone[] {
  if (maneuver.type !== 'landmark' && maneuver.type !== 'poi') return [];
  const { name, distanceAlongM } = maneuver;
  const kind = maneuver.type === 'poi' ? maneuver.category : maneuver.kind;
  return kind === 'peak' || kind === 'hut' || kind === 'water'
    ? [{ kind, name, distanceAlongM }]
    : [];
}

/** In route order. Mapped water has no maneuver, since a village has a fountain on every corner. */
export function listMilestones(
  routeIndex: RouteIndex,
  tiles: readonly JunctionTile[],
  maneuvers: readonly Maneuver[],
): Milestone[] {
  const sources = tiles
    .flatMap(({ landmarks }) => landmarks)
    .filter(({ kind }) => kind === 'water');
  return listVisits(routeIndex, sources, () => MAX_WATER_OFFSET_M)
    .map(({ point: { name }, pass: { distanceAlongM } }): Milestone => ({
      kind: 'water',
      name,
      distanceAlongM,
    }))
    .concat(maneuvers.flatMap(convertToMilestones))
    .sort((first, second) => first.distanceAlongM - second.distanceAlongM);
}

/** Returns `null` while the user is not following the route, and when none lies before the finish. */
export function findNextMilestone(
  { milestones, routeIndex, timeProfile }: GuidedRoute,
  { progress, pace }: Session,
): (Milestone & { distanceM: number; durationSec: number }) | null {
  if (progress.status !== 'onRoute') return null;
  const fromM = progress.distanceAlongM;
  const next = milestones.at(
    findFirstIndex(milestones, (milestone) => milestone.distanceAlongM > fromM),
  );
  if (!next || next.distanceAlongM > getFinishM(routeIndex, progress.trip)) return null;
  return {
    ...next,
    distanceM: next.distanceAlongM - fromM,
    durationSec: estimateRemainingSec(timeProfile, pace, fromM, next.distanceAlongM),
  };
}
