import type { Closure, TravelMode } from '@forcella/core/ways/way';
import { LRUCache } from 'lru-cache';
import { isDatedTime, isSeasonal, listClosedPeriods, type Period } from './conditions';
import { listValues, type Tags } from './tags';

/** From the most specific key to the most general. */
const ACCESS_KEYS: Record<TravelMode, string[]> = {
  foot: ['foot', 'access'],
  bike: ['bicycle', 'vehicle', 'access'],
};
const PERMIT = /^(yes|designated|official|permissive|destination)$/;
const BAN = /^(no|private|permit|military|dismount|use_sidepath|agricultural|forestry)$/;
/** As values of `access`, these stand for signs that close a road to vehicles only. */
const VEHICLE_BAN = /^(agricultural|forestry)$/;
const ALWAYS = '24/7';
/** By the values of `seasonal`. `conditions.ts` defines summer and winter. */
const SEASON_CONDITIONS = new Map([
  ['spring', 'Mar-May'],
  ['summer', 'summer'],
  ['autumn', 'Sep-Nov'],
  ['winter', 'winter'],
]);
const ICE_ROAD_MONTHS = 'Jan-Mar';

/** Evaluating a condition takes about 30 ms, and neighbouring ways share theirs. */
const periodCache = new LRUCache<string, Period[]>({
  max: 10_000,
  memoMethod(key) {
    const [ban, ...exceptions] = JSON.parse(key) as string[];
    return listClosedPeriods(ban, exceptions);
  },
});

interface Permission {
  isBanned: boolean;
  closures: Closure[];
}

/** Returns `undefined` for a value such as "unknown", which defers to the next more general key. */
function parseBan(text: string | undefined, key: string, mode: TravelMode): boolean | undefined {
  if (text === undefined) return undefined;
  const values = listValues(text);
  if (values.some((value) => PERMIT.test(value))) return false;
  const isForVehicles = key === 'access' && values.some((value) => VEHICLE_BAN.test(value));
  if (mode === 'foot' && isForVehicles) return undefined;
  return values.some((value) => BAN.test(value)) || undefined;
}

/** Splits a value such as "no @ (Nov-Apr); yes @ Su". */
function listClauses(text?: string) {
  if (!text) return [];
  return [...text.matchAll(/([^;@]+)@((?:\([^)]*\)|[^;])+)/g)].map(([, value, condition]) => ({
    // A season in which a way is discouraged protects wildlife.
    value: value.trim().replace('discouraged', 'no'),
    condition: condition.replace(/[()]/g, '').trim(),
  }));
}

/** Lists the only times at which a way exists or is open. With none, it always is. */
function listOpenTimes(tags: Tags): string[] {
  if (tags.opening_hours && !isDatedTime(tags.opening_hours)) return [tags.opening_hours];
  if (tags.ice_road === 'yes') return [ICE_ROAD_MONTHS];
  // There, `seasonal` tells when the fence stands or the stream flows.
  if (tags.barrier ?? tags.ford) return [];
  const seasons = tags.winter_road === 'yes' ? ['winter'] : listValues(tags.seasonal);
  return seasons.flatMap((season) => SEASON_CONDITIONS.get(season) ?? []);
}

/** Lists each condition under which `mode` is banned, followed by the exceptions to it. */
function listBans(tags: Tags, mode: TravelMode, isBannedByDefault: boolean): string[][] {
  const bans: string[][] = [];
  const exceptions: string[] = [];
  let isPermitted = false;
  for (const key of ACCESS_KEYS[mode]) {
    for (const { value, condition } of listClauses(tags[`${key}:conditional`]).reverse()) {
      const isBan = parseBan(value, key, mode);
      if (isBan === false) exceptions.push(condition);
      // Mappers add a closed season as `access:conditional`, and leave `foot=yes` as it was.
      if (isBan && (!isPermitted || isSeasonal(condition))) bans.push([condition, ...exceptions]);
    }
    if (isPermitted) continue;
    const isBanned = parseBan(tags[key], key, mode);
    if (isBanned ?? isBannedByDefault) return [...bans, [ALWAYS, ...exceptions]];
    if (isBanned === false) isPermitted = true;
  }
  const openTimes = listOpenTimes(tags);
  return openTimes.length > 0 ? [...bans, [ALWAYS, ...openTimes]] : bans;
}

/** Reads the access tags of a way or a barrier. Only the mode's own key lifts a default ban. */
export function parsePermission(
  tags: Tags,
  mode: TravelMode,
  isBannedByDefault: boolean,
): Permission {
  const periods = listBans(tags, mode, isBannedByDefault).flatMap((conditions) =>
    periodCache.memo(JSON.stringify(conditions)),
  );
  const isBanned = periods.some(
    ({ firstDay, lastDay, weekdays }) => firstDay === '01-01' && lastDay === '12-31' && !weekdays,
  );
  return { isBanned, closures: isBanned ? [] : periods.map((period) => ({ mode, ...period })) };
}
