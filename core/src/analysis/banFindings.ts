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

/** A legal way beside a banned one can branch off this much earlier, and join this much later. */
const REMATCH_MARGIN_M = 100;
/** A match keeps to the end of a legal way for up to this distance beyond it. */
const UNMATCHED_MARGIN_M = 40;
/** At a town's junction, fewer candidates can miss the street among its driveways. */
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
 * Lists bans and one-way streets, except where legal ways explain the line as well. A recording
 * cannot tell a street from its sidewalk, nor one carriageway from the other.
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
