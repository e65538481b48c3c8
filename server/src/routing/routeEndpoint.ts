import { routeRequestSchema } from '@forcella/core/api/route';
import { Router } from 'express';
import { CACHE_CONTROL } from '../http/cacheControl';
import { HttpError } from '../http/httpError';
import { parseRequest } from '../http/parseRequest';
import { planRoute, type RoutingDependencies } from './planRoute';

export function createRouteEndpoint(dependencies: RoutingDependencies): Router {
  return Router().post('/route', async (request, response) => {
    if (!request.is('json')) {
      throw new HttpError(400, 'invalidRequest', 'The body must be of type application/json');
    }
    const route = await planRoute(parseRequest(routeRequestSchema, request.body), dependencies);
    response.set('Cache-Control', CACHE_CONTROL.never).json(route);
  });
}
