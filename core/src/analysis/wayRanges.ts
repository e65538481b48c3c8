import { areOpposite } from '../junctions/pathGraph';
import type { MappedStretch } from '../map-matching/mappedStretches';
import type { MatchedPart, RouteMatch } from '../map-matching/matchRoute';
import { clampToRange } from '../math/clampToRange';
import type { Activity } from '../model/activity';
import type { SlicedTask } from '../tasks/slicedTask';
import { listNearbyHazards } from './nearbyHazards';
import {
  compareStarts,
  intersectRanges,
  listUncoveredRanges,
  type DistanceRange,
  type WayRange,
} from './ranges';
import { listSampleRanges, type SampleRange } from './sampleRanges';

/** A range is at least 1 m long, since both ends of a gate or ladder can project onto one point. */
const MIN_RANGE_M = 1;

/** The mapped ways under a route. All lists are in route order. */
export interface RouteWays {
  samples: SampleRange[];
  wayRanges: WayRange[];
  /** These cover all that `wayRanges` leave out. */
  unmappedSamples: SampleRange[];
}

/** Lists where the stretch enters each branch. A turnaround lies midway between two visits. */
function listEntries({ firstBranch, visits }: MappedStretch, startM: number) {
  const entries = [{ startM, branch: firstBranch }];
  for (const { distanceAlongM, incoming, outgoing } of visits) {
    const last = entries[entries.length - 1];
    if (areOpposite(last.branch, incoming)) {
      entries.push({ startM: (last.startM + distanceAlongM) / 2, branch: incoming });
    }
    entries.push({ startM: distanceAlongM, branch: outgoing });
  }
  return entries;
}

function listStretchRanges(stretch: MappedStretch, samples: SampleRange[]): WayRange[] {
  const stretchEndM = samples[stretch.lastSampleIndex].endM;
  const entries = listEntries(stretch, samples[stretch.firstSampleIndex].startM);
  let endM = entries[0].startM;
  return entries.map(({ branch }, index) => {
    const startM = endM;
    endM = clampToRange(
      entries.at(index + 1)?.startM ?? Infinity,
      startM + MIN_RANGE_M,
      stretchEndM,
    );
    return { startM, endM, branch };
  });
}

/** Lists the ranges of `parts` that lie on a mapped way, in route order. */
export function listMatchedRanges(parts: readonly MatchedPart[]): WayRange[] {
  return parts.flatMap((part) => {
    const samples = listSampleRanges(part);
    return part.stretches.flatMap((stretch) => listStretchRanges(stretch, samples));
  });
}

export function* listRouteWays(
  { routeIndex, tiles, parts }: RouteMatch,
  activity: Activity,
): SlicedTask<RouteWays> {
  const samples = parts.flatMap(listSampleRanges);
  const listSamplesOutside = (ranges: WayRange[]) =>
    intersectRanges(samples, listUncoveredRanges(ranges, routeIndex.totalDistanceM));
  const matchedRanges = listMatchedRanges(parts);
  const nearbyRanges = yield* listNearbyHazards(listSamplesOutside(matchedRanges), tiles, activity);
  const wayRanges = matchedRanges.concat(nearbyRanges).sort(compareStarts);
  return { samples, wayRanges, unmappedSamples: listSamplesOutside(wayRanges) };
}

export function clipWays(ways: RouteWays, range: DistanceRange): RouteWays {
  return {
    samples: intersectRanges(ways.samples, [range]),
    wayRanges: intersectRanges(ways.wayRanges, [range]),
    unmappedSamples: intersectRanges(ways.unmappedSamples, [range]),
  };
}
