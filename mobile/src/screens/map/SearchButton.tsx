import { mdiMagnify } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useStores } from '../../context/AppContext';
import { createStyleHook } from '../../styles/createStyleHook';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/theme';

/** Looks like a search field, and opens the search around the map's centre. */
export const SearchButton = memo(function SearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { map } = useStores();
  const styles = useStyles();
  const openSearch = () =>
    navigation.navigate('PlaceSearch', { origin: 'Map', near: map.getState().viewport?.center });
  return (
    <Touchable onPress={openSearch} style={styles.button}>
      <Icon path={mdiMagnify} color="secondary" />
      <AppText color="textMuted" style={styles.label}>
        {t('places.search.label')}
      </AppText>
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevated,
    boxShadow: FLOATING_SHADOW,
  },
  label: { flex: 1 },
}));
