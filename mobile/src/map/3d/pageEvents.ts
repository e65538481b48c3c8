import { coordinateSchema } from '@forcella/core/geometry/schemas';
import { z } from 'zod';
import { viewportSchema } from '../../views/viewportSchema';

const pageEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['started', 'rendered', 'failed', 'gestureStarted', 'tilesLoaded']) }),
  z.object({
    type: z.literal('tileFailed'),
    failure: z.object({
      sourceId: z.string(),
      address: z.object({ z: z.int(), x: z.int(), y: z.int() }),
      status: z.int().nullable(),
    }),
  }),
  z.object({ type: z.literal('viewportChanged'), viewport: viewportSchema }),
  z.object({ type: z.literal('longPressed'), coordinate: coordinateSchema }),
  z.object({
    type: z.literal('pressed'),
    press: z.object({
      coordinate: coordinateSchema,
      featureProperties: z.record(z.string(), z.unknown()).nullable(),
      featureCoordinate: coordinateSchema.optional(),
    }),
  }),
]);

/** A message from the 3D page to the app. */
export type PageEvent = z.infer<typeof pageEventSchema>;

/** Returns `null` for a message that is not an event. */
export function parsePageEvent(message: string): PageEvent | null {
  try {
    return pageEventSchema.parse(JSON.parse(message));
    // eslint-disable-next-line no-restricted-syntax -- The WebView can post messages of its own.
  } catch {
    return null;
  }
}
