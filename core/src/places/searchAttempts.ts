import { foldWords, getSearchTerms } from '../tours/searchText';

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
 * those of the non-generic terms, then both again for the text before the first comma, as in
 * "Malbun, Liechtenstein". `spellingGroups` has one entry per search term of `text`.
 */
export function getSearchAttempts(text: string, spellingGroups: string[][]): string[][][] {
  const terms = getSearchTerms(text);
  const termCounts = new Set([terms.length, getSearchTerms(text.split(',')[0]).length]);
  return [...termCounts]
    .flatMap((termCount) => {
      const groups = spellingGroups.slice(0, termCount);
      const specificGroups = groups.filter((_, index) => !isGenericTerm(terms[index]));
      return specificGroups.length < groups.length ? [groups, specificGroups] : [groups];
    })
    .filter((groups) => groups.length > 0 && groups.every(({ length }) => length > 0));
}
