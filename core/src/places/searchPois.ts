import type { Poi } from '../model/poi';
import type { Coordinate } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import type { FoundPlace } from './foundPlace';
import { createPlaceSearchText } from './placeRecord';
import { searchPlaces, type RankedFields } from './rankPlaces';

/** Leaves room for places above the keyboard. */
const MAX_POI_COUNT = 5;

/** Folding a name takes longer than searching it. */
const candidatesByPoi = new WeakMap<Poi, FoundPlace & RankedFields>();

export function* searchPois(
  pois: readonly Poi[],
  text: string,
  near?: Coordinate,
): SlicedTask<FoundPlace[]> {
  const candidates: (FoundPlace & RankedFields)[] = [];
  for (const poi of pois) {
    let candidate = candidatesByPoi.get(poi);
    if (!candidate) {
      candidate = {
        ...poi,
        kind: 'poi',
        importance: 0,
        searchText: createPlaceSearchText([poi.name]),
      };
      candidatesByPoi.set(poi, candidate);
      yield 0;
    }
    candidates.push(candidate);
  }
  return (yield* searchPlaces(candidates, text, near)).slice(0, MAX_POI_COUNT);
}
