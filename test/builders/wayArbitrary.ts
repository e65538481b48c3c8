import {
  ACCESS_VALUES,
  CAI_GRADES,
  DEFAULT_WAY,
  SURFACES,
  TRAFFIC_LEVELS,
  TRAVEL_MODES,
  VISIBILITIES,
  WAY_KINDS,
} from '@forcella/core/ways/way';
import fc from 'fast-check';

const text = fc.string({ unit: 'grapheme' });
const createGrade = (min, max) => fc.option(fc.integer({ min, max }));
export const closuresArbitrary = fc.array(
  fc.record({
    mode: fc.constantFrom(...TRAVEL_MODES),
    firstDay: text,
    lastDay: text,
    weekdays: fc.option(fc.array(fc.nat(6), { minLength: 1 })),
  }),
  { maxLength: 2 },
);
const flagKeys = Object.keys(DEFAULT_WAY).filter((key) => typeof DEFAULT_WAY[key] === 'boolean');
export const wayArbitrary = fc.record({
  ...Object.fromEntries(flagKeys.map((key) => [key, fc.boolean()])),
  kind: fc.constantFrom(...WAY_KINDS),
  name: fc.option(text),
  hikingRouteNumber: fc.option(text),
  cyclingRouteNumber: fc.option(text),
  surface: fc.constantFrom(null, ...SURFACES),
  traffic: fc.constantFrom(...TRAFFIC_LEVELS),
  visibility: fc.constantFrom(null, ...VISIBILITIES),
  sacGrade: createGrade(1, 6),
  caiGrade: fc.constantFrom(null, ...CAI_GRADES),
  mtbGrade: createGrade(0, 6),
  mtbUphillGrade: createGrade(0, 5),
  viaFerrataGrade: createGrade(0, 6),
  uiaaGrade: createGrade(1, 12),
  footAccess: fc.constantFrom(...ACCESS_VALUES),
  bikeAccess: fc.constantFrom(...ACCESS_VALUES),
  closures: closuresArbitrary,
});
