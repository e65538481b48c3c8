import type { Tour } from '@forcella/core/api/tours';
import type { Formatter } from './formatter';

/** The server writes whole metres with digit grouping, and kilometres with at most one decimal. */
const GENERATED_QUANTITY = /(\d[\d.,]*)\u00a0(k?m)\b/g;

/** Converts the quantities of a generated description to the user's units. Editorial text is kept. */
export function formatTourDescription(
  { description, source }: Pick<Tour, 'description' | 'source'>,
  formatter: Formatter,
): string {
  if (source === 'editorial' || formatter.unitSystem === 'metric') return description;
  return description.replace(GENERATED_QUANTITY, (_quantity, numberText: string, unit: string) =>
    unit === 'km'
      ? formatter.formatDistance(Number(numberText.replace(',', '.')) * 1000)
      : formatter.formatElevation(Number(numberText.replace(/\D/g, ''))),
  );
}
