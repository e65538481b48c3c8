import { RADIANS_PER_DEGREE } from '@forcella/core/geometry/angles';
import type { Coordinate } from '@forcella/core/model/track';
import { getTermSubstring } from '@forcella/core/tours/searchText';
import type { QueryConfig } from 'pg';
import { getPrefixCondition } from '../database/prefixCondition';
import { getBandExpression, IMPORTANCE_TIERS } from './placeTables';

/** The keys that one search reads by prefix. They are shared among its prefixes. */
const MAX_KEY_COUNT = 800;
/** One or two letters match far too much for further keys to help. */
const MAX_KEYS_PER_LETTER = 80;
/** For a term inside a word: the words per term, and the keys per word. */
const MAX_COMPOUND_COUNT = 12;
const MAX_KEYS_PER_COMPOUND = 10;
/** What each source passes on to the ranking. */
const CANDIDATE_COUNT = 30;

const COLUMNS = 'id, lat, lon, importance, search_text';
const RESULT_COLUMNS = 'id, lat, lon, importance, search_text AS "searchText"';

type BindValue = (value: unknown, type: string) => string;

interface Search {
  spellingGroups: readonly string[][];
  near?: Coordinate;
}

function createStatement(buildText: (bindValue: BindValue) => string): QueryConfig {
  const values: unknown[] = [];
  return { text: buildText((value, type) => `$${values.push(value)}::${type}`), values };
}

function buildMatchCondition({ spellingGroups }: Search, bindValue: BindValue): string {
  return spellingGroups
    .map((group) => group.map((spelling) => `%${getTermSubstring(spelling)}%`))
    .map((patterns) => `search_text LIKE ANY(${bindValue(patterns, 'text[]')})`)
    .join(' AND ');
}

function bindPosition(near: Coordinate, bindValue: BindValue) {
  const [lat, lon, lonScale] = [near.lat, near.lon, Math.cos(near.lat * RADIANS_PER_DEGREE)].map(
    (value) => bindValue(value, 'float8'),
  );
  const distance = `point((lon - ${lon}) * ${lonScale}, lat) <-> point(0, ${lat})`;
  return { lat, lon, lonScale, distance };
}

function buildTierQuery(
  search: Search,
  { condition, bandDeg }: (typeof IMPORTANCE_TIERS)[number],
  bindValue: BindValue,
): string {
  const matches = `SELECT ${RESULT_COLUMNS} FROM places
    WHERE ${condition} AND ${buildMatchCondition(search, bindValue)}`;
  if (!search.near) return `${matches} ORDER BY importance DESC LIMIT ${CANDIDATE_COUNT}`;
  const { lat, lon, lonScale, distance } = bindPosition(search.near, bindValue);
  const band = getBandExpression(lat, bandDeg);
  const lonRadius = `${bandDeg} / ${lonScale}`;
  return `${matches}
    AND ${getBandExpression('lat', bandDeg)} IN (${band} - 1, ${band}, ${band} + 1)
    AND lon BETWEEN ${lon} - ${lonRadius} AND ${lon} + ${lonRadius}
    ORDER BY ${distance} LIMIT ${CANDIDATE_COUNT}`;
}

function buildKeyQuery(search: Search, bindValue: BindValue): string {
  const { spellingGroups, near } = search;
  const spellings = spellingGroups.flat();
  const phrase = spellingGroups.map(([spelling]) => spelling).join(' ');
  const prefixes = [...new Set([phrase, ...spellings])];
  const keyCount = Math.min(MAX_KEY_COUNT, MAX_KEYS_PER_LETTER * phrase.length);
  const infixes = spellings.filter((spelling) => getTermSubstring(spelling) === spelling);
  const isMatch = buildMatchCondition(search, bindValue);
  const isWholeName = `search_text LIKE ${bindValue(`%| ${phrase} |%`, 'text')}`;
  const orders = ['importance DESC', ...(near ? [bindPosition(near, bindValue).distance] : [])];
  const selections = orders.map(
    (order) => `(SELECT ${RESULT_COLUMNS} FROM key_matches
      ORDER BY ${isWholeName} DESC, ${order} LIMIT ${CANDIDATE_COUNT})`,
  );

  return `
    WITH key_matches AS (
      SELECT found.* FROM unnest(${bindValue(prefixes, 'text[]')}) prefix, LATERAL (
        SELECT ${COLUMNS} FROM place_keys WHERE ${getPrefixCondition('key', 'prefix')}
        ORDER BY key, importance DESC LIMIT ${Math.ceil(keyCount / prefixes.length)}
      ) found WHERE ${isMatch}
      UNION
      SELECT found.* FROM unnest(${bindValue(infixes, 'text[]')}) infix, LATERAL (
        SELECT word FROM place_suffixes WHERE ${getPrefixCondition('suffix', 'infix')}
        ORDER BY suffix LIMIT ${Math.ceil((MAX_COMPOUND_COUNT * spellingGroups.length) / spellings.length)}
      ) compounds, LATERAL (
        -- "!" follows the space, so these are the keys whose first word is this one.
        SELECT ${COLUMNS} FROM place_keys WHERE key >= word AND key < word || '!'
        ORDER BY key, importance DESC LIMIT ${MAX_KEYS_PER_COMPOUND}
      ) found WHERE ${isMatch}
    )
    ${selections.join(' UNION ALL ')}`;
}

/**
 * Selects the matches that can rank highest, at a cost that does not grow with their number. The
 * keys give every match of a rare text, and the whole names among those of a frequent one. The tiers
 * give the matches of a frequent text that are near or important. The statements can run in
 * parallel, and their results overlap.
 */
export function createCandidateStatements(search: Search): QueryConfig[] {
  const tiers = search.near ? IMPORTANCE_TIERS : IMPORTANCE_TIERS.slice(0, 1);
  return [
    createStatement((bindValue) => buildKeyQuery(search, bindValue)),
    ...tiers.map((tier) => createStatement((bindValue) => buildTierQuery(search, tier, bindValue))),
  ];
}
