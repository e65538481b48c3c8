import { MAX_PLACE_COUNT } from '../api/places';
import { getDistanceM } from '../geometry/sphere';
import type { Coordinate } from '../model/track';
import { findSpellings, getSearchTerms, matchesSpellings } from '../tours/searchText';
import type { PlaceRecord } from './placeRecord';

/** All in the unit of `importance`. */
const MATCH_SCORES = { wholeName: 60, nameStart: 25, wordStarts: 20, other: 0 };
const PENALTY_PER_DISTANCE_DOUBLING = 12;
/** Within a walk's length, distance hardly counts. */
const DISTANCE_SCALE_M = 5000;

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
  return matches
    .map((place) => ({ place, score: getScore(place, spellingGroups, near) }))
    .sort(
      (first, second) =>
        second.score - first.score ||
        first.place.lat - second.place.lat ||
        first.place.lon - second.place.lon,
    )
    .slice(0, MAX_PLACE_COUNT)
    .map(({ place }) => place);
}

/** Searches in memory, with the catalog's text rules. Blank text finds nothing. */
export function searchPlaces<Candidate extends RankedFields>(
  candidates: readonly Candidate[],
  text: string,
  near?: Coordinate,
): Candidate[] {
  const allSearchText = candidates.map(({ searchText }) => searchText).join('');
  const spellingGroups = getSearchTerms(text).map((term) => findSpellings(term, allSearchText));
  if (spellingGroups.length === 0) return [];
  const matches = candidates.filter(({ searchText }) =>
    matchesSpellings(searchText, spellingGroups),
  );
  return rankPlaces(matches, spellingGroups, near);
}
