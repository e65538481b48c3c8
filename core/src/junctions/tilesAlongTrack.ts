import { TILE_SETS } from '../api/tileSets';
import { expandBounds } from '../geometry/bounds';
import { sampleTrack } from '../geometry/sampleTrack';
import { formatTileAddress, getTileRange, listTiles, type TileAddress } from '../geometry/tiles';
import { splitAtBreaks, type Track } from '../model/track';

const SAMPLE_SPACING_M = 100;
/** Covers the track between samples, its offset from the mapped path, and a junction's branches. */
const MARGIN_M = SAMPLE_SPACING_M + 75;

/** Lists the junction tiles that the maneuvers of `track` depend on, in the order of travel. */
export function listJunctionTiles(track: Track): TileAddress[] {
  const tiles = new Map<string, TileAddress>();
  for (const segment of splitAtBreaks(track)) {
    for (const { lat, lon } of sampleTrack(segment, SAMPLE_SPACING_M)) {
      const bounds = expandBounds([lon, lat, lon, lat], MARGIN_M);
      for (const tile of listTiles(getTileRange(bounds, TILE_SETS.junctions.maxZoom))) {
        tiles.set(formatTileAddress(tile), tile);
      }
    }
  }
  return Array.from(tiles.values());
}
