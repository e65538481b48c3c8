import { boundsSchema, coordinateSchema } from '@forcella/core/geometry/schemas';
import { z } from 'zod';

export const viewportSchema = z.object({
  center: coordinateSchema,
  zoom: z.number(),
  bearingDeg: z.number(),
  pitchDeg: z.number(),
  bounds: boundsSchema,
});
