import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useTourSearch } from './useTourSearch';

/** `getScaleDistance` rounds these down to 10, 20, 50 and 200 km, or 5, 10, 50 and 100 miles. */
const RADIUS_LIMITS_M = [11_000, 22_000, 85_000, 220_000];
const DEFAULT_OPTION_INDEX = 1;

/** The radii of "Near me". `radiusM` is `undefined` while that filter is off. */
export function useRadiusOptions() {
  const { t } = useTranslation();
  const { getScaleDistance } = useFormatter();
  const { filters, updateFilters } = useTourSearch();
  const options = RADIUS_LIMITS_M.map(getScaleDistance).map(({ distanceM, text }) => ({
    value: distanceM,
    distance: text,
    label: t('tours.filters.within', { distance: text }),
  }));
  return {
    options,
    radiusM: filters.area?.kind === 'nearMe' ? filters.area.radiusM : undefined,
    defaultRadiusM: options[DEFAULT_OPTION_INDEX].value,
    setRadius: (radiusM: number) => updateFilters({ area: { kind: 'nearMe', radiusM } }),
  };
}
