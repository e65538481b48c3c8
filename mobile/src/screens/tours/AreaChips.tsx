import type { Bounds } from '@forcella/core/geometry/bounds';
import { mdiMapOutline, mdiNearMe } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocationRequest } from '../../hooks/useLocationRequest';
import { useStoreSelection } from '../../hooks/useStoreState';
import { useTourSearch } from './useTourSearch';

/** The server learns a position to about 500 m only. */
const STEPS_PER_DEGREE = 200;

function coarsenDegrees(degrees: number, round = Math.round): number {
  return round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

/** The map is often centred on the user. Zoomed out, it reaches beyond the antimeridian. */
function coarsenBounds([west, south, east, north]: Bounds): Bounds {
  return [
    coarsenDegrees(Math.max(west, -180), Math.floor),
    coarsenDegrees(south, Math.floor),
    coarsenDegrees(Math.min(east, 180), Math.ceil),
    coarsenDegrees(north, Math.ceil),
  ];
}

/** "Near me" and "In map area", which exclude each other. */
export function AreaChips() {
  const { t } = useTranslation();
  const { location, map, prompts } = useStores();
  const { filters, updateFilters } = useTourSearch();
  const mapBounds = useStoreSelection(map, ({ viewport }) => viewport?.bounds);
  const requestLocation = useLocationRequest();

  const searchNearby = useAsyncAction(async () => {
    if (!(await requestLocation('locate'))) return;
    const fix = await location.waitForFix();
    if (!fix) {
      prompts.showError(t('common.location.failed'));
      return;
    }
    updateFilters({
      near: { lat: coarsenDegrees(fix.lat), lon: coarsenDegrees(fix.lon) },
      bounds: undefined,
    });
  }, t('common.location.failed'));

  return (
    <>
      <Chip
        role="checkbox"
        icon={mdiNearMe}
        label={searchNearby.isRunning ? t('tours.filters.locating') : t('tours.filters.nearMe')}
        isSelected={filters.near !== undefined}
        onPress={() => (filters.near ? updateFilters({ near: undefined }) : searchNearby.run())}
      />
      {mapBounds && (
        <Chip
          role="checkbox"
          icon={mdiMapOutline}
          label={t('tours.filters.inMapArea')}
          isSelected={filters.bounds !== undefined}
          onPress={() =>
            updateFilters({
              near: undefined,
              bounds: filters.bounds ? undefined : coarsenBounds(mapBounds),
            })
          }
        />
      )}
    </>
  );
}
