import type { Track, TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';

function getOffsetM(track: Track, terrain: Track, index: number): number | undefined {
  const ownElevationM = track[index]?.ele;
  const terrainElevationM = terrain[index]?.ele;
  if (ownElevationM === undefined || terrainElevationM === undefined) return undefined;
  return ownElevationM - terrainElevationM;
}

/** Clears the elevation on both sides of each gap, so that a height source also samples there. */
export function widenElevationGaps(track: Track): Track {
  const isInGap = (index: number) => index in track && track[index].ele === undefined;
  return track.map((point, index) =>
    point.ele !== undefined && (isInGap(index - 1) || isInGap(index + 1))
      ? { lat: point.lat, lon: point.lon }
      : point,
  );
}

/**
 * Fills the gaps of `track` from `terrain`, which is its widened copy with terrain heights. A
 * device's altitude can be tens of metres off the terrain, so each gap is shifted to meet the
 * points beside it: a step there would count as ascent. Returns `track` if nothing was added.
 */
export function* fillElevationGaps(track: Track, terrain: Track): SlicedTask<Track> {
  let points: TrackPoint[] | undefined;
  for (let start = 0, end = 0; start < track.length; start = ++end) {
    while (end < track.length && track[end].ele === undefined) end++;
    if (end === start) continue;
    const startOffsetM =
      getOffsetM(track, terrain, start - 1) ?? getOffsetM(track, terrain, end) ?? 0;
    const endOffsetM = getOffsetM(track, terrain, end) ?? startOffsetM;
    for (let index = start; index < end; index++) {
      const terrainElevationM = terrain[index].ele;
      if (terrainElevationM === undefined) continue;
      const fraction = (index - start + 1) / (end - start + 1);
      const ele = terrainElevationM + startOffsetM + fraction * (endOffsetM - startOffsetM);
      points ??= track.slice();
      points[index] = { ...track[index], ele };
      yield index / track.length;
    }
  }
  return points ?? track;
}
