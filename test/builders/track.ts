import { offsetCoordinate } from '@forcella/core/geometry/sphere';
import type { Fix } from '@forcella/core/model/fix';
import type { Coordinate, TrackPoint } from '@forcella/core/model/track';

export const ORIGIN: Coordinate = { lat: 46.5, lon: 11.5 };

/** Metres from `ORIGIN`, with an optional elevation. */
export type LocalPoint = [eastM: number, northM: number, ele?: number];

export function createPoint([eastM, northM, ele]: LocalPoint): TrackPoint {
  const coordinate = offsetCoordinate(ORIGIN, eastM, northM);
  return ele === undefined ? coordinate : { ...coordinate, ele };
}

function interpolateLocalPoint(from: LocalPoint, to: LocalPoint, fraction: number): LocalPoint {
  const interpolateValue = (start: number, end: number) => start + (end - start) * fraction;
  const ele =
    from[2] === undefined || to[2] === undefined ? undefined : interpolateValue(from[2], to[2]);
  return [interpolateValue(from[0], to[0]), interpolateValue(from[1], to[1]), ele];
}

/** Creates a track through `vertices`, with points at most `spacingM` apart. */
export function createTrack(vertices: LocalPoint[], spacingM = Infinity): TrackPoint[] {
  return vertices.flatMap((from, index) => {
    const to = vertices.at(index + 1);
    if (!to) return [createPoint(from)];
    const stepCount = Math.max(
      1,
      Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / spacingM),
    );
    return Array.from({ length: stepCount }, (_, step) =>
      createPoint(step === 0 ? from : interpolateLocalPoint(from, to, step / stepCount)),
    );
  });
}

export function createFix(overrides: Partial<Fix> = {}): Fix {
  return {
    ...ORIGIN,
    timestampMs: 0,
    accuracyM: 5,
    altitudeM: null,
    speedMps: null,
    headingDeg: null,
    ...overrides,
  };
}

export function createStationaryFix({ lat, lon, ele }: TrackPoint): Fix {
  return createFix({ lat, lon, altitudeM: ele ?? null, speedMps: 0 });
}
