import type { PathEdge } from '../junctions/junctionTile';
import { createConnectionFinder } from '../map-matching/connectionFinder';
import type { RouteMatch } from '../map-matching/matchRoute';
import { isIllegal, matchSamples } from '../map-matching/matchSamples';
import { createPathNetwork } from '../map-matching/pathNetwork';
import type { RoutingProfile } from '../model/activity';
import { scaleProgress } from '../tasks/scaleProgress';
import type { SlicedTask } from '../tasks/slicedTask';
import { getAccess } from '../ways/access';
import { groupFindings, type Finding } from './finding';
import { expandRanges, intersectRanges } from './ranges';
import type { SampleRange } from './sampleRanges';
import type { RouteWays } from './wayRanges';

/**
 * An illegal range is rematched with 100 m on each side, where a parallel legal way can branch off.
 */
const REMATCH_MARGIN_M = 100;
/**
 * Samples up to 40 m beyond the end of a legal way still match it, so unmatched ranges grow by 40
 * m.
 */
const UNMATCHED_MARGIN_M = 40;
/**
 * With fewer than 12 candidates per sample, the driveways at a junction can displace the street.
 */
const MAX_POSITION_COUNT = 12;

function isBanned({ way }: PathEdge, profile: RoutingProfile): boolean {
  return getAccess(way, profile) === 'none';
}

/** Matches each of `windows` to legal ways alone, and returns the samples for which that fails. */
function* listSamplesOffLegalWays(
  windows: SampleRange[][],
  {
    tiles,
    matcher: {
      profile,
      network: { searchRadiusM },
    },
  }: RouteMatch,
): SlicedTask<SampleRange[]> {
  const legalTiles = tiles.map((tile) => ({
    ...tile,
    edges: tile.edges.filter((edge) => !isBanned(edge, profile)),
  }));
  const network = yield* scaleProgress(
    createPathNetwork(legalTiles, windows.flat(), searchRadiusM),
    0,
    0.5,
  );
  const matcher = {
    network,
    findConnection: createConnectionFinder(),
    profile,
    illegalStepCost: Infinity,
    maxPositionCount: MAX_POSITION_COUNT,
  };
  const getProgressFraction = (windowIndex: number) => 0.5 + (0.5 * windowIndex) / windows.length;
  const unmatchedSamples: SampleRange[][] = [];
  for (const [index, samples] of windows.entries()) {
    const matches = yield* scaleProgress(
      matchSamples(samples, matcher),
      getProgressFraction(index),
      getProgressFraction(index + 1),
    );
    unmatchedSamples.push(samples.filter((_, sampleIndex) => !matches[sampleIndex].position));
  }
  return unmatchedSamples.flat();
}

/**
 * Lists bans and one-way violations, except where the line also matches legal ways. GPS error
 * exceeds the distance between a street and its sidewalk, or between two carriageways.
 */
export function* listBanFindings(
  { samples, wayRanges }: RouteWays,
  match: RouteMatch,
): SlicedTask<Finding[]> {
  const { profile } = match.matcher;
  const illegalRanges = wayRanges.filter(({ branch }) => isIllegal(branch, profile));
  if (illegalRanges.length === 0) return [];
  const windows = expandRanges(illegalRanges, REMATCH_MARGIN_M).map((window) =>
    intersectRanges(samples, [window]),
  );
  const unmatchedSamples = yield* listSamplesOffLegalWays(windows, match);
  return groupFindings(
    intersectRanges(illegalRanges, expandRanges(unmatchedSamples, UNMATCHED_MARGIN_M)).map(
      (range) => ({
        subject: { kind: isBanned(range.branch.edge, profile) ? 'ban' : 'oneWay' },
        range,
      }),
    ),
  );
}
