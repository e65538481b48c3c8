import type { Activity } from '@forcella/core/model/activity';

/** By the value of a relation's `route` tag. */
export const ACTIVITIES_BY_ROUTE = new Map<string, Activity>([
  ['hiking', 'hiking'],
  ['foot', 'walking'],
  ['walking', 'walking'],
  ['running', 'running'],
  ['fitness_trail', 'running'],
  ['nordic_walking', 'nordicWalking'],
  ['mtb', 'mountainBiking'],
  ['bicycle', 'cycling'],
  ['via_ferrata', 'climbing'],
  ['climbing', 'climbing'],
]);

/** The values of the `route` tag that the import loads. */
export const ROUTE_VALUES = [...ACTIVITIES_BY_ROUTE.keys(), 'piste', 'ski'];
