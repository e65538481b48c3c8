import { isInsideRings } from '../geometry/rings';
import type { SlicedTask } from '../tasks/slicedTask';
import { groupFindings, type Finding } from './finding';
import { mapSamples, type SampleRange } from './sampleRanges';
import type { TileLookup } from './tileLookup';

/** A border often follows a path, and a line along it dips in by its own error. */
const MIN_CROSSING_M = 30;

/** Lists the wildlife sanctuaries that the route crosses. */
export function* listSanctuaryFindings(
  samples: readonly SampleRange[],
  findTile: TileLookup,
): SlicedTask<Finding[]> {
  const entries = yield* mapSamples(samples, (sample) =>
    (findTile(sample)?.sanctuaries ?? [])
      .filter(({ rings }) => isInsideRings(rings, sample))
      .map(({ name, closures }) => ({
        subject: {
          kind: 'sanctuary' as const,
          name,
          closures: closures.filter(({ mode }) => mode === 'foot'),
        },
        range: sample,
      })),
  );
  return groupFindings(entries.flat()).filter(({ lengthM }) => lengthM >= MIN_CROSSING_M);
}
