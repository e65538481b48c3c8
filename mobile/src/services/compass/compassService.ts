import type { Unsubscribe } from '../../events/observable';

export interface CompassService {
  /** Reports where the top of the phone points, clockwise from north. Silent with no sensor. */
  watchHeading: (onHeading: (headingDeg: number) => void) => Unsubscribe;
}
