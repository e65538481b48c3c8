import type { Coordinate } from '@forcella/core/model/track';
import { mdiMagnify, mdiRedo, mdiUndo } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/theme';

/** The floating buttons below the header. */
export function PlanTools({ center }: { center?: Coordinate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { planner } = useStores();
  const { undoStack, redoStack } = useStoreState(planner);
  const insets = useSafeAreaInsets();
  const hasHistory = undoStack.length + redoStack.length > 0;

  return (
    <View style={[styles.column, { top: insets.top + MIN_TOUCH_SIZE + 2 * SPACING.sm }]}>
      <IconButton
        variant="floating"
        icon={mdiMagnify}
        label={t('places.search.label')}
        onPress={() => navigation.navigate('PlaceSearch', { origin: 'Planner', near: center })}
      />
      {hasHistory && (
        <IconButton
          variant="floating"
          icon={mdiUndo}
          label={t('planner.undo')}
          isDisabled={undoStack.length === 0}
          onPress={planner.undoEdit}
        />
      )}
      {redoStack.length > 0 && (
        <IconButton
          variant="floating"
          icon={mdiRedo}
          label={t('planner.redo')}
          onPress={planner.redoEdit}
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
