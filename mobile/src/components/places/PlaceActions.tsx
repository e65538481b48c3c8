import type { PoiCategory } from '@forcella/core/model/poi';
import type { FoundPlace } from '@forcella/core/places/foundPlace';
import { copyCoordinate } from '@forcella/core/planner/plan';
import {
  mdiCompassOutline,
  mdiMapMarkerPlusOutline,
  mdiPencilOutline,
  mdiVectorPolylinePlus,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStores } from '../../context/AppContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

const POI_CATEGORIES: Partial<Record<FoundPlace['kind'], PoiCategory>> = {
  peak: 'viewpoint',
  viewpoint: 'viewpoint',
  hut: 'hut',
  shelter: 'hut',
  water: 'water',
  parking: 'parking',
};

/** The `radiusM` of the tour search, for kinds whose coordinate is the centre of a large area. */
const PASSING_RADII_M: Partial<Record<FoundPlace['kind'], number>> = {
  city: 3000,
  town: 1500,
  village: 600,
  hamlet: 300,
  lake: 600,
  glacier: 600,
};

interface PlaceActionsProps {
  place: FoundPlace;
  name: string;
  /** Absent where adding is the card's main action. */
  onAddToPlan?: () => void;
}

export function PlaceActions({ place, name, onAddToPlan }: PlaceActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const coordinate = copyCoordinate(place);
  const category = POI_CATEGORIES[place.kind];
  const { search } = useStores().tours;

  function showTours(): void {
    const isPublic = place.kind !== 'poi' && place.kind !== 'point';
    search.resetFilters({
      area: { kind: 'via', name, ...coordinate, radiusM: PASSING_RADII_M[place.kind], isPublic },
    });
    navigation.navigate('Tabs', { screen: 'Tours' }, { pop: true });
  }

  return (
    <Row gap={SPACING.xs} style={styles.row}>
      {onAddToPlan && (
        <Action icon={mdiVectorPolylinePlus} label={t('places.addToPlan')} onPress={onAddToPlan} />
      )}
      {place.kind === 'poi' ? (
        <Action
          icon={mdiPencilOutline}
          label={t('routes.poi.editTitle')}
          onPress={() => navigation.navigate('PoiEditor', { poiId: place.id })}
        />
      ) : (
        <Action
          icon={mdiMapMarkerPlusOutline}
          label={t('places.saveAsPoi')}
          onPress={() => navigation.navigate('PoiEditor', { coordinate, name, category })}
        />
      )}
      <Action icon={mdiCompassOutline} label={t('places.passingTours')} onPress={showTours} />
    </Row>
  );
}

function Action({ icon, label, onPress }: { icon: string; label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Icon path={icon} color="secondary" />
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  action: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.xs,
  },
  label: { textAlign: 'center' },
});
