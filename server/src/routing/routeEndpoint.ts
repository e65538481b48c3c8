import { routeRequestSchema } from '@forcella/core/api/route';
import { Router } from 'express';
import { CACHE_CONTROL } from '../http/cacheControl';
import { createFairQueue } from '../http/fairQueue';
import { HttpError } from '../http/httpError';
import { parseRequest } from '../http/parseRequest';
import { createRequester } from '../http/requester';
import { planRoute, type RoutingDependencies } from './planRoute';

/** A route can need several searches. With few routes in progress, it waits only once for all. */
export const MAX_CONCURRENT_ROUTES = 12;

export function createRouteEndpoint(dependencies: RoutingDependencies): Router {
  const enqueueRoute = createFairQueue(MAX_CONCURRENT_ROUTES);
  return Router().post('/route', async (request, response) => {
    if (!request.is('json')) {
      throw new HttpError(400, 'invalidRequest', 'The body must be of type application/json');
    }
    const routeRequest = parseRequest(routeRequestSchema, request.body);
    const route = await enqueueRoute(
      () => planRoute(routeRequest, dependencies),
      createRequester(request, response),
    );
    response.set('Cache-Control', CACHE_CONTROL.never).json(route);
  });
}
