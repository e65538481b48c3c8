import type { LocationAccess, Reception } from '../../location/availability';
import { isStartingAtEnd } from '../progress/progressQueries';
import { getAwayDisplayState, type AwayDisplayState } from '../rerouting/awayDisplayState';
import type { ReroutedGuidance } from '../rerouting/reroutingState';
import { getInstruction, type Instruction } from './instruction';

/** The one thing that the user most needs to know now. The banner and the notification show it. */
export type GuidanceDisplayState =
  | ({ kind: 'instruction' } & Instruction)
  | AwayDisplayState
  | { kind: 'accessLost'; access: Exclude<LocationAccess, 'granted'> }
  | { kind: 'locating' | 'signalLost' | 'wrongDirection' | 'atEnd' }
  | { kind: 'arrived'; name: string };

interface RunningGuidance extends ReroutedGuidance {
  target: { name: string };
  reception: Reception;
}

export function getDisplayState(
  { route, session, rerouting, target, reception }: RunningGuidance,
  access: LocationAccess,
): GuidanceDisplayState {
  const { progress } = session;
  if (progress.status === 'arrived') return { kind: 'arrived', name: target.name };
  if (access !== 'granted') return { kind: 'accessLost', access };
  if (reception === 'signalLost') return { kind: 'signalLost' };
  switch (progress.status) {
    case 'locating':
    case 'wrongDirection':
      return { kind: progress.status };
    case 'approaching':
    case 'offRoute':
      return getAwayDisplayState(route.routeIndex, progress, rerouting, session.isRetracing);
    case 'onRoute':
      return isStartingAtEnd(route.routeIndex, progress)
        ? { kind: 'atEnd' }
        : { kind: 'instruction', ...getInstruction(route, session) };
  }
}
