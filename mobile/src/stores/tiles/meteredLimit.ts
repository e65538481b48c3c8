import type { StoredSummary } from '../routes/routeDocuments';

/** The tiles of 10 day hikes have about 10 MB. */
const MAX_LINE_COUNT = 10;
const MAX_LINE_LENGTH_M = 200_000;

/**
 * Selects the `lines` whose tiles may be downloaded without a request by the user: all of them, or
 * on a metered connection the first 10 of up to 200 km.
 */
export function selectAutomaticDownloads<Line extends { distanceM: number }>(
  lines: readonly Line[],
  isMetered: boolean,
): readonly Line[] {
  if (!isMetered) return lines;
  return lines.filter(({ distanceM }) => distanceM <= MAX_LINE_LENGTH_M).slice(0, MAX_LINE_COUNT);
}

export function sortByLatestUpdate(summaries: readonly StoredSummary[]): StoredSummary[] {
  return summaries.slice().sort((first, second) => second.updatedAtMs - first.updatedAtMs);
}
