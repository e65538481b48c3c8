import type { UnitSystem } from '@forcella/core/model/units';
import { LONG_UNIT_THRESHOLD, UNITS, type Formatter } from '../formatter';
import type { Localization } from '../localization';

type RoundingStep = [belowValue: number, step: number];

const ROUNDING_STEPS: Record<UnitSystem, RoundingStep[]> = {
  metric: [
    [50, 5],
    [200, 10],
  ],
  imperial: [[150, 10]],
};
const COARSEST_STEP = 50;

/** Returns metres or feet, no more precise than a GPS position and never 0. */
function roundToShortUnit(distanceM: number, unitSystem: UnitSystem): number {
  const value = distanceM / UNITS[unitSystem].shortM;
  const steps = ROUNDING_STEPS[unitSystem];
  const step = steps.find(([belowValue]) => value < belowValue)?.[1] ?? COARSEST_STEP;
  return Math.max(step, Math.round(value / step) * step);
}

/** Formats a distance that counts down, in steps that can be read at a glance. */
export function formatRoundedDistance(
  { formatDistance, unitSystem }: Formatter,
  distanceM: number,
): string {
  const shortValue = roundToShortUnit(distanceM, unitSystem);
  // Rounded twice, 2,240 m would be 2.3 km beside a remaining distance of 2.2 km.
  if (shortValue > LONG_UNIT_THRESHOLD) return formatDistance(distanceM);
  return formatDistance(shortValue * UNITS[unitSystem].shortM);
}

/** Speech engines misread unit symbols and regional separators, so neither is used. */
export function formatSpokenDistance(
  { t, formatter: { unitSystem } }: Localization,
  distanceM: number,
): string {
  const shortValue = roundToShortUnit(distanceM, unitSystem);
  if (shortValue < LONG_UNIT_THRESHOLD)
    return t(`guidance.speech.${unitSystem}.short`, { value: shortValue });
  const longValue = distanceM / UNITS[unitSystem].longM;
  const count = longValue < 10 ? Math.round(longValue * 10) / 10 : Math.round(longValue);
  const value = String(count).replace('.', t('guidance.speech.decimalSeparator'));
  return t(`guidance.speech.${unitSystem}.long`, { count, value });
}

export function formatSpokenAscent(
  { t, formatter: { unitSystem } }: Localization,
  ascentM: number,
): string {
  return t(`guidance.speech.${unitSystem}.ascent`, {
    value: roundToShortUnit(ascentM, unitSystem),
  });
}

/** Returns `text` after a phrase such as "in 50 metres". */
export function prependDistance(
  { t, formatter: { unitSystem } }: Localization,
  distanceM: number,
  text: string,
): string {
  return t(`guidance.speech.${unitSystem}.ahead`, {
    value: roundToShortUnit(distanceM, unitSystem),
    text,
  });
}
