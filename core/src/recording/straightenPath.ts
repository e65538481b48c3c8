import { simplifyLine } from '../geometry/simplifyLine';
import { getDistanceM, interpolateCoordinate } from '../geometry/sphere';
import type { Coordinate } from '../model/track';

/** A bend counts once it leaves the straight line by this many error radii. */
const BEND_RADII = 1;
/** Drift during a halt also bends the line, but in legs shorter than this many error radii. */
const MIN_LEG_RADII = 2;

export interface Sample extends Coordinate {
  timeSec: number;
}

/** Returns the indices of the first sample, of the bends that drift cannot explain, and of the last. */
export function findBendIndices(samples: readonly Sample[], errorRadiusM: number): number[] {
  const minLegM = MIN_LEG_RADII * errorRadiusM;
  const lastSample = samples[samples.length - 1];
  const bends = [samples[0]];
  for (const sample of simplifyLine(samples, BEND_RADII * errorRadiusM)) {
    const legsM = [bends[bends.length - 1], lastSample].map((end) => getDistanceM(end, sample));
    if (Math.min(...legsM) >= minLegM) bends.push(sample);
  }
  return [...bends, lastSample].map((sample) => samples.indexOf(sample));
}

/** Returns a position for each sample, on the straight legs between the bends. */
export function straightenPath(
  samples: readonly Sample[],
  bendIndices: readonly number[],
): Coordinate[] {
  let legIndex = 0;
  return samples.map(({ timeSec }, index) => {
    if (index > bendIndices[legIndex + 1]) legIndex++;
    const start = samples[bendIndices[legIndex]];
    const end = samples[bendIndices[legIndex + 1]];
    const share = (timeSec - start.timeSec) / (end.timeSec - start.timeSec);
    return interpolateCoordinate(start, end, share);
  });
}
