import type { Coordinate } from '../model/track';
import { RADIANS_PER_DEGREE } from './angles';

/** WGS 84's rectifying radius times UTM's scale factor, and the terms of Krüger's series. */
const UTM_RADIUS_M = 6_367_449.146 * 0.9996;
const PLANE_TERMS = [8.377_321_6e-4, 5.905_9e-8];
const LATITUDE_TERMS = [3.356_551_5e-3, 6.571_9e-6];
const FALSE_EASTING_M = 500_000;

/** For the northern hemisphere. The error is below 1 m. */
export function convertUtm(zone: number, eastingM: number, northingM: number): Coordinate {
  const gridX = (eastingM - FALSE_EASTING_M) / UTM_RADIUS_M;
  const gridY = northingM / UTM_RADIUS_M;
  let [x, y] = [gridX, gridY];
  PLANE_TERMS.forEach((term, index) => {
    const order = 2 * (index + 1);
    x -= term * Math.cos(order * gridY) * Math.sinh(order * gridX);
    y -= term * Math.sin(order * gridY) * Math.cosh(order * gridX);
  });
  const conformalRad = Math.asin(Math.sin(y) / Math.cosh(x));
  const latRad = LATITUDE_TERMS.reduce(
    (sum, term, index) => sum + term * Math.sin(2 * (index + 1) * conformalRad),
    conformalRad,
  );
  return {
    lat: latRad / RADIANS_PER_DEGREE,
    lon: zone * 6 - 183 + Math.atan2(Math.sinh(x), Math.cos(y)) / RADIANS_PER_DEGREE,
  };
}

/** Takes LV03 or LV95, which differ by whole millions. The error is a few metres at most. */
export function convertSwissGrid(eastingM: number, northingM: number): Coordinate {
  const east = (eastingM % 1e6) / 1e6 - 0.6;
  const north = (northingM % 1e6) / 1e6 - 0.2;
  // swisstopo's approximation, in units of 10,000 arc seconds.
  const lat =
    16.9023892 +
    3.238272 * north -
    0.270978 * east ** 2 -
    0.002528 * north ** 2 -
    0.0447 * east ** 2 * north -
    0.014 * north ** 3;
  const lon =
    2.6779094 + east * (4.728982 + 0.791484 * north + 0.1306 * north ** 2 - 0.0436 * east ** 2);
  return { lat: lat / 0.36, lon: lon / 0.36 };
}
