import { getDistanceM } from '@forcella/core/geometry/sphere';
import type { FoundPlace } from '@forcella/core/places/foundPlace';
import { mdiCloudOffOutline, mdiMagnify } from '@mdi/js';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ActionRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { getPlaceIcon } from '../../components/places/placeIcons';
import { useStores } from '../../context/AppContext';
import { useCurrentFix } from '../../hooks/usePosition';
import { useStoreState } from '../../hooks/useStoreState';
import { formatPlaceSummary } from '../../i18n/placeText';
import { SPACING } from '../../styles/theme';

interface PlaceResultsProps {
  onSelect: (place: FoundPlace) => void;
  onRetry: () => void;
}

export function PlaceResults({ onSelect, onRetry }: PlaceResultsProps) {
  const stores = useStores();
  const { t } = useStoreState(stores.localization);
  const { status, places } = useStoreState(stores.places);
  if (status === 'idle')
    return (
      <EmptyState
        icon={mdiMagnify}
        title={t('places.search.intro')}
        message={t('places.search.introHint')}
      />
    );
  if (status === 'loading' && places.length === 0) return <LoadingState />;
  return (
    <>
      <View style={styles.notices}>
        {status === 'offline' && (
          <Notice icon={mdiCloudOffOutline} message={t('places.search.offline')} />
        )}
        {status === 'failed' && (
          <Notice
            tone="warning"
            message={t('places.search.failed')}
            action={{ label: t('common.retry'), onPress: onRetry }}
          />
        )}
      </View>
      {places.length === 0 ? (
        <EmptyState
          icon={mdiMagnify}
          title={t('places.search.empty')}
          message={t('places.search.emptyHint')}
        />
      ) : (
        <PlaceList places={places} onSelect={onSelect} />
      )}
    </>
  );
}

function PlaceList({
  places,
  onSelect,
}: Pick<PlaceResultsProps, 'onSelect'> & { places: readonly FoundPlace[] }) {
  const localization = useStoreState(useStores().localization);
  const insets = useSafeAreaInsets();
  const fix = useCurrentFix();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      {places.map((place, index) => (
        <ActionRow
          key={index}
          icon={getPlaceIcon(place)}
          title={place.name}
          subtitle={formatPlaceSummary(localization, place)}
          onPress={() => onSelect(place)}
        >
          {fix && (
            <AppText variant="detail" color="textMuted">
              {localization.formatter.formatDistance(getDistanceM(fix, place))}
            </AppText>
          )}
        </ActionRow>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ notices: { paddingHorizontal: SPACING.md } });
