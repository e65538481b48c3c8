import type { TourSummary } from '../api/tours';
import type { LocalizedText } from './tourRecord';

/** From this length on, a term also matches inside a compound word and may hold a typo. */
const MIN_LONG_TERM_LENGTH = 4;
/** The length of the shorter word, when a term is split into two. */
const MIN_SPLIT_WORD_LENGTH = 2;
/** Further terms are ignored, which bounds the cost of a search. */
const MAX_TERM_COUNT = 8;
/** Folding removes this letter pair from every search text. */
const UNMATCHED_TERM = 'ue';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'a',
  œ: 'o',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

/** Splits `text` into words without case or accents. "Hütte", "Huette" and "hutte" are equal. */
export function foldWords(text: string): string[] {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/([aou])e+/g, '$1')
    // Latin, Greek and Cyrillic: the scripts of Europe.
    .match(/[a-z0-9\u0370-\u04ff]+/g);
  return [...new Set(words)];
}

type SearchedFields = Pick<TourSummary, 'routeNumber' | 'startName' | 'highlights' | 'keywords'> & {
  name: string | LocalizedText;
};

/** Returns the folded words that find a tour, each after a space. */
export function createSearchText(fields: SearchedFields): string {
  const { name, routeNumber = '', startName = '', highlights, keywords = [] } = fields;
  const names = typeof name === 'string' ? [name] : Object.values(name);
  const texts = [...names, routeNumber, startName, ...highlights, ...keywords];
  return ` ${foldWords(texts.join(' ')).join(' ')}`;
}

/** Blank text does not filter. Other text without a word, such as "%", finds nothing. */
export function getSearchTerms(text = ''): string[] {
  const terms = foldWords(text).slice(0, MAX_TERM_COUNT);
  return terms.length === 0 && text.trim() !== '' ? [UNMATCHED_TERM] : terms;
}

/** Returns what a search text must contain to match `term`. */
export function getTermSubstring(term: string): string {
  return term.length >= MIN_LONG_TERM_LENGTH ? term : ` ${term}`;
}

/**
 * Returns the word prefixes that are one typo from `term`: a wrong, missing, extra or transposed
 * letter. `_` stands for any letter, as in SQL's LIKE. Short terms and numbers have none.
 */
export function getTypoPatterns(term: string): string[] {
  if (term.length < MIN_LONG_TERM_LENGTH || /\d/.test(term)) return [];
  const patterns = [...term].flatMap((letter, index) => {
    const before = term.slice(0, index);
    const after = term.slice(index + 1);
    return [
      `${before}_${after}`,
      `${before}_${letter}${after}`,
      `${before}${after}`,
      `${before}${after.slice(0, 1)}${letter}${after.slice(1)}`,
    ];
  });
  return [...new Set(patterns)].filter((pattern) => pattern.length >= MIN_LONG_TERM_LENGTH);
}

/** Returns `term` with one space inserted at each position: "dreischwestern" may be two words. */
export function getSplitSpellings(term: string): string[] {
  const spellings: string[] = [];
  if (/\d/.test(term)) return spellings;
  for (let index = MIN_SPLIT_WORD_LENGTH; index <= term.length - MIN_SPLIT_WORD_LENGTH; index++)
    spellings.push(`${term.slice(0, index)} ${term.slice(index)}`);
  return spellings;
}

/** Returns `term`, or its corrections if `allSearchText` lacks it. Folded terms are safe in a RegExp. */
export function findSpellings(term: string, allSearchText: string): string[] {
  if (allSearchText.includes(getTermSubstring(term))) return [term];
  const matches = [...getTypoPatterns(term), ...getSplitSpellings(term)].flatMap(
    (pattern) => allSearchText.match(new RegExp(` ${pattern.replace('_', '\\S')}`, 'g')) ?? [],
  );
  return [...new Set(matches)].map((match) => match.trim());
}

/** Whether `searchText` contains one spelling of each group. */
export function matchesSpellings(searchText: string, spellingGroups: readonly string[][]): boolean {
  return spellingGroups.every((spellings) =>
    spellings.some((spelling) => searchText.includes(getTermSubstring(spelling))),
  );
}
