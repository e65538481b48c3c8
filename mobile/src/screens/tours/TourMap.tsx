import { TOUR_PAGE_SIZE, type TourSummary } from '@forcella/core/api/tours';
import { getBounds } from '@forcella/core/geometry/bounds';
import { getTourTrack } from '@forcella/core/tours/tourRecord';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useStores } from '../../context/AppContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { createFittingCamera } from '../../map/createFittingCamera';
import { createEndpointOverlay, createLineOverlay } from '../../map/overlays/lineOverlay';
import { TrailMap } from '../../map/TrailMap';
import { SPACING } from '../../styles/theme';
import { SearchNotice } from './SearchNotice';
import { TourCard } from './TourCard';
import { createTourOverlays, TOUR_LAYER_IDS } from './tourOverlays';
import { useTourSearch } from './useTourSearch';

/** Fits the first page, so that a further page does not move the map. */
function useResultCamera(tours: readonly TourSummary[]) {
  const [west, south, east, north] = getBounds(
    tours.slice(0, TOUR_PAGE_SIZE).flatMap(({ outline }) => outline),
  );
  return useMemo(() => createFittingCamera([west, south, east, north]), [west, south, east, north]);
}

/** Draws the tour's outline until its exact line has loaded. */
function useSelectionOverlays(tour: TourSummary | undefined) {
  const { getTour } = useStores().tours;
  const details = useAsyncValue(useCallback(async () => tour && getTour(tour.id), [tour, getTour]));
  const loadedTour = details.status === 'loaded' ? details.value : undefined;
  return useMemo(() => {
    if (!tour) return [];
    const track = loadedTour ? getTourTrack(loadedTour) : tour.outline;
    return [createLineOverlay('route', track), createEndpointOverlay('endpoints', track)];
  }, [tour, loadedTour]);
}

function MapSummary() {
  const { t } = useTranslation();
  const { status, tours, nextCursor, loadNextPage } = useTourSearch();
  return (
    <>
      <SearchNotice />
      <Row>
        <AppText variant="detail" color="textMuted" style={styles.hint}>
          {t('tours.list.mapHint', { count: tours.length })}
        </AppText>
        {nextCursor !== null && status !== 'nextPageFailed' && (
          <Button
            label={t('tours.list.more')}
            variant="secondary"
            isLoading={status === 'loading'}
            onPress={loadNextPage}
          />
        )}
      </Row>
    </>
  );
}

/** The results on a map, with the card of the tapped one. There must be at least one. */
export function TourMap() {
  const { tours, userPosition } = useTourSearch();
  const [selectedId, setSelectedId] = useState<unknown>();
  const selectedTour = tours.find(({ id }) => id === selectedId);
  const selectionOverlays = useSelectionOverlays(selectedTour);
  const resultOverlays = useMemo(
    () =>
      createTourOverlays(
        tours.filter((tour) => tour !== selectedTour),
        selectedTour !== undefined,
      ),
    [tours, selectedTour],
  );
  return (
    <>
      <TrailMap
        camera={useResultCamera(tours)}
        overlays={[...resultOverlays, ...selectionOverlays]}
        isRotationLocked
        pressableLayerIds={TOUR_LAYER_IDS}
        onPress={({ featureProperties }) => setSelectedId(featureProperties?.tourId)}
      />
      <View style={styles.footer}>
        {selectedTour ? <TourCard tour={selectedTour} origin={userPosition} /> : <MapSummary />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, gap: SPACING.sm },
  hint: { flex: 1 },
});
