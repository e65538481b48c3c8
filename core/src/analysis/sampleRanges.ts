import type { RoutePart } from '../map-matching/routeParts';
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
