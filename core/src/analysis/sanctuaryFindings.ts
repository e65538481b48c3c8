import { isInsideRings } from '../geometry/rings';
import type { JunctionTile, Sanctuary } from '../junctions/junctionTile';
import type { Activity } from '../model/activity';
import type { SlicedTask } from '../tasks/slicedTask';
import { isClosureActive } from '../ways/closures';
import { createFindings, groupRanges, type Finding, type FindingSubject } from './finding';
import { isOnSnow } from './hazard';
import { intersectRanges, mergeRanges, sumLengthsM, type DistanceRange } from './ranges';
import { mapSamples, type SampleRange } from './sampleRanges';
import { createTileLookup } from './tileLookup';

/** A crossing of less than 30 m is ignored as the position error of a path along the border. */
const MIN_CROSSING_M = 30;

/** An entry ban is listed once for each travel mode, with the same period. */
function createSubject({ name, closures }: Sanctuary): FindingSubject {
  return { kind: 'sanctuary', name, closures: closures.filter(({ mode }) => mode === 'foot') };
}

/** Lists the wildlife sanctuaries that the route crosses: all on snow, else those closed on `date`. */
export function* listSanctuaryFindings(
  samples: readonly SampleRange[],
  tiles: readonly JunctionTile[],
  { activity, date, window }: { activity: Activity; date: string; window: DistanceRange },
): SlicedTask<Finding[]> {
  const isRelevant = ({ closures }: Sanctuary) =>
    isOnSnow(activity) || closures.some((closure) => isClosureActive(closure, date));
  if (!tiles.some(({ sanctuaries }) => sanctuaries.some(isRelevant))) return [];
  const findTile = createTileLookup(tiles);
  const entries = yield* mapSamples(samples, (sample) =>
    (findTile(sample)?.sanctuaries ?? [])
      .filter((sanctuary) => isRelevant(sanctuary) && isInsideRings(sanctuary.rings, sample))
      .map((sanctuary) => ({ subject: createSubject(sanctuary), range: sample })),
  );
  return groupRanges(entries.flat())
    .filter(({ ranges }) => sumLengthsM(mergeRanges(ranges)) >= MIN_CROSSING_M)
    .flatMap(({ subject, ranges }) =>
      createFindings(subject, intersectRanges(mergeRanges(ranges), [window])),
    );
}
