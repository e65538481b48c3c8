import type { Bounds } from '../model/bounds';
import type { Track } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { getBounds, intersectsBounds } from './bounds';
import { simplifyLine } from './simplifyLine';

const MAX_SECTION_POINT_COUNT = 500;
/** 1 m is less than the width of a drawn line at the highest zoom. */
const TOLERANCE_M = 1;
/** The fraction of the points that is reserved for the sections outside the detail area. */
const OUTSIDE_FRACTION = 0.2;

/** An unbroken part of a track. It starts at the last point of the section before it. */
export interface TrackSection {
  points: Track;
  bounds: Bounds;
}

/** Cuts `track` into simplified sections for drawing. */
export function* createTrackSections(track: Track): SlicedTask<TrackSection[]> {
  const sections: TrackSection[] = [];
  for (let start = 0, end = 1; end <= track.length; end++) {
    const isSegmentEnd = end === track.length || track[end].isAfterBreak;
    if (!isSegmentEnd && end - start < MAX_SECTION_POINT_COUNT) continue;
    const points = simplifyLine(track.slice(start, end), TOLERANCE_M);
    if (points.length > 1) sections.push({ points, bounds: getBounds(points) });
    start = isSegmentEnd ? end : end - 1;
    yield end / track.length;
  }
  return sections;
}

/** Returns an area around `viewport` that stays the same during small pans and zooms. */
export function getDetailArea([west, south, east, north]: Bounds): Bounds {
  const cellDeg = 2 ** Math.floor(Math.log2(Math.max(east - west, north - south))) / 2;
  const roundDown = (degrees: number) => (Math.floor(degrees / cellDeg) - 1) * cellDeg;
  const roundUp = (degrees: number) => (Math.ceil(degrees / cellDeg) + 1) * cellDeg;
  return [roundDown(west), roundDown(south), roundUp(east), roundUp(north)];
}

export function countPoints(sections: readonly TrackSection[]): number {
  return sections.reduce((count, { points }) => count + points.length, 0);
}

/** Takes time in proportion to its result, unlike `thinTrack`, which has to look for breaks. */
function samplePoints(points: Track, stride: number): Track {
  if (stride <= 1) return points;
  const samples = [];
  for (let index = 0; index < points.length - 1; index += stride)
    samples.push(points[Math.floor(index)]);
  samples.push(points[points.length - 1]);
  return samples;
}

/**
 * Returns a function that thins any of `sections`, so that all of them have about `targetCount`
 * points together. Those in `detailArea` get most of the points.
 */
export function createSectionThinner(
  sections: readonly TrackSection[],
  detailArea: Bounds,
  targetCount: number,
): (section: TrackSection) => Track {
  const isInside = ({ bounds }: TrackSection) => intersectsBounds(bounds, detailArea);
  const insideCount = countPoints(sections.filter(isInside));
  const outsideCount = countPoints(sections) - insideCount;
  const outsideTargetCount = Math.min(
    outsideCount,
    Math.max(targetCount * OUTSIDE_FRACTION, targetCount - insideCount),
  );
  const insideStride = insideCount / (targetCount - outsideTargetCount);
  const outsideStride = outsideCount / outsideTargetCount;
  return (section) =>
    samplePoints(section.points, isInside(section) ? insideStride : outsideStride);
}
