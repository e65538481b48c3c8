import type { Coordinate, Track, TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { hasTravelTimes } from './measuredTimes';
import { findOutliers } from './outliers';
import { createPositionSeries } from './positionSeries';

const PLACEHOLDER_TOLERANCE_DEG = 0.001;
/** A track that stays within this many degrees of 0,0 or a pole is really there. */
const PLACEHOLDER_RADIUS_DEG = 4;

/** Splits `track` at its breaks, except those beside a segment of a single point. */
function splitIntoLines(track: Track): Track[] {
  const startsSegment = (index: number) => index === track.length || track[index].isAfterBreak;
  const lines: Track[] = [];
  let startIndex = 0;
  for (let index = 2; index < track.length; index++) {
    if (!track[index].isAfterBreak || startsSegment(index - 1) || startsSegment(index + 1))
      continue;
    lines.push(track.slice(startIndex, index));
    startIndex = index;
  }
  lines.push(track.slice(startIndex));
  return lines;
}

/** A break before a removed point moves to the next point that stays. */
function removePoints(track: Track, isRemoved: (point: TrackPoint) => boolean): Track {
  const points: TrackPoint[] = [];
  let isAfterBreak = false;
  track.forEach((point) => {
    isAfterBreak = points.length > 0 && (isAfterBreak || point.isAfterBreak === true);
    if (isRemoved(point)) return;
    const { isAfterBreak: hadBreak = false } = point;
    if (isAfterBreak === hadBreak) points.push(point);
    else points.push(setBreak(point, isAfterBreak));
    isAfterBreak = false;
  });
  return points;
}

function setBreak(point: TrackPoint, isAfterBreak: boolean): TrackPoint {
  const copy: TrackPoint = { ...point, isAfterBreak: true };
  if (!isAfterBreak) delete copy.isAfterBreak;
  return copy;
}

const isNearPlaceholder = ({ lat, lon }: Coordinate, radiusDeg: number) =>
  lat * lat + lon * lon < radiusDeg * radiusDeg || lat > 90 - radiusDeg || lat < radiusDeg - 90;
const isPlaceholder = (point: Coordinate) => isNearPlaceholder(point, PLACEHOLDER_TOLERANCE_DEG);
const isElsewhere = (point: Coordinate) => !isNearPlaceholder(point, PLACEHOLDER_RADIUS_DEG);

/** Removes outliers, and the 0,0 or 90,180 that a receiver writes with no fix. */
export function* cleanPositions(rawTrack: Track): SlicedTask<Track> {
  const hasPlaceholders = rawTrack.some(isPlaceholder) && rawTrack.some(isElsewhere);
  const track = hasPlaceholders ? removePoints(rawTrack, isPlaceholder) : rawTrack;
  const hasTimes = hasTravelTimes(track);
  const outliers = new Set<TrackPoint>();
  for (const line of splitIntoLines(track)) {
    const indexes = yield* findOutliers(createPositionSeries(line, hasTimes));
    indexes.forEach((index) => outliers.add(line[index]));
  }
  return outliers.size === 0 ? track : removePoints(track, (point) => outliers.has(point));
}
