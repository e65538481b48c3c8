import type { FoundPlace } from '@forcella/core/places/foundPlace';
import { appendPoint } from '@forcella/core/planner/editPlan';
import { mdiVectorPolylinePlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { PlaceCard } from '../../components/places/PlaceCard';
import { useStores } from '../../context/AppContext';

interface PlanPlaceCardProps extends Pick<ViewProps, 'onLayout'> {
  place: FoundPlace;
  onAdded: () => void;
  onClose: () => void;
}

export function PlanPlaceCard({ onAdded, ...cardProps }: PlanPlaceCardProps) {
  const { t } = useTranslation();
  const { planner } = useStores();
  const insets = useSafeAreaInsets();

  function addPlace(): void {
    planner.editPlan((plan, mode) => appendPoint(plan, cardProps.place, mode));
    cardProps.onClose();
    onAdded();
  }

  return (
    <PlaceCard {...cardProps} bottomInset={insets.bottom}>
      <Button icon={mdiVectorPolylinePlus} label={t('places.addToPlan')} onPress={addPlace} />
    </PlaceCard>
  );
}
