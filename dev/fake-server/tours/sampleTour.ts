import type { TourRecordInput } from '@forcella/core/tours/tourRecord';
import type { PlaceId } from '../../sample-region/network/places';

export interface SampleTour extends Pick<
  TourRecordInput,
  'activity' | 'difficulty' | 'name' | 'description'
> {
  via: PlaceId[];
  rating?: [average: number, count: number];
}
