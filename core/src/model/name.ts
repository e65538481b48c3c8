import { MAX_NAME_LENGTH } from './route';

/** Cuts `text` after `maxLength` code points, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('');
}

/** Trims the name of a route or POI and cuts it to the limit. The result can be empty. */
export function normalizeName(name: string): string {
  return truncateText(name.trim(), MAX_NAME_LENGTH).trimEnd();
}
