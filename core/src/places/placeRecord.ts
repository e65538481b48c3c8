import { z } from 'zod';
import { placeSchema, type Place } from '../api/places';
import type { Language } from '../model/language';
import { foldWords } from '../tours/searchText';

/** A capital has hundreds of names, and a row of a PostgreSQL index at most 2,700 bytes. */
const MAX_SEARCH_TEXT_CHARACTERS = 600;

/** `local` is the name on the signposts. A language is present where its name differs. */
const namesSchema = z.object({ local: z.string() }).catchall(z.string().optional());
export type PlaceNames = z.infer<typeof namesSchema>;

/** A place in every language. A place tile is a JSON array of these. */
export const placeRecordSchema = placeSchema.extend({
  name: namesSchema,
  settlement: namesSchema.optional(),
  /** From 0 to 100. */
  importance: z.number(),
  /** From `createPlaceSearchText`. */
  searchText: z.string(),
});
export type PlaceRecord = z.infer<typeof placeRecordSchema>;

/** Returns the folded names between bars, as in `| monte rosa | dufourspitze |`. */
export function createPlaceSearchText(names: readonly string[]): string {
  let searchText = '|';
  for (const name of new Set(names.map((text) => foldWords(text).join(' ')))) {
    if (name !== '' && searchText.length + name.length < MAX_SEARCH_TEXT_CHARACTERS)
      searchText += ` ${name} |`;
  }
  return searchText;
}

export function localizePlace(record: PlaceRecord, language: Language): Place {
  const selectName = (names: PlaceNames) => names[language] ?? names.local;
  const { name, settlement } = record;
  return placeSchema.parse({
    ...record,
    name: selectName(name),
    settlement: settlement && selectName(settlement),
  });
}
