// Map matching with a hidden Markov model. Costs are negative log-likelihoods.
import { getDistanceM } from '../geometry/sphere';
import type { Branch } from '../junctions/pathGraph';
import type { RoutingProfile } from '../model/activity';
import type { Coordinate } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { getAccess } from '../ways/access';
import type { ConnectionFinder } from './connectionFinder';
import { findEdgePositions, type EdgePosition, type PathNetwork } from './pathNetwork';

/** Standard deviation of a track's offset from the path that it follows. */
const OFFSET_DEVIATION_M = 7;
/** Typical difference between the distances of two samples in a straight line and along the path. */
const DETOUR_SCALE_M = 5;
/** Following no mapped path costs as much as following one at this offset. */
const UNMAPPED_OFFSET_M = 22;
/**
 * Cost of joining or leaving the mapped paths. It exceeds what a match gains at a mere crossing.
 */
const SWITCH_COST = 12;
/** The beam width: states whose cost exceeds the lowest by more than this are pruned. */
const MAX_TRAILING_COST = 2 * SWITCH_COST;
const SAMPLES_PER_SLICE = 100;

export interface SampleMatcher {
  network: PathNetwork;
  findConnection: ConnectionFinder;
  profile: RoutingProfile;
  /** Cost of a step on a way that `profile` may not take in that direction. */
  illegalStepCost: number;
  /** Limits the candidates of a sample, whose cost is quadratic. */
  maxPositionCount: number;
}

export interface SampleMatch {
  /** `null` where the route follows no mapped path. */
  position: EdgePosition | null;
  /** The way from the previous sample's position. */
  branches: Branch[];
}

interface MatchState extends SampleMatch {
  cost: number;
  previous: MatchState | null;
}

function getOffsetCost(offsetM: number): number {
  return (offsetM * offsetM) / (2 * OFFSET_DEVIATION_M * OFFSET_DEVIATION_M);
}

export function isIllegal({ edge, isForward }: Branch, profile: RoutingProfile): boolean {
  const access = getAccess(edge.way, profile);
  return access === 'none' || access === (isForward ? 'backward' : 'forward');
}

/** `branches` lead from `from` to `to`, and are empty if both lie on one edge. */
function isIllegalStep(
  from: EdgePosition,
  to: EdgePosition,
  branches: Branch[],
  profile: RoutingProfile,
): boolean {
  if (branches.length > 0) return branches.some((branch) => isIllegal(branch, profile));
  return isIllegal(to.pair[to.distanceM < from.distanceM ? 1 : 0], profile);
}

/** `previousStates` must be sorted by cost. */
function reachPosition(
  previousStates: MatchState[],
  position: EdgePosition | null,
  stepM: number,
  { findConnection, profile, illegalStepCost }: SampleMatcher,
): MatchState {
  const cost = previousStates.length > 0 ? Infinity : 0;
  const state: MatchState = { position, branches: [], cost, previous: null };
  for (let index = 0; index < previousStates.length; index++) {
    const previous = previousStates[index];
    if (previous.cost >= state.cost) break;
    let transitionCost = previous.position === position ? 0 : SWITCH_COST;
    let branches: Branch[] = [];
    if (previous.position && position) {
      const connection = findConnection(previous.position, position);
      if (!connection) continue;
      transitionCost = Math.abs(connection.lengthM - stepM) / DETOUR_SCALE_M;
      branches = connection.branches;
      if (isIllegalStep(previous.position, position, branches, profile))
        transitionCost += illegalStepCost;
    }
    if (previous.cost + transitionCost >= state.cost) continue;
    state.cost = previous.cost + transitionCost;
    state.previous = previous;
    state.branches = branches;
  }
  state.cost += getOffsetCost(position ? position.offsetM : UNMAPPED_OFFSET_M);
  return state;
}

function advanceStates(
  previousStates: MatchState[],
  sample: Coordinate,
  stepM: number,
  matcher: SampleMatcher,
): MatchState[] {
  const positions = findEdgePositions(matcher.network, sample);
  const states = [reachPosition(previousStates, null, stepM, matcher)];
  for (let index = 0; index < positions.length && index < matcher.maxPositionCount; index++) {
    states.push(reachPosition(previousStates, positions[index], stepM, matcher));
  }
  states.sort((first, second) => first.cost - second.cost);
  while (states[states.length - 1].cost > states[0].cost + MAX_TRAILING_COST) states.pop();
  return states;
}

/** Returns the most likely position of each sample on the mapped paths (Viterbi algorithm). */
export function* matchSamples(
  samples: readonly Coordinate[],
  matcher: SampleMatcher,
): SlicedTask<SampleMatch[]> {
  let states: MatchState[] = [];
  for (let index = 0; index < samples.length; index++) {
    if (index % SAMPLES_PER_SLICE === 0) yield index / samples.length;
    const stepM = index > 0 ? getDistanceM(samples[index - 1], samples[index]) : 0;
    states = advanceStates(states, samples[index], stepM, matcher);
  }
  const matches: SampleMatch[] = [];
  for (let state: MatchState | null = states[0]; state; state = state.previous) matches.push(state);
  return matches.reverse();
}
