import { getDistanceM } from '../../geometry/sphere';
import type { Coordinate, Track } from '../../model/track';
import type { PathQuery } from '../../routing/pathQuery';
import type { TileGraph } from '../../routing/tileGraph';
import type { TileTask } from '../../routing/tileTask';
import type { SlicedTask } from '../../tasks/slicedTask';
import { INITIAL_PACE } from '../arrival/pace';
import { PARAMETERS } from '../progress/parameters';
import { getSnappedPosition } from '../progress/progressState';
import { measureAlternative, type AlternativeKind, type AlternativeResult } from './alternative';
import { getAnchorM } from './findConnector';
import { findClosureAhead, findDetour, type ReportedClosure } from './findDetour';
import {
  findTrackToWay,
  findWayToPoint,
  findWayToRoad,
  findWayToShelter,
  matchOwnTrack,
  type EscapeResult,
} from './findEscape';
import { getActiveLeg, type ReroutedGuidance } from './reroutingState';
import { retraceTrack } from './retraceTrack';
import { createSearchRules, type TravelOptions } from './searchRules';

/** Huts and car parks are wide, so their centres lie 60 m from a way. */
const MAX_OFFSET_M = 60;
const MAX_DETOUR_DISTANCE_M = 20_000;
/** The search for a shelter comes last, since it takes longest where there is none. */
const SEARCH_ORDER: AlternativeKind[] = ['retrace', 'detour', 'start', 'road', 'shelter'];

export interface AlternativeRequest {
  position: Coordinate;
  travelOptions: TravelOptions;
  /** From the start of the outing. */
  recordedTrack: Track;
  /** `null` in a plain recording. */
  guidance: ReroutedGuidance | null;
  /** The `coordinate` of each destination that the search for a shelter skips. */
  excludedShelters?: readonly Coordinate[];
}

/** Only a user who follows the route or a connector has a path ahead that they can report. */
export function isFollowingLine(guidance: ReroutedGuidance): boolean {
  return getActiveLeg(guidance).session.progress.status === 'onRoute';
}

export function findReportedClosure(guidance: ReroutedGuidance): SlicedTask<ReportedClosure> {
  const { route, session } = getActiveLeg(guidance);
  return findClosureAhead(route, session.progress.distanceAlongM);
}

function* findDetourLine(
  graph: TileGraph,
  query: PathQuery,
  { guidance, travelOptions }: AlternativeRequest,
): TileTask<EscapeResult> {
  if (!guidance || !isFollowingLine(guidance)) return { status: 'failed', reason: 'offPath' };
  const closure = yield* findReportedClosure(guidance);
  const {
    route,
    session: { progress },
    rerouting,
  } = guidance;
  // The fix itself may lie beyond the start of the closure.
  const from = getSnappedPosition(getActiveLeg(guidance).session.progress) ?? query.from;
  return yield* findDetour(
    graph,
    {
      ...query,
      from,
      maxOffsetM: PARAMETERS.proximityM,
      maxDistanceM: MAX_DETOUR_DISTANCE_M,
      blockedLines: [...travelOptions.blockedLines, closure.line],
    },
    { route, progress, openFromM: rerouting ? getAnchorM(progress) : closure.endM },
  );
}

/** After a pause of the recording, the way back begins with a gap. */
function startAt({ lat, lon }: Coordinate, track: Track): Track {
  const first = track.at(0);
  if (!first) return [{ lat, lon }];
  if (getDistanceM({ lat, lon }, first) <= PARAMETERS.offRouteDistanceM) return track;
  const gap: Track = [
    { lat, lon },
    { ...first, isAfterBreak: true },
  ];
  return gap.concat(track.slice(1));
}

/** Searches for each of `kinds` on one graph, and reports each result as soon as it is known. */
export function* findAlternatives(
  graph: TileGraph,
  request: AlternativeRequest,
  kinds: readonly AlternativeKind[],
  onResult: (kind: AlternativeKind, result: AlternativeResult) => void,
): TileTask<void> {
  const { position, travelOptions, recordedTrack, guidance } = request;
  const { activity } = travelOptions;
  const rules = createSearchRules(travelOptions, guidance?.route.wayRanges ?? []);
  const query = { ...rules, from: position, maxOffsetM: MAX_OFFSET_M };
  const retracedTrack = startAt(position, yield* retraceTrack(recordedTrack));
  let trackToWay: Track | undefined;

  function* findEscape(
    search: (graph: TileGraph, query: PathQuery) => TileTask<EscapeResult>,
  ): TileTask<EscapeResult> {
    trackToWay ??= yield* findTrackToWay(graph, query, retracedTrack);
    const escape = yield* search(graph, { ...query, from: trackToWay.at(-1) ?? position });
    if (escape.status === 'failed' || trackToWay.length === 0) return escape;
    const lead = yield* matchOwnTrack(graph, trackToWay, activity);
    return {
      ...escape,
      ...lead,
      track: lead.track.concat(escape.track),
      ways: lead.ways.concat(escape.ways),
    };
  }

  const searches: Record<AlternativeKind, () => TileTask<EscapeResult>> = {
    retrace: () => matchOwnTrack(graph, retracedTrack, activity),
    detour: () => findDetourLine(graph, query, request),
    start: () => findEscape((...args) => findWayToPoint(...args, recordedTrack.at(0) ?? position)),
    road: () => findEscape(findWayToRoad),
    shelter: () => findEscape((...args) => findWayToShelter(...args, request.excludedShelters)),
  };
  const pace = guidance?.session.pace ?? INITIAL_PACE;
  const closure =
    guidance && isFollowingLine(guidance) ? yield* findReportedClosure(guidance) : null;
  for (const kind of SEARCH_ORDER.filter((other) => kinds.includes(other))) {
    const line = yield* searches[kind]();
    // A detour avoids the path ahead already, and no closure changes the user's own track.
    const pathAhead = closure && kind !== 'retrace' && kind !== 'detour' ? closure.line : null;
    onResult(
      kind,
      line.status === 'found' ? yield* measureAlternative(line, activity, pace, pathAhead) : line,
    );
  }
}
