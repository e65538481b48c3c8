/** Returns the first numbered name that none of `regions` has. */
export function findUnusedName(
  regions: readonly { name: string }[],
  formatName: (number: number) => string,
): string {
  const names = new Set(regions.map(({ name }) => name));
  let number = 1;
  while (names.has(formatName(number))) number++;
  return formatName(number);
}
