import type { PathWay } from '@forcella/core/junctions/splitWays';
import type { RoutingProfile } from '@forcella/core/model/activity';
import { getCostFactor } from '@forcella/core/ways/cost';
import { isOffGround, type Way } from '@forcella/core/ways/way';
import { encodeCostFactor, getGraphTags } from './costing';
import type { Slope, SlopeSection } from './wayGradients';

function getSpeed(way: Way, profile: RoutingProfile, slopes: Slope[], sign: 1 | -1): number {
  let cost = 0;
  let totalM = 0;
  for (const { lengthM, gradient } of slopes) {
    cost += lengthM * getCostFactor(way, profile, isOffGround(way) ? 0 : sign * gradient);
    totalM += lengthM;
  }
  return encodeCostFactor(totalM > 0 ? cost / totalM : 1, profile);
}

/** Cuts a way where its cost changes. Returns nothing if the profile can never use it. */
export function listGraphWays(
  { way, nodes }: PathWay,
  sections: readonly SlopeSection[],
  profile: RoutingProfile,
) {
  return sections
    .map(({ slopes, endNodeIndex }) => ({
      endNodeIndex,
      forward: getSpeed(way, profile, slopes, 1),
      backward: getSpeed(way, profile, slopes, -1),
    }))
    .filter(({ forward, backward }, index, all) => {
      const next = all.at(index + 1);
      return next?.forward !== forward || next.backward !== backward;
    })
    .map(({ endNodeIndex, ...speeds }, index, all) => ({
      tags: getGraphTags(way, profile, speeds),
      nodes: nodes.slice(index > 0 ? all[index - 1].endNodeIndex : 0, endNodeIndex + 1),
    }))
    .filter(({ tags }) => tags.auto_forward || tags.auto_backward);
}
