import { TILE_SETS } from '@forcella/core/api/tileSets';
import { getTileAddress } from '@forcella/core/geometry/tiles';
import type { AlternativeResult, Destination } from '@forcella/core/guidance/rerouting/alternative';
import type { Coordinate } from '@forcella/core/model/track';
import { findPlaceRecord } from '@forcella/core/places/foundPlace';
import { isOutOfSeason } from '@forcella/core/places/season';
import { decodePlaceTile } from '../tiles/placeTile';
import type { TileStore } from '../tiles/tileStore';

/** After 2000 ms, the season counts as unknown, so that a weak connection delays no escape. */
const PLACE_TILE_TIMEOUT_MS = 2000;

interface ShelterSearch {
  tileStore: Pick<TileStore, 'getTile'>;
  /** `YYYY-MM-DD`. */
  date: string;
  findShelter: (excludedShelters: readonly Coordinate[]) => Promise<AlternativeResult | undefined>;
}

async function loadOffSeason(
  { kind, name, coordinate }: Destination,
  { tileStore, date }: ShelterSearch,
): Promise<Destination['offSeason']> {
  if (!coordinate || name === null || kind === 'road') return undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const bytes = await Promise.race([
    tileStore.getTile('places', getTileAddress(coordinate, TILE_SETS.places.maxZoom)),
    new Promise<null>(
      (resolve) => (timer = setTimeout(() => resolve(null), PLACE_TILE_TIMEOUT_MS)),
    ),
  ]);
  clearTimeout(timer);
  const record = findPlaceRecord(decodePlaceTile(bytes), { ...coordinate, kind, name });
  if (!record?.season || !isOutOfSeason(record.season, date)) return undefined;
  if (record.hasWinterRoom === undefined) return 'unknownWinterRoom';
  return record.hasWinterRoom ? 'winterRoom' : 'noWinterRoom';
}

/**
 * Sets `offSeason` on the destination of `result`. A hut that is closed and has no winter room is
 * replaced by the next hut or shelter, if there is one.
 */
export async function applyShelterSeason(
  result: AlternativeResult,
  search: ShelterSearch,
  excludedShelters: readonly Coordinate[] = [],
): Promise<AlternativeResult> {
  if (result.status === 'failed' || !result.destination?.coordinate) return result;
  const offSeason = await loadOffSeason(result.destination, search);
  const nearest = { ...result, destination: { ...result.destination, offSeason } };
  if (offSeason !== 'noWinterRoom') return nearest;
  const closedHuts = [...excludedShelters, result.destination.coordinate];
  const candidate = await search.findShelter(closedHuts);
  if (!candidate) return nearest;
  const next = await applyShelterSeason(candidate, search, closedHuts);
  return next.status === 'failed' || next.destination?.offSeason === 'noWinterRoom'
    ? nearest
    : next;
}
