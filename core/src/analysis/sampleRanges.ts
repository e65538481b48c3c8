import type { RoutePart } from '../guidance/map-matching/routeParts';
import { locateValue } from '../math/locateValue';
import type { Coordinate } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import type { DistanceRange } from './ranges';

const SAMPLES_PER_SLICE = 100;

/** A sample of the map matching, with the stretch of the route that is closest to it. */
export interface SampleRange extends Coordinate, DistanceRange {}

/** The ranges cover the part with no gap, one for each of its samples. */
export function listSampleRanges({ samples, corners }: RoutePart): SampleRange[] {
  const partEndM = corners[corners.length - 1].distanceAlongM;
  let endM = samples[0].distanceAlongM;
  return samples.map(({ lat, lon, distanceAlongM }, index) => {
    const startM = endM;
    const isLast = index === samples.length - 1;
    endM = isLast ? partEndM : (distanceAlongM + samples[index + 1].distanceAlongM) / 2;
    return { lat, lon, startM, endM };
  });
}

/** Returns the samples within `ranges`, cut to their limits. */
export function clipSamples(
  samples: readonly SampleRange[],
  ranges: readonly DistanceRange[],
): SampleRange[] {
  const startsM = samples.map(({ startM }) => startM);
  const clippedSamples: SampleRange[] = [];
  for (const range of ranges) {
    let index = locateValue(startsM, range.startM).fromIndex;
    for (; index < samples.length && startsM[index] < range.endM; index++) {
      const { lat, lon } = samples[index];
      const startM = Math.max(samples[index].startM, range.startM);
      const endM = Math.min(samples[index].endM, range.endM);
      if (startM < endM) clippedSamples.push({ lat, lon, startM, endM });
    }
  }
  return clippedSamples;
}

export function* mapSamples<Result>(
  samples: readonly SampleRange[],
  mapSample: (sample: SampleRange) => Result,
): SlicedTask<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < samples.length; index++) {
    if (index % SAMPLES_PER_SLICE === 0) yield index / samples.length;
    results.push(mapSample(samples[index]));
  }
  return results;
}
