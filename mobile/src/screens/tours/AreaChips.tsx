import { mdiMapOutline, mdiNearMe } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocationRequest } from '../../hooks/useLocationRequest';
import { useStoreSelection } from '../../hooks/useStoreState';
import { useRadiusOptions } from './useRadiusOptions';
import { useTourSearch } from './useTourSearch';

/** "Near me" and "In map area", which exclude each other. */
export function AreaChips() {
  const { t } = useTranslation();
  const { location, map, prompts } = useStores();
  const { filters, updateFilters } = useTourSearch();
  const { defaultRadiusM, setRadius } = useRadiusOptions();
  const hasViewport = useStoreSelection(map, ({ viewport }) => viewport !== null);
  const requestLocation = useLocationRequest();
  const isNearMe = filters.area?.kind === 'nearMe';
  const isMapArea = filters.area?.kind === 'mapArea';

  const searchNearby = useAsyncAction(async () => {
    if (!(await requestLocation('locate'))) return;
    if (await location.waitForFix()) setRadius(defaultRadiusM);
    else prompts.showError(t('common.location.failed'));
  }, t('common.location.failed'));

  return (
    <>
      <Chip
        role="checkbox"
        icon={mdiNearMe}
        label={searchNearby.isRunning ? t('tours.filters.locating') : t('tours.filters.nearMe')}
        isSelected={isNearMe}
        onPress={() => (isNearMe ? updateFilters({ area: undefined }) : searchNearby.runAction())}
      />
      {hasViewport && (
        <Chip
          role="checkbox"
          icon={mdiMapOutline}
          label={t('tours.filters.inMapArea')}
          isSelected={isMapArea}
          onPress={() => updateFilters({ area: isMapArea ? undefined : { kind: 'mapArea' } })}
        />
      )}
    </>
  );
}
