export type Tags = Partial<Record<string, string>>;

/** Whether a tag such as `bridge=viaduct` or `ladder=3` says that the thing exists. */
export function isPresent(value: string | undefined): boolean {
  return value !== undefined && !/^(no|none|false)$/i.test(value);
}

/** Splits a list such as "Dirt; fine gravel" into values such as `fine_gravel`. */
export function listValues(text?: string): string[] {
  if (!text) return [];
  return text
    .toLowerCase()
    .split(/[;,/|]/)
    .map((value) => value.trim().replaceAll(' ', '_'));
}
