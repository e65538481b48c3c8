import { isOnSnow } from '@forcella/core/analysis/hazard';
import type { TourCategory } from '@forcella/core/api/tours';
import type { TourAttributes } from '../description/tourAttributes';
import type { NearbyLandmark } from './landmarks';

export const MAX_TRAILHEAD_OFFSET_M = 200;
const MIN_DAY_TOUR_MIN = 30;
const MAX_DAY_TOUR_MIN = 9 * 60;
/** Minimum durations of a one-way `route`: between trailheads, with a proper name, or neither. */
const MIN_CONNECTED_ROUTE_MIN = 90;
const MIN_NAMED_ROUTE_MIN = 3 * 60;
const MIN_ROUTE_MIN = 4 * 60;

function isClose(trailhead?: NearbyLandmark): boolean {
  return trailhead !== undefined && trailhead.offsetM <= MAX_TRAILHEAD_OFFSET_M;
}

function getMinRouteDurationMin({
  parking,
  stop,
  returnStop,
  hasProperName,
}: TourAttributes): number {
  if ((parking ?? stop) && returnStop) return MIN_CONNECTED_ROUTE_MIN;
  return hasProperName ? MIN_NAMED_ROUTE_MIN : MIN_ROUTE_MIN;
}

export function getTourCategory(attributes: TourAttributes): TourCategory {
  const { activity, durationMin, parking, stop } = attributes;
  // Few of these are round trips, so a category would put a distant one before all nearby ones.
  if (isOnSnow(activity) || activity === 'climbing') return 'route';
  if (attributes.isRoundTrip) {
    const fitsDay = durationMin >= MIN_DAY_TOUR_MIN && durationMin <= MAX_DAY_TOUR_MIN;
    return fitsDay && (isClose(parking) || isClose(stop)) ? 'dayTour' : 'route';
  }
  return durationMin >= getMinRouteDurationMin(attributes) ? 'route' : 'segment';
}
