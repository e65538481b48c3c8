import type { FoundPlace } from '@forcella/core/places/foundPlace';
import { mdiDirections } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { Button } from '../../components/Button';
import { PlaceCard } from '../../components/places/PlaceCard';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocationRequest } from '../../hooks/useLocationRequest';
import { formatPlaceName } from '../../i18n/placeText';

interface MapPlaceCardProps extends Pick<ViewProps, 'onLayout'> {
  place: FoundPlace;
  onClose: () => void;
}

export function MapPlaceCard({ place, ...cardProps }: MapPlaceCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localization, location } = useStores();
  const requestLocation = useLocationRequest();

  const planTrip = useAsyncAction(async () => {
    if (!(await requestLocation('locate'))) return;
    const from = await location.waitForFix();
    if (!from) throw new Error('waitForFix returned null after FIRST_FIX_TIMEOUT_MS');
    const name = formatPlaceName(localization.getState(), place);
    if (navigation.isFocused()) navigation.navigate('Planner', { trip: { from, to: place, name } });
  }, t('common.location.failed'));

  return (
    <PlaceCard
      {...cardProps}
      place={place}
      onAddToPlan={() => navigation.navigate('Planner', { addedPoint: place })}
    >
      <Button
        icon={mdiDirections}
        label={t('places.routeHere')}
        isLoading={planTrip.isRunning}
        onPress={planTrip.runAction}
      />
    </PlaceCard>
  );
}
