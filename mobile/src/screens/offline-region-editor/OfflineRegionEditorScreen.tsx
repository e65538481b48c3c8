import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import { mdiAlertCircleOutline } from '@mdi/js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/Screen';
import { useStores } from '../../context/AppContext';
import { type ReferencedRoute, useReferencedRoute } from '../../hooks/useReferencedRoute';
import { createFittingCamera } from '../../map/createFittingCamera';
import { createLineOverlay } from '../../map/overlays/lineOverlay';
import { useDefaultCamera } from '../../map/useDefaultCamera';
import type { StackRouteProps } from '../screenParams';
import { findUnusedName } from './findUnusedName';
import { RegionEditor } from './RegionEditor';
import { INITIAL_SELECTION } from './selection';

/** The region reaches 1,500 m beyond the route, to cover deviations and escape routes. */
const ROUTE_MARGIN_M = 1500;

export function OfflineRegionEditorScreen({
  route: { params },
}: StackRouteProps<'OfflineRegionEditor'>) {
  const { t } = useTranslation();
  const route = useReferencedRoute(params);
  const tourId = params && 'tourId' in params ? params.tourId : undefined;
  if (route.status === 'loaded')
    return route.value ? (
      <RouteRegionEditor route={route.value} tourId={tourId} />
    ) : (
      <MapRegionEditor />
    );

  return (
    <StackScreen title={t('offline.editor.title')}>
      {route.status === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState icon={mdiAlertCircleOutline} title={t('offline.editor.routeFailed')}>
          <Button label={t('common.retry')} onPress={route.retryLoad} />
        </EmptyState>
      )}
    </StackScreen>
  );
}

function RouteRegionEditor({
  route: { name, track },
  tourId,
}: {
  route: ReferencedRoute;
  tourId?: string;
}) {
  const camera = useMemo(
    () => createFittingCamera(expandBounds(getBounds(track), ROUTE_MARGIN_M), INITIAL_SELECTION),
    [track],
  );
  const overlays = useMemo(() => [createLineOverlay('route', track)], [track]);
  return <RegionEditor defaultName={name} tourId={tourId} camera={camera} overlays={overlays} />;
}

function MapRegionEditor() {
  const { t } = useTranslation();
  const { regions } = useStores();
  const [defaultName] = useState(() =>
    findUnusedName(regions.getState().regions, (number) =>
      t('offline.editor.defaultName', { number }),
    ),
  );
  return <RegionEditor defaultName={defaultName} camera={useDefaultCamera()} />;
}
