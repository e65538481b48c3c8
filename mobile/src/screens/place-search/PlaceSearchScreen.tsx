import type { FoundPlace } from '@forcella/core/places/foundPlace';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../../components/Row';
import { BackButton } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useStores } from '../../context/AppContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoreSelection } from '../../hooks/useStoreState';
import { SPACING } from '../../styles/theme';
import type { StackRouteProps } from '../screenParams';
import { PlaceResults } from './PlaceResults';

/** The limit is 1,000 characters, because the field also accepts map URLs. */
const MAX_TEXT_LENGTH = 1000;

export function PlaceSearchScreen({ route }: StackRouteProps<'PlaceSearch'>) {
  const { origin, near } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { places } = useStores();
  const text = useStoreSelection(places, (state) => state.text);
  const isOnline = useIsOnline();
  useEffect(() => places.startSearch(places.getState().text, near), [places, near, isOnline]);
  useEffect(() => places.endSearch, [places]);

  function showPlace(place: FoundPlace): void {
    Keyboard.dismiss();
    if (origin === 'Planner') navigation.navigate('Planner', { place }, { pop: true, merge: true });
    else navigation.navigate('Tabs', { screen: 'Map', params: { place } }, { pop: true });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <Row gap={SPACING.xs} style={styles.header}>
        <BackButton />
        <SearchField
          autoFocus
          label={t('places.search.label')}
          value={text}
          maxLength={MAX_TEXT_LENGTH}
          onChangeText={(newText) => places.startSearch(newText, near)}
        />
      </Row>
      <PlaceResults onSelect={showPlace} onRetry={() => places.startSearch(text, near)} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingVertical: SPACING.sm, paddingLeft: SPACING.xs, paddingRight: SPACING.md },
});
