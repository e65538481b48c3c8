import { apiErrorSchema } from '@forcella/core/api/apiError';
import {
  routingErrorSchema,
  routeResponseSchema,
  type RouteRequest,
  type RouteResponse,
} from '@forcella/core/api/route';
import type { RoutingFailure } from '@forcella/core/planner/plan';
import { type HttpClient, HttpStatusError } from './httpClient';

/** Never rejects: a timeout, a server error and an invalid response all give `unavailable`. */
export async function requestRoute(
  http: HttpClient,
  request: RouteRequest,
  signal: AbortSignal,
): Promise<RouteResponse | RoutingFailure> {
  try {
    return await http.postJson('/route', request, routeResponseSchema, signal);
  } catch (error) {
    const body =
      error instanceof HttpStatusError ? apiErrorSchema.safeParse(error.body).data : undefined;
    return routingErrorSchema.safeParse(body?.error).data ?? { code: 'unavailable' };
  }
}
