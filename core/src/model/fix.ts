import type { Coordinate } from './track';

/** One position from the location sensor. A value that the sensor did not give is `null`. */
export interface Fix extends Coordinate {
  timestampMs: number;
  /** Radius of the horizontal 68% confidence circle. */
  accuracyM: number;
  /** Metres above sea level. */
  altitudeM: number | null;
  /** The 68% error of `altitudeM`. Absent if the phone reports none. */
  altitudeAccuracyM?: number;
  /** The air pressure. Absent if the barometer has no reading since the last fix. */
  pressureHpa?: number;
  speedMps: number | null;
  /** Direction of travel, clockwise from true north. */
  headingDeg: number | null;
}
