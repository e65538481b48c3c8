import { foldWords } from '../tours/searchText';

/** Words for a kind of place and name particles, which the mapped name often lacks. */
const GENERIC_TERMS = new Set(
  foldWords(`
    alm alp alpe bahnhof berg burg gipfel haltestelle hütte joch parkplatz sankt sattel schloss see
    bus castle hut lake mount mountain parking pass peak refuge saint station stop summit the
    baita biv bivacco castello cima del della fermata lago malga monte parcheggio passo rif rifugio
    san santa stazione
  `),
);
/** An abbreviation or a particle such as "st" or "di", or a height such as "2359m". */
const GENERIC_TERM_PATTERN = /^(.{1,2}|\d+m?)$/;

function isGenericTerm(term: string): boolean {
  return GENERIC_TERMS.has(term) || GENERIC_TERM_PATTERN.test(term);
}

/**
 * Returns the spelling groups to search in order until one attempt has a match: all of them, then
 * those of the non-generic terms. `spellingGroups` has one entry per entry of `terms`.
 */
export function getSearchAttempts(terms: string[], spellingGroups: string[][]): string[][][] {
  const specificGroups = spellingGroups.filter((_, index) => !isGenericTerm(terms[index]));
  const attempts = [spellingGroups];
  if (specificGroups.length < spellingGroups.length) attempts.push(specificGroups);
  return attempts.filter((groups) => groups.length > 0 && groups.every(({ length }) => length > 0));
}
