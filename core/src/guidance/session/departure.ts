import { z } from 'zod';
import { coordinateSchema } from '../../geometry/schemas';
import { getDistanceM } from '../../geometry/sphere';
import type { ProgressState } from '../progress/progressState';
import type { GuidedRoute } from './guidedRoute';

/** The user has set out once they are this far from where they joined the route. */
const DEPARTURE_DISTANCE_M = 100;
const END_RADIUS_M = 50;

/** Until the user is `underway`, they are offered the other direction. */
export const departureSchema = z.discriminatedUnion('stage', [
  z.object({ stage: z.literal('approaching') }),
  z.object({ stage: z.literal('joined'), position: coordinateSchema, distanceAlongM: z.number() }),
  z.object({ stage: z.literal('underway') }),
]);
export type Departure = z.infer<typeof departureSchema>;

export function updateDeparture(departure: Departure, progress: ProgressState): Departure {
  const { snappedPosition: position, distanceAlongM } = progress;
  if (departure.stage === 'underway' || !position) return departure;
  if (departure.stage === 'approaching') return { stage: 'joined', position, distanceAlongM };
  const hasSetOut = getDistanceM(departure.position, position) >= DEPARTURE_DISTANCE_M;
  return hasSetOut ? { stage: 'underway' } : departure;
}

/** Whether the user joined the route at its end, where only the other direction makes sense. */
export function isStartingAtEnd(
  { routeIndex: { totalDistanceM } }: GuidedRoute,
  { departure }: { departure: Departure },
): boolean {
  const endM = Math.max(totalDistanceM - END_RADIUS_M, totalDistanceM / 2);
  return departure.stage === 'joined' && departure.distanceAlongM > endM;
}
