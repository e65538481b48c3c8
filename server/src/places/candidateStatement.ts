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

function selectAround(
  { condition, bandDeg }: (typeof IMPORTANCE_TIERS)[number],
  lat: string,
  lon: string,
  lonScale: string,
): string {
  const band = getBandExpression(lat, bandDeg);
  const lonRadius = `${bandDeg} / ${lonScale}`;
  return `SELECT ${COLUMNS} FROM places WHERE ${condition}
    AND ${getBandExpression('lat', bandDeg)} IN (${band} - 1, ${band}, ${band} + 1)
    AND lon BETWEEN ${lon} - ${lonRadius} AND ${lon} + ${lonRadius}`;
}

/**
 * Selects the matches that can rank highest, at a cost that does not grow with their number. The
 * keys give every match of a rare text, and the whole names among those of a frequent one. The tiers
 * give the matches of a frequent text that are near or important.
 */
export function createCandidateStatement(
  spellingGroups: readonly string[][],
  near?: Coordinate,
): QueryConfig {
  const values: unknown[] = [];
  const bindValue = (value: unknown, type: string) => `$${values.push(value)}::${type}`;
  const spellings = spellingGroups.flat();
  const phrase = spellingGroups.map(([spelling]) => spelling).join(' ');
  const prefixes = [...new Set([phrase, ...spellings])];
  const keyCount = Math.min(MAX_KEY_COUNT, MAX_KEYS_PER_LETTER * phrase.length);
  const infixes = spellings.filter((spelling) => getTermSubstring(spelling) === spelling);
  const isMatch = spellingGroups
    .map((group) => group.map((spelling) => `%${getTermSubstring(spelling)}%`))
    .map((patterns) => `search_text LIKE ANY(${bindValue(patterns, 'text[]')})`)
    .join(' AND ');
  const isWholeName = `search_text LIKE ${bindValue(`%| ${phrase} |%`, 'text')}`;

  const sources = [`SELECT * FROM key_matches ORDER BY ${isWholeName} DESC, importance DESC`];
  if (near) {
    const [lat, lon, lonScale] = [near.lat, near.lon, Math.cos(near.lat * RADIANS_PER_DEGREE)].map(
      (value) => bindValue(value, 'float8'),
    );
    const distance = `point((lon - ${lon}) * ${lonScale}, lat) <-> point(0, ${lat})`;
    sources.push(
      `SELECT * FROM key_matches ORDER BY ${isWholeName} DESC, ${distance}`,
      ...IMPORTANCE_TIERS.map(
        (tier) => `${selectAround(tier, lat, lon, lonScale)} AND ${isMatch} ORDER BY ${distance}`,
      ),
    );
  } else {
    sources.push(
      `SELECT ${COLUMNS} FROM places WHERE ${IMPORTANCE_TIERS[0].condition} AND ${isMatch} ORDER BY importance DESC`,
    );
  }

  const text = `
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
    SELECT id, lat, lon, importance, search_text AS "searchText"
    FROM (${sources.map((source) => `(${source} LIMIT ${CANDIDATE_COUNT})`).join(' UNION ')}) candidates`;
  return { text, values };
}
