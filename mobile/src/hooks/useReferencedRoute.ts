import type { Route } from '@forcella/core/model/route';
import { getTourTrack } from '@forcella/core/tours/tourRecord';
import { useCallback } from 'react';
import { useStores } from '../context/AppContext';
import { type AsyncValue, useAsyncValue } from './useAsyncValue';

export type RouteReference = { routeId: string } | { tourId: string };
export type ReferencedRoute = Pick<Route, 'name' | 'activity' | 'track'>;

/** Loads the route or tour of `reference`, or `null` without one. */
export function useReferencedRoute(
  reference: RouteReference | undefined,
): AsyncValue<ReferencedRoute | null> {
  const { routes, tours } = useStores();
  return useAsyncValue(
    useCallback(async () => {
      if (!reference) return null;
      if ('tourId' in reference) {
        const tour = await tours.getTour(reference.tourId);
        return { name: tour.name, activity: tour.activity, track: getTourTrack(tour) };
      }
      const result = await routes.getRoute(reference.routeId);
      if (result.status !== 'found')
        throw new Error(`routeId ${reference.routeId} has status ${result.status}`);
      return result.value;
    }, [reference, routes, tours]),
  );
}
