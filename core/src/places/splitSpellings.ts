const MIN_PART_LENGTH = 2;

/** Returns `term` with one space inserted at each position: "dreischwestern" may be two words. */
export function getSplitSpellings(term: string): string[] {
  const spellings: string[] = [];
  if (/\d/.test(term)) return spellings;
  for (let index = MIN_PART_LENGTH; index <= term.length - MIN_PART_LENGTH; index++)
    spellings.push(`${term.slice(0, index)} ${term.slice(index)}`);
  return spellings;
}
