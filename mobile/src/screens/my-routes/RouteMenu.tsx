import type { RouteSummary } from '@forcella/core/model/route';
import { mdiEyeOffOutline, mdiEyeOutline, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportRow } from '../../components/library/ExportRow';
import { RenameRouteSheet } from '../../components/library/RenameRouteSheet';
import { ActionRow } from '../../components/ListRow';
import { ListSection } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import { createFittingCamera } from '../../map/createFittingCamera';

/** Keeps the route clear of the status bar and the Map tab's buttons. */
const MAP_PADDING = { top: 112, right: 80, bottom: 96 };

export function RouteMenu({ route, onClose }: { route: RouteSummary; onClose: () => void }) {
  const { t } = useTranslation();
  const { routes } = useStores();
  const navigation = useNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const deletion = useConfirmedDeletion();
  const setVisibility = useAsyncAction(async (isVisibleOnMap: boolean) => {
    await routes.updateRoute(route.id, { isVisibleOnMap });
    onClose();
    const camera = createFittingCamera(route.bounds, MAP_PADDING);
    if (isVisibleOnMap) navigation.navigate('Tabs', { screen: 'Map', params: { camera } });
  });

  if (isRenaming) return <RenameRouteSheet route={route} onClose={onClose} />;
  return (
    <Sheet title={route.name} onClose={onClose}>
      <ListSection>
        <ActionRow
          icon={mdiEyeOutline}
          title={t('routes.showOnMap')}
          onPress={() => setVisibility.runAction(true)}
        />
        {route.isVisibleOnMap && (
          <ActionRow
            icon={mdiEyeOffOutline}
            title={t('routes.hideFromMap')}
            onPress={() => setVisibility.runAction(false)}
          />
        )}
        <ActionRow
          icon={mdiPencilOutline}
          title={t('routes.rename')}
          subtitle={t('routes.renameHint')}
          onPress={() => setIsRenaming(true)}
        />
        <ExportRow request={{ title: route.name, routeIds: [route.id] }} onShared={onClose} />
        <ActionRow
          isDestructive
          icon={mdiTrashCanOutline}
          title={t('common.delete')}
          onPress={() => deletion.runAction(route)}
        />
      </ListSection>
    </Sheet>
  );
}
