import type { TourQuery } from '@forcella/core/api/tourQuery';
import { TOUR_PAGE_SIZE, type TourPage } from '@forcella/core/api/tours';
import {
  getSearchTerms,
  getSplitSpellings,
  getTermSubstring,
  getTypoPatterns,
} from '@forcella/core/tours/searchText';
import { createTourPage, parseCursor, type SortPosition } from '@forcella/core/tours/tourOrder';
import { localizeName, localizeTour } from '@forcella/core/tours/tourRecord';
import type { Database } from '../../database/database';
import { getPrefixCondition } from '../../database/prefixCondition';
import type { TourRepository } from '../tourRepository';
import { createSearchStatements } from './searchStatements';
import type { TourDocuments } from './writeTours';

type SearchRow = SortPosition & Pick<TourDocuments, 'summary'>;

/** Resolves to `term`, or to its corrections if no tour contains it. */
async function findSpellings(database: Database, term: string): Promise<string[]> {
  const { rowCount } = await database.query('SELECT FROM tour_words WHERE word LIKE $1 LIMIT 1', [
    `%${getTermSubstring(term)}%`,
  ]);
  if (rowCount) return [term];
  const { rows } = await database.query<{ spelling: string }>(
    `SELECT substr(word, 2, length(pattern)) AS spelling
     FROM unnest($1::text[]) pattern JOIN tour_words ON word LIKE ' ' || pattern || '%'
     UNION
     SELECT spelling FROM unnest($2::text[]) spelling
     JOIN tour_words ON word = ' ' || split_part(spelling, ' ', 1), LATERAL (
       SELECT FROM tour_words WHERE ${getPrefixCondition('word', "' ' || split_part(spelling, ' ', 2)")}
       ORDER BY word LIMIT 1
     ) second_word`,
    [getTypoPatterns(term), getSplitSpellings(term)],
  );
  return rows.map(({ spelling }) => spelling);
}

async function searchTours(database: Database, query: TourQuery): Promise<TourPage> {
  const { filters, language, cursor } = query;
  const spellingGroups: string[][] = [];
  for (const term of getSearchTerms(filters.text)) {
    const spellings = await findSpellings(database, term);
    if (spellings.length === 0) return createTourPage([]);
    spellingGroups.push(spellings);
  }

  const after = cursor ? parseCursor(cursor) : undefined;
  let rows: SearchRow[] = [];
  for (const statement of createSearchStatements({ filters, after, spellingGroups })) {
    ({ rows } = await database.query<SearchRow>(statement));
    if (rows.length > TOUR_PAGE_SIZE) break;
  }
  return createTourPage(
    rows.map(({ summary, ...position }) => ({
      ...position,
      tour: { ...summary, ...localizeName(summary, language) },
    })),
    filters.text,
  );
}

export function createDatabaseTourRepository(database: Database): TourRepository {
  return {
    searchTours: (query) => searchTours(database, query),
    async findTour(id, language) {
      const { rows } = await database.query<TourDocuments>(
        'SELECT summary, details FROM tours WHERE id = $1',
        [id],
      );
      const row = rows.at(0);
      return row && localizeTour({ ...row.summary, ...row.details }, language);
    },
  };
}
