import type { Coordinate } from '@forcella/core/model/track';
import { localizePlace, type PlaceRecord } from '@forcella/core/places/placeRecord';
import { rankPlaces, type RankedFields } from '@forcella/core/places/rankPlaces';
import { getSearchAttempts } from '@forcella/core/places/searchAttempts';
import {
  getSearchTerms,
  getSplitSpellings,
  getTermSubstring,
  getTypoPatterns,
} from '@forcella/core/tours/searchText';
import type { Database } from '../database/database';
import { getPrefixCondition } from '../database/prefixCondition';
import { createCandidateStatements } from './candidateStatements';
import type { PlaceRepository } from './placeRepository';

type Candidate = RankedFields & { id: number };

/** The letters of folded text, by script. */
const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'αβγδεζηθικλμνξοπρστυφχψω',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяђєѕіјљњћџґ',
];

const SUFFIX_INDEX = { table: 'place_suffixes', column: 'suffix' };
const KEY_INDEX = { table: 'place_keys', column: 'key' };

/** Resolves to those of `prefixes` that some value of `column` starts with. */
async function filterKnownPrefixes(
  database: Database,
  { table, column }: typeof KEY_INDEX,
  prefixes: string[],
): Promise<string[]> {
  const { rows } = await database.query<{ candidate: string }>(
    `SELECT candidate FROM unnest($1::text[]) candidate, LATERAL (
       SELECT FROM ${table} WHERE ${getPrefixCondition(column, 'candidate')} ORDER BY ${column} LIMIT 1
     ) found`,
    [prefixes],
  );
  return rows.map(({ candidate }) => candidate);
}

/** Resolves to `term`, or to its corrections if no place contains it. */
async function findSpellings(database: Database, term: string): Promise<string[]> {
  const patterns = getTypoPatterns(term);
  if (patterns.length === 0) return [term];
  if ((await filterKnownPrefixes(database, SUFFIX_INDEX, [getTermSubstring(term)])).length > 0)
    return [term];
  // A wildcard cannot use the index, whereas each letter in its position is one look-up.
  const letters = [...(ALPHABETS.find((alphabet) => alphabet.includes(term[0])) ?? '')];
  const candidates = patterns.flatMap((pattern) =>
    letters.map((letter) => ` ${pattern.replace('_', letter)}`),
  );
  const corrections = await Promise.all([
    filterKnownPrefixes(database, SUFFIX_INDEX, [...new Set(candidates)]),
    filterKnownPrefixes(database, KEY_INDEX, getSplitSpellings(term)),
  ]);
  return corrections.flat().map((correction) => correction.trim());
}

async function findCandidates(
  database: Database,
  spellingGroups: readonly string[][],
  near?: Coordinate,
): Promise<Candidate[]> {
  const results = await Promise.all(
    createCandidateStatements({ spellingGroups, near }).map((statement) =>
      database.query<Candidate>(statement),
    ),
  );
  const candidates = results.flatMap(({ rows }) => rows);
  return [...new Map(candidates.map((candidate) => [candidate.id, candidate])).values()];
}

export function createDatabasePlaceRepository(database: Database): PlaceRepository {
  return {
    async searchPlaces({ text, near, language }) {
      const terms = getSearchTerms(text);
      const spellingGroups = await Promise.all(terms.map((term) => findSpellings(database, term)));
      for (const attempt of getSearchAttempts(text, spellingGroups)) {
        const candidates = await findCandidates(database, attempt, near);
        if (candidates.length === 0) continue;
        const { rows } = await database.query<{ record: PlaceRecord }>(
          'SELECT record FROM places WHERE id = ANY($1) ORDER BY array_position($1, id)',
          [rankPlaces(candidates, attempt, near).map(({ id }) => id)],
        );
        return rows.map(({ record }) => localizePlace(record, language));
      }
      return [];
    },
  };
}
