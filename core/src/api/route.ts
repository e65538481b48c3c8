import { z } from 'zod';
import { coordinateSchema } from '../geometry/schemas';
import { ROUTING_PROFILES, type RoutingProfile } from '../model/activity';
import { gradesSchema, gradeSchema } from '../model/grades';
import { LIMITS } from '../ways/difficulty';
import { closureSchema } from '../ways/way';

const MAX_REQUEST_WAYPOINT_COUNT = 25;
/** A waypoint with no usable way within this distance is refused. */
export const MAX_SNAP_DISTANCE_M = 500;
/** Limits the straight line between two consecutive waypoints. */
export const MAX_LEG_DISTANCE_M: Record<RoutingProfile, number> = {
  hike: 50_000,
  mtb: 100_000,
  road: 150_000,
};
/** Limits the sum of the straight lines in one request. */
export const MAX_REQUEST_DISTANCE_M = 300_000;

/** The body of `POST /route`. */
export const routeRequestSchema = z
  .object({
    profile: z.enum(ROUTING_PROFILES),
    waypoints: z.array(coordinateSchema).min(2).max(MAX_REQUEST_WAYPOINT_COUNT),
    /** The hardest grade that the route may have. Defaults to the profile's `DEFAULT_LIMITS`. */
    limit: gradeSchema.optional(),
    /** The day whose closures the route avoids. Defaults to the server's today. */
    date: z.iso.date().nullish(),
  })
  .superRefine(({ profile, limit }, context) => {
    if (limit === undefined || LIMITS[profile].includes(limit)) return;
    const message = `must be one of ${LIMITS[profile].join(', ')} for ${profile}, received ${limit}`;
    context.addIssue({ code: 'custom', path: ['limit'], message });
  });
export type RouteRequest = z.infer<typeof routeRequestSchema>;

export const routeResponseSchema = z.object({
  track: z.array(coordinateSchema.extend({ ele: z.number().optional() })).min(1),
  distanceM: z.number(),
  /** `null`, as are the next two, unless the elevation data covers the whole track. */
  ascentM: z.number().nullable(),
  descentM: z.number().nullable(),
  durationSec: z.number().nullable(),
  grades: gradesSchema,
  gradeDistancesM: z.partialRecord(gradeSchema, z.number()),
  /** Where each requested waypoint joins the track, and how far it was moved to get there. */
  waypoints: z.array(z.object({ trackIndex: z.int().min(0), snapDistanceM: z.number() })),
});
export type RouteResponse = z.infer<typeof routeResponseSchema>;

const ROUTING_ERROR_CODES = ['noPathNearby', 'noConnection', 'legTooLong'] as const;

/** The `error` of a 422 response. For a leg, `waypointIndex` is the waypoint at its end. */
export const routingErrorSchema = z.object({
  code: z.enum(ROUTING_ERROR_CODES),
  waypointIndex: z.int().min(0),
  /** Present if the leg exists on days without this closure. */
  closure: closureSchema.optional(),
});
export type RoutingError = z.infer<typeof routingErrorSchema>;
