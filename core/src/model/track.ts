/** A WGS 84 position in degrees. */
export interface Coordinate {
  lat: number;
  lon: number;
}

export interface TrackPoint extends Coordinate {
  /** Elevation in metres above sea level. */
  ele?: number;
  timestampMs?: number;
  /**
   * Set on the first point after a GPX segment break or a recording pause. The jump from the
   * previous point adds no distance, ascent or time.
   */
  isAfterBreak?: true;
}

export type Track = readonly TrackPoint[];

/** Splits `track` at its breaks. Every returned segment has at least one point. */
export function splitAtBreaks(track: Track): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  for (const point of track) {
    if (point.isAfterBreak || segments.length === 0) segments.push([point]);
    else segments[segments.length - 1].push(point);
  }
  return segments;
}

/** Returns `track` from end to start, with its breaks between the same points and no timestamps. */
export function reverseTrack(track: Track): TrackPoint[] {
  const reversedTrack: TrackPoint[] = [];
  for (let index = track.length - 1; index >= 0; index--) {
    const { lat, lon, ele } = track[index];
    const point: TrackPoint = { lat, lon };
    if (ele !== undefined) point.ele = ele;
    if (index + 1 < track.length && track[index + 1].isAfterBreak) point.isAfterBreak = true;
    reversedTrack.push(point);
  }
  return reversedTrack;
}
