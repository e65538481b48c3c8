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
  { departure, progress }: { departure: Departure; progress: ProgressState },
): boolean {
  const hasJoinedAtEnd =
    departure.stage === 'joined' && departure.distanceAlongM > totalDistanceM - END_RADIUS_M;
  // On a loop, the user may walk on from the end to the start.
  return hasJoinedAtEnd && progress.distanceAlongM > totalDistanceM / 2;
}
