import { isStartingAtEnd } from '@forcella/core/guidance/session/departure';
import { getInstruction, type Instruction } from '@forcella/core/guidance/session/instruction';
import type { LocationAccess } from '../../services/permissions/permissionService';
import type { ActiveGuidance } from './guidanceState';

/** The one thing that the user most needs to know now. */
export type Situation =
  | ({ kind: 'instruction' } & Instruction)
  | { kind: 'approaching' | 'offRoute'; distanceM: number; bearingDeg: number }
  | { kind: 'accessLost'; access: Exclude<LocationAccess, 'granted'> }
  | { kind: 'locating' | 'signalLost' | 'wrongDirection' | 'atEnd' }
  | { kind: 'arrived'; name: string };

export function getSituation(
  { route, session, target, fix, reception }: ActiveGuidance,
  access: LocationAccess,
): Situation {
  const { status, directionToRoute, snappedPosition } = session.progress;
  if (status === 'arrived') return { kind: 'arrived', name: target.name };
  if (access !== 'granted') return { kind: 'accessLost', access };
  if (reception === 'signalLost') return { kind: 'signalLost' };
  if (!fix || (!directionToRoute && !snappedPosition)) return { kind: 'locating' };
  if (directionToRoute) {
    const { distanceM, bearingDeg } = directionToRoute;
    return { kind: status === 'offRoute' ? 'offRoute' : 'approaching', distanceM, bearingDeg };
  }
  if (status === 'wrongDirection') return { kind: 'wrongDirection' };
  if (isStartingAtEnd(route, session)) return { kind: 'atEnd' };
  return { kind: 'instruction', ...getInstruction(route, session) };
}
