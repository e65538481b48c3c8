import type { Tour } from '@forcella/core/api/tours';
import { getTourTrack } from '@forcella/core/tours/tourRecord';
import {
  mdiBookmarkCheck,
  mdiBookmarkPlusOutline,
  mdiCheckCircle,
  mdiDownloadOutline,
  mdiProgressDownload,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTourDownloadStatus } from '../../hooks/useTourDownloadStatus';
import { useStoreSelection } from '../../hooks/useStoreState';

interface TourAction {
  icon: string;
  label: string;
  onPress: () => void;
}

/** Saves the tour to My Routes, or opens the route that was saved from it. */
export function useSaveAction(tour: Tour): TourAction {
  const { t } = useTranslation();
  const { routes, prompts } = useStores();
  const navigation = useNavigation();
  const { id, name, activity } = tour;
  const routeId = useStoreSelection(
    routes,
    ({ summaries }) => summaries.find((route) => route.sourceTourId === id)?.id,
  );
  const save = useAsyncAction(async () => {
    await routes.saveRoute({
      name,
      activity,
      type: 'saved',
      sourceTourId: id,
      track: getTourTrack(tour),
    });
    prompts.showSuccess(t('tours.detail.saved'));
  });

  return routeId
    ? {
        icon: mdiBookmarkCheck,
        label: t('tours.detail.openSaved'),
        onPress: () => navigation.navigate('RouteDetail', { routeId }),
      }
    : { icon: mdiBookmarkPlusOutline, label: t('tours.detail.save'), onPress: save.runAction };
}

/** Downloads the tour, or removes its download. */
export function useDownloadAction(tour: Tour): TourAction {
  const { t } = useTranslation();
  const { tours, prompts } = useStores();
  const status = useTourDownloadStatus(tour.id);
  const download = useAsyncAction(async () => {
    const { hasAllTiles } = await tours.downloadTour(tour);
    if (hasAllTiles) prompts.showSuccess(t('tours.download.finished'));
    else prompts.showError(t('tours.download.withoutJunctions'));
  });
  const removal = useAsyncAction(async () => {
    const isConfirmed = await prompts.showConfirmDialog({
      title: t('tours.download.removeTitle'),
      message: t('tours.download.removeMessage', { name: tour.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await tours.downloads.removeTour(tour.id);
  });

  if (status !== 'none' && !download.isRunning) {
    const icon = status === 'complete' ? mdiCheckCircle : mdiProgressDownload;
    return { icon, label: t('tours.download.remove'), onPress: removal.runAction };
  }
  return {
    icon: mdiDownloadOutline,
    label: download.isRunning ? t('tours.download.running') : t('tours.download.start'),
    onPress: download.runAction,
  };
}
