import { routeRequestSchema } from '@forcella/core/api/route';
import { Router } from 'express';
import { CACHE_CONTROL } from '../http/cacheControl';
import { parseRequest } from '../http/parseRequest';
import { planRoute, type RoutingDependencies } from './planRoute';

export function createRouteEndpoint(dependencies: RoutingDependencies): Router {
  return Router().post('/route', async (request, response) => {
    const route = await planRoute(parseRequest(routeRequestSchema, request.body), dependencies);
    response.set('Cache-Control', CACHE_CONTROL.never).json(route);
  });
}
