import type { Unsubscribe } from '../../stores/observable';

export interface CompassService {
  /** Reports where the top of the phone points, clockwise from north. Silent with no sensor. */
  watchHeading: (onHeading: (headingDeg: number) => void) => Unsubscribe;
}
