import type { TourSummary } from '../api/tours';
import { findSpellings, foldWords } from './searchText';

const FULL_NAME_SCORE = Number.MAX_SAFE_INTEGER;

/** Returns the number of `terms` that `name` contains, or `FULL_NAME_SCORE` if they equal it. */
function getNameScore(name: string, terms: readonly string[]): number {
  if (terms.length === 0) return 0;
  const foldedName = foldWords(name).join(' ');
  if (foldedName === terms.join(' ')) return FULL_NAME_SCORE;
  return terms.filter((term) => findSpellings(term, ` ${foldedName}`).length > 0).length;
}

/**
 * Of two near duplicates, keeps the one whose name matches `queryText` better, or else the first.
 * A tour whose full name is `queryText` is always kept.
 */
export function omitNearDuplicates(tours: readonly TourSummary[], queryText = ''): TourSummary[] {
  const terms = foldWords(queryText);
  const candidates = tours
    .filter(({ duplicateIds }) => duplicateIds)
    .map((tour, index) => ({ tour, index, score: getNameScore(tour.name, terms) }))
    .sort((first, second) => second.score - first.score || first.index - second.index);
  const keptIds = new Set<string>();
  for (const { tour, score } of candidates) {
    const hasKeptDuplicate = tour.duplicateIds?.some((id) => keptIds.has(id));
    if (!hasKeptDuplicate || score === FULL_NAME_SCORE) keptIds.add(tour.id);
  }
  return tours.filter(({ id, duplicateIds }) => !duplicateIds || keptIds.has(id));
}
