import type { FilteredFix } from '../../location/locationFilter';
import type { Announcement } from '../announcements/announcement';
import type { OffRouteReminder } from '../announcements/offRouteReminder';
import type { GuidedRoute } from '../session/guidedRoute';
import type { Session } from '../session/session';
import type { ConnectorGuidance } from './connectorGuidance';
import type { SearchFailure } from './searchRules';

type ReroutingResult =
  | { status: 'searching' }
  /** The user is too far from the route to be on foot or on a bike. */
  | { status: 'distant' }
  | SearchFailure
  /** A muted connector is shown, but has not been announced, and neither are its turns. */
  | { status: 'found'; guidance: ConnectorGuidance; isMuted: boolean };

/** Exists while the user is away from the route, other than in one of its gaps. */
export interface Rerouting {
  /** It stays in use during the next search. */
  result: ReroutingResult;
  /** The latest usable fix, and the one at which `result` came. */
  lastFix: FilteredFix;
  resultFix: FilteredFix;
  isSearchDue: boolean;
  /** When a connector may next be announced. `null` is at once. */
  reminder: OffRouteReminder | null;
}

/** A route, the user's progress on it, and their way onto it. */
export interface ReroutedGuidance {
  route: GuidedRoute;
  session: Session;
  rerouting: Rerouting | null;
}

export interface ReroutingUpdate {
  rerouting: Rerouting | null;
  announcements: Announcement[];
}

export function getConnectorGuidance(rerouting: Rerouting | null): ConnectorGuidance | null {
  return rerouting?.result.status === 'found' ? rerouting.result.guidance : null;
}

/** Returns the line whose instructions apply now: the connector if there is one, or else the route. */
export function getActiveLeg(guidance: ReroutedGuidance): { route: GuidedRoute; session: Session } {
  const connecting = getConnectorGuidance(guidance.rerouting);
  return connecting ? { route: connecting.connector.route, session: connecting.session } : guidance;
}

/** Asks for a new search whose result is announced, after a request or a report of the user. */
export function requestSearch(rerouting: Rerouting | null): Rerouting | null {
  return (
    rerouting && {
      ...rerouting,
      result: { status: 'searching' },
      isSearchDue: true,
      reminder: null,
    }
  );
}

/** Repeats a failed search, as when tiles have arrived. */
export function retryFailedSearch(rerouting: Rerouting | null): Rerouting | null {
  return rerouting?.result.status === 'failed' ? { ...rerouting, isSearchDue: true } : rerouting;
}
