import type { Coordinate } from '@forcella/core/model/track';
import { mdiCrosshairsGps, mdiMagnify, mdiRedo, mdiUndo } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import { LayersButton } from '../../map/layers/LayersButton';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/theme';

/** The floating buttons below the header. */
export function PlanTools({ center, onLocate }: { center?: Coordinate; onLocate: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { planner } = useStores();
  const { undoStack, redoStack } = useStoreState(planner);
  const insets = useSafeAreaInsets();
  const hasHistory = undoStack.length + redoStack.length > 0;

  return (
    <View style={[styles.column, { top: insets.top + MIN_TOUCH_SIZE + 2 * SPACING.sm }]}>
      <Row>
        <IconButton
          variant="floating"
          icon={mdiMagnify}
          label={t('places.search.label')}
          onPress={() => navigation.navigate('PlaceSearch', { origin: 'Planner', near: center })}
        />
        <LayersButton />
        <IconButton
          variant="floating"
          icon={mdiCrosshairsGps}
          label={t('map.locate')}
          onPress={onLocate}
        />
      </Row>
      {hasHistory && (
        <IconButton
          variant="floating"
          icon={mdiUndo}
          label={t('planner.undo')}
          isDisabled={undoStack.length === 0}
          onPress={planner.undo}
        />
      )}
      {redoStack.length > 0 && (
        <IconButton
          variant="floating"
          icon={mdiRedo}
          label={t('planner.redo')}
          onPress={planner.redo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    right: 12,
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
