import { coordinateSchema } from '@forcella/core/geometry/schemas';
import { z } from 'zod';

export const momentSchema = coordinateSchema.extend({
  id: z.string(),
  timestampMs: z.number(),
  photoFileName: z.string().optional(),
  note: z.string(),
  isPositionUncertain: z.literal(true).optional(),
});
