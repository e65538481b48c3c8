import { getDistanceM } from '../../geometry/sphere';
import type { FilteredFix } from '../../location/locationFilter';
import { clampToRange } from '../../math/clampToRange';
import { findMinimum } from '../../math/findMinimum';
import type { Coordinate } from '../../model/track';
import { findPasses, type Pass } from '../../route-index/projection';
import type { RouteIndex } from '../../route-index/routeIndex';
import { advanceCandidates, type Candidates, type Match } from './candidates';
import type { MatcherStep } from './costs';
import { isJump } from './overlap';
import { PARAMETERS } from './parameters';
import {
  confirmPosition,
  isMergeAhead,
  isUphillBackward,
  type ConfirmedPosition,
  type Entry,
  type Prior,
} from './prior';
import { slideMatch } from './slideMatch';

/** Decides where on the route the user is, and in which direction they travel. */
export interface Matcher {
  /** The result. `null` while the user is away from the line. */
  match: Match | null;
  /** Where the result last jumped to. From there the user has followed the route. */
  followedFromM: number;
  confirmed: ConfirmedPosition;
  /** Distance to the nearest part of the route. `Infinity` beyond the search radius. */
  offsetM: number;
  candidates: Candidates;
  /** The user's position when `candidates` were last advanced. */
  stepStart: Coordinate | null;
  lastFix: FilteredFix | null;
}

/** Creates a matcher that expects the user at or after `distanceAlongM`. */
export function createMatcher(distanceAlongM: number): Matcher {
  return {
    match: null,
    followedFromM: distanceAlongM,
    confirmed: { distanceAlongM, movedM: 0, meanOffsetM: PARAMETERS.proximityM },
    offsetM: Infinity,
    candidates: { matches: [], absence: { leftAtM: distanceAlongM, movedM: 0, costNats: 0 } },
    stepStart: null,
    lastFix: null,
  };
}

/** Discards all evidence, and expects the user at or after `distanceAlongM`. */
export function resetMatcher({ lastFix }: Matcher, distanceAlongM: number): Matcher {
  return { ...createMatcher(distanceAlongM), lastFix };
}

/** The mean position of a rest stands still, whereas its fixes would add up to steps. */
export function getPosition({ fix, motion }: FilteredFix): Coordinate {
  return motion.kind === 'resting' ? motion.center : fix;
}

/** Returns the nearest passes by offset, and those that continue `match`, however many are nearer. */
function limitPasses(passes: Pass[], match: Match | null): Pass[] {
  if (passes.length < 2) return passes;
  const matchedM = match?.pass.distanceAlongM ?? Infinity;
  return passes
    .sort((first, second) => first.offsetM - second.offsetM)
    .filter(
      ({ distanceAlongM }, index) =>
        index < PARAMETERS.maxPassCount ||
        Math.abs(distanceAlongM - matchedM) <= PARAMETERS.proximityM,
    );
}

function createStep(
  routeIndex: RouteIndex,
  matcher: Matcher,
  filteredFix: FilteredFix,
): MatcherStep {
  const to = getPosition(filteredFix);
  const from = matcher.stepStart ?? to;
  const lastFix = matcher.lastFix ?? filteredFix;
  const speedMps = Math.max(PARAMETERS.unobservedSpeedMps, lastFix.motion.speedMps);
  const lengthM = getDistanceM(from, to);
  return {
    from,
    to,
    lengthM,
    // Only the end of a long step is observed.
    evidenceM: clampToRange(lengthM, PARAMETERS.minStepM, PARAMETERS.searchRadiusM),
    accuracyM: filteredFix.fix.accuracyM,
    unobservedM: (filteredFix.timeSec - lastFix.timeSec) * speedMps,
    passes: limitPasses(findPasses(routeIndex, to, PARAMETERS.searchRadiusM), matcher.match),
  };
}

/** The previous result continues, unless another match is at the line and leads decisively. */
function selectMatch(matches: Match[], previous: Match | null): Match | null {
  const maxOffsetM = previous ? PARAMETERS.maxOverlapSeparationM : PARAMETERS.proximityM;
  return findMinimum(matches, ({ pass, direction, costNats }) => {
    const isContinuation =
      direction === previous?.direction &&
      !isJump(previous.pass.distanceAlongM, pass.distanceAlongM);
    if (isContinuation) return costNats;
    return pass.offsetM > maxOffsetM ? Infinity : costNats + PARAMETERS.decisiveNats;
  });
}

/** `glidedPasses` are those of the step while the user glides. */
function createPrior(
  routeIndex: RouteIndex,
  matcher: Matcher,
  entries: readonly Entry[],
  glidedPasses: Pass[] | null,
): Prior {
  const { match, candidates, confirmed } = matcher;
  const backward = candidates.matches.find(
    ({ direction, costNats }) => direction < 0 && costNats < PARAMETERS.turnNats,
  );
  const isMerging = backward !== undefined && isMergeAhead(routeIndex, confirmed, backward.pass);
  const forwardOnlyPasses =
    backward && glidedPasses?.filter((pass) => isUphillBackward(routeIndex, pass));
  return { entries, confirmed, direction: match?.direction ?? 1, isMerging, forwardOnlyPasses };
}

/** Applies a usable fix. */
export function updateMatcher(
  routeIndex: RouteIndex,
  previous: Matcher,
  filteredFix: FilteredFix,
  entries: readonly Entry[],
  isGliding: boolean,
): Matcher {
  const step = createStep(routeIndex, previous, filteredFix);
  const minStepM = Math.max(PARAMETERS.minStepM, step.accuracyM);
  const offsetM = step.passes.at(0)?.offsetM ?? Infinity;
  let { match, candidates, stepStart, followedFromM, confirmed } = previous;
  const isJoining = !match && offsetM <= PARAMETERS.proximityM;
  const isAfterGap = !previous.lastFix || isJump(0, step.unobservedM);
  const isStep = step.lengthM >= minStepM || isJoining || isAfterGap;
  if (isStep) {
    const prior = createPrior(routeIndex, previous, entries, isGliding ? step.passes : null);
    candidates = advanceCandidates(candidates, step, prior);
    confirmed = { ...confirmed, movedM: confirmed.movedM + step.lengthM };
    stepStart = step.to;
    match = selectMatch(candidates.matches, match);
  } else if (match) {
    match = slideMatch(candidates, match, step, filteredFix.motion.kind === 'resting');
  }
  if (match && isJump(previous.match?.pass.distanceAlongM ?? Infinity, match.pass.distanceAlongM)) {
    followedFromM = match.pass.distanceAlongM;
  }
  if (
    isStep &&
    match?.direction === 1 &&
    match.pass.distanceAlongM - followedFromM >= PARAMETERS.commitmentM
  ) {
    confirmed = confirmPosition(confirmed, match.pass);
  }
  return { match, followedFromM, confirmed, offsetM, candidates, stepStart, lastFix: filteredFix };
}
