import { TILE_SETS } from '../api/tileSets';
import { containsCoordinate, expandBounds } from '../geometry/bounds';
import { densifyLine } from '../geometry/densifyLine';
import { getDistanceM } from '../geometry/sphere';
import { getTileRange, listTiles, type TileAddress } from '../geometry/tiles';
import type { Bounds } from '../model/bounds';
import type { Coordinate, Track } from '../model/track';
import { runToCompletion, type SlicedTask } from '../tasks/slicedTask';

/** A segment of more than 10 km is a transfer or an outlier, so no tile along it is listed. */
export const MAX_PATH_SEGMENT_M = 10_000;
/** Covers a track's offset from the mapped path, and the branches of a junction. */
export const JUNCTION_MARGIN_M = 75;
const SAMPLE_SPACING_M = 100;
/** At `SAMPLE_SPACING_M`, this limits the list to about the first 2,000 km of a track. */
const MAX_SAMPLE_COUNT = 20_000;

function getSampleBounds({ lat, lon }: Coordinate): Bounds {
  return expandBounds([lon, lat, lon, lat], SAMPLE_SPACING_M);
}

interface TrackSamples {
  /** Points whose sample bounds cover the track. */
  samples: Coordinate[];
  /** Whether `samples` has reached `MAX_SAMPLE_COUNT`, and so leaves out the end of the track. */
  isTruncated: boolean;
}

export function* sampleTrack(track: Track): SlicedTask<TrackSamples> {
  const samples: Coordinate[] = [];
  let lastBounds: Bounds | undefined;
  for (let index = 0; index < track.length && samples.length < MAX_SAMPLE_COUNT; index++) {
    const point = track[index];
    if (lastBounds && containsCoordinate(lastBounds, point)) continue;
    const isOnPath =
      index > 0 &&
      !point.isAfterBreak &&
      getDistanceM(track[index - 1], point) <= MAX_PATH_SEGMENT_M;
    if (isOnPath)
      samples.push(...densifyLine([track[index - 1], point], SAMPLE_SPACING_M).slice(1));
    else samples.push(point);
    lastBounds = getSampleBounds(point);
    yield index / track.length;
  }
  return { samples, isTruncated: samples.length >= MAX_SAMPLE_COUNT };
}

/** Lists the tiles that reach to within `marginM` of a sampled track, in the order of travel. */
export function* listTilesAlongSamples(
  { samples }: TrackSamples,
  zoom: number,
  marginM: number,
): SlicedTask<TileAddress[]> {
  const tilesByIndex = new Map<number, TileAddress>();
  const columnCount = 2 ** zoom;
  for (let index = 0; index < samples.length; index++) {
    const range = getTileRange(expandBounds(getSampleBounds(samples[index]), marginM), zoom);
    for (const tile of listTiles(range)) tilesByIndex.set(tile.y * columnCount + tile.x, tile);
    yield index / samples.length;
  }
  return Array.from(tilesByIndex.values());
}

export function* listTilesAlongTrack(
  track: Track,
  zoom: number,
  marginM: number,
): SlicedTask<TileAddress[]> {
  return yield* listTilesAlongSamples(yield* sampleTrack(track), zoom, marginM);
}

/** Lists the junction tiles that the maneuvers of `track` depend on, in the order of travel. */
export function listJunctionTiles(track: Track): TileAddress[] {
  return runToCompletion(
    listTilesAlongTrack(track, TILE_SETS.junctions.maxZoom, JUNCTION_MARGIN_M),
  );
}
