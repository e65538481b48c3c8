import type { Tour } from '@forcella/core/api/tours';
import {
  createTourRecord,
  localizeTour,
  type LocalizedText,
  type TourRecord,
  type TourRecordInput,
} from '@forcella/core/tours/tourRecord';
import { createTrack } from './track';

type TourOverrides = Partial<Omit<TourRecordInput, 'name'>> & { name?: string | LocalizedText };

/** Creates a hike of 4 km with 300 m of ascent, unless `overrides` say otherwise. */
export function createCatalogTour({
  name = 'Lake trail',
  ...overrides
}: TourOverrides = {}): TourRecord {
  return createTourRecord({
    id: 't1',
    source: 'editorial',
    name: typeof name === 'string' ? { de: name, en: name, it: name } : name,
    description: { de: 'Zum See.', en: 'To the lake.', it: 'Al lago.' },
    activity: 'hiking',
    difficulty: 'easy',
    track: createTrack(
      [
        [0, 0, 1000],
        [0, 4000, 1300],
      ],
      200,
    ),
    ...overrides,
  });
}

export function createTour(overrides: TourOverrides = {}): Tour {
  return localizeTour(createCatalogTour(overrides), 'en');
}
