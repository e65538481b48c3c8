import { MAX_PLACE_COUNT } from '../api/places';
import { getDistanceM } from '../geometry/sphere';
import type { Coordinate } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { findSpellings, getSearchTerms, matchesSpellings } from '../tours/searchText';
import type { PlaceRecord } from './placeRecord';
import { getSearchAttempts } from './searchAttempts';

/** All in the unit of `importance`. */
const MATCH_SCORES = { wholeName: 60, nameStart: 25, wordStarts: 20, other: 0 };
const PENALTY_PER_DISTANCE_DOUBLING = 12;
/** The distance at which the penalty is one `PENALTY_PER_DISTANCE_DOUBLING`. */
const DISTANCE_SCALE_M = 5000;
const CANDIDATES_PER_SLICE = 500;

export type RankedFields = Pick<PlaceRecord, 'lat' | 'lon' | 'importance' | 'searchText'>;

function getNameScore(words: readonly string[], spellingGroups: readonly string[][]): number {
  const startsWord = (spellings: string[], word: string) =>
    spellings.some((spelling) => word.startsWith(spelling));
  if (!spellingGroups.every((spellings) => words.some((word) => startsWord(spellings, word))))
    return MATCH_SCORES.other;
  if (words.every((word) => spellingGroups.some((spellings) => spellings.includes(word))))
    return MATCH_SCORES.wholeName;
  return startsWord(spellingGroups[0], words[0]) ? MATCH_SCORES.nameStart : MATCH_SCORES.wordStarts;
}

function getScore(
  place: RankedFields,
  spellingGroups: readonly string[][],
  near?: Coordinate,
): number {
  const nameScores = place.searchText
    .slice(2, -2)
    .split(' | ')
    .map((name) => getNameScore(name.split(' '), spellingGroups));
  const doublingCount = near ? Math.log2(1 + getDistanceM(near, place) / DISTANCE_SCALE_M) : 0;
  return place.importance + Math.max(...nameScores) - PENALTY_PER_DISTANCE_DOUBLING * doublingCount;
}

/** Returns the best of `matches`, best first. `spellingGroups` must not be empty. */
export function rankPlaces<Match extends RankedFields>(
  matches: readonly Match[],
  spellingGroups: readonly string[][],
  near?: Coordinate,
): Match[] {
  const wordGroups = spellingGroups.map((group) =>
    group.flatMap((spelling) => spelling.split(' ')),
  );
  return matches
    .map((place) => ({ place, score: getScore(place, wordGroups, near) }))
    .sort(
      (first, second) =>
        second.score - first.score ||
        first.place.lat - second.place.lat ||
        first.place.lon - second.place.lon,
    )
    .slice(0, MAX_PLACE_COUNT)
    .map(({ place }) => place);
}

interface Batch<Candidate> {
  places: Candidate[];
  /** The joined `searchText` of all places in the batch. */
  searchText: string;
}

function* findBatchSpellings(term: string, batches: Batch<unknown>[]): SlicedTask<string[]> {
  if (batches.some(({ searchText }) => matchesSpellings(searchText, [[term]]))) return [term];
  const spellings = new Set<string>();
  for (const { searchText } of batches) {
    findSpellings(term, searchText).forEach((spelling) => spellings.add(spelling));
    yield 0;
  }
  return [...spellings];
}

function* searchBatches<Candidate extends RankedFields>(
  batches: Batch<Candidate>[],
  spellingGroups: readonly string[][],
  near?: Coordinate,
): SlicedTask<Candidate[]> {
  const isMatch = ({ searchText }: { searchText: string }) =>
    matchesSpellings(searchText, spellingGroups);
  let best: Candidate[] = [];
  for (const [index, batch] of batches.entries()) {
    yield index / batches.length;
    if (isMatch(batch))
      best = rankPlaces(best.concat(batch.places.filter(isMatch)), spellingGroups, near);
  }
  return best;
}

/** Searches in memory, with the catalog's text rules. Blank text finds nothing. */
export function* searchPlaces<Candidate extends RankedFields>(
  candidates: readonly Candidate[],
  text: string,
  near?: Coordinate,
): SlicedTask<Candidate[]> {
  const terms = getSearchTerms(text);
  if (terms.length === 0) return [];
  const batches: Batch<Candidate>[] = [];
  for (let start = 0; start < candidates.length; start += CANDIDATES_PER_SLICE) {
    const places = candidates.slice(start, start + CANDIDATES_PER_SLICE);
    batches.push({ places, searchText: places.map(({ searchText }) => searchText).join('') });
    yield 0;
  }
  const spellingGroups: string[][] = [];
  for (const term of terms) spellingGroups.push(yield* findBatchSpellings(term, batches));

  for (const attempt of getSearchAttempts(text, spellingGroups)) {
    const matches = yield* searchBatches(batches, attempt, near);
    if (matches.length > 0) return matches;
  }
  return [];
}
