import { getCoveredFraction, mergeFootprints } from '../catalog/footprint';
import { isOnBicycle } from '../osm/assessDifficulty';
import type { ActivityRules } from './activityRules';
import type { Loop } from './rateLoop';
import type { Trailhead } from './trailheads';

/** How much of a tour may lie on the selected tours of its own activity, taken together. */
const MAX_COVERED_FRACTION = 0.6;
/** How much of both lines two tours may share: both on foot or by bike, or one of each. */
const MAX_SHARED_FRACTION = 0.5;
const MAX_MIXED_SHARED_FRACTION = 0.65;
/** These limits apply to each activity separately. */
const MAX_TOURS_PER_HIGHLIGHT = 2;
const MAX_TOURS_PER_TRAILHEAD = 3;

export interface Candidate extends Loop {
  id: string;
  rules: ActivityRules;
  trailhead: Trailhead;
  /** Whether the catalog already has a tour with this id. */
  isPublished: boolean;
}

function isNearDuplicate(first: Candidate, second: Candidate): boolean {
  const isMixed = isOnBicycle(first.rules.activity) !== isOnBicycle(second.rules.activity);
  const maxFraction = isMixed ? MAX_MIXED_SHARED_FRACTION : MAX_SHARED_FRACTION;
  return (
    getCoveredFraction(first.footprint, second.footprint) > maxFraction &&
    getCoveredFraction(second.footprint, first.footprint) > maxFraction
  );
}

function isDistinctCandidate(candidate: Candidate, selection: readonly Candidate[]): boolean {
  const siblings = selection.filter(({ rules }) => rules === candidate.rules);
  const countSharing = (key: 'highlight' | 'trailhead') =>
    siblings.filter((sibling) => sibling[key] === candidate[key]).length;
  return (
    countSharing('highlight') < MAX_TOURS_PER_HIGHLIGHT &&
    countSharing('trailhead') < MAX_TOURS_PER_TRAILHEAD &&
    !selection.some((other) => isNearDuplicate(candidate, other)) &&
    getCoveredFraction(
      candidate.footprint,
      mergeFootprints(siblings.map(({ footprint }) => footprint)),
    ) <= MAX_COVERED_FRACTION
  );
}

/**
 * Published candidates are kept, because users' ratings and downloads refer to their ids. Then each
 * activity adds its best distinct candidate, round-robin. `buildResult` rejects a candidate by
 * resolving to `undefined`.
 */
export async function selectCandidates<Result>(
  candidatesByActivity: readonly Candidate[][],
  buildResult: (candidate: Candidate) => Promise<Result | undefined>,
): Promise<Result[]> {
  const selection: Candidate[] = [];
  const results: Result[] = [];

  async function addCandidate(candidate: Candidate): Promise<boolean> {
    const result = await buildResult(candidate);
    if (result === undefined) return false;
    selection.push(candidate);
    results.push(result);
    return true;
  }

  for (const candidate of candidatesByActivity.flat()) {
    if (candidate.isPublished) await addCandidate(candidate);
  }
  const stacks = candidatesByActivity.map((candidates) =>
    candidates.toSorted((first, second) => first.score - second.score),
  );
  while (stacks.some(({ length }) => length > 0)) {
    for (const stack of stacks) {
      for (let candidate = stack.pop(); candidate; candidate = stack.pop()) {
        if (isDistinctCandidate(candidate, selection) && (await addCandidate(candidate))) break;
      }
    }
  }
  return results;
}
