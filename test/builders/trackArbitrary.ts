import fc from 'fast-check';

const createDecimalArbitrary = (min: number, max: number, scale: number) =>
  fc.integer({ min: min * scale, max: max * scale - 1 }).map((units) => units / scale);

const POINT_FIELDS = {
  lat: createDecimalArbitrary(-90, 90, 1e7),
  lon: createDecimalArbitrary(-180, 180, 1e7),
  ele: createDecimalArbitrary(-400, 8800, 100),
  timestampMs: fc.integer({ min: 0, max: Date.UTC(2100, 0) }),
};

/** Tracks anywhere on Earth, at the 1 cm precision that storage and GPX exports keep. */
export const trackArbitrary = fc
  .tuple(
    fc.record(POINT_FIELDS, { requiredKeys: ['lat', 'lon'] }),
    fc.array(
      fc.record(
        { ...POINT_FIELDS, isAfterBreak: fc.constant(true) },
        { requiredKeys: ['lat', 'lon'] },
      ),
      { minLength: 1 },
    ),
  )
  .map(([firstPoint, otherPoints]) => [firstPoint, ...otherPoints]);
