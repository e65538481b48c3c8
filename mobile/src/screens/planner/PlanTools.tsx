import { mdiCrosshairsGps, mdiRedo, mdiUndo } from '@mdi/js';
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
export function PlanTools({ onLocate }: { onLocate: () => void }) {
  const { t } = useTranslation();
  const { planner } = useStores();
  const { undoStack, redoStack } = useStoreState(planner);
  const insets = useSafeAreaInsets();
  const hasHistory = undoStack.length + redoStack.length > 0;

  return (
    <View style={[styles.column, { top: insets.top + MIN_TOUCH_SIZE + 2 * SPACING.sm }]}>
      <Row>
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
