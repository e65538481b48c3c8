import type { Route } from '@forcella/core/model/route';
import {
  mdiEyeOutline,
  mdiPencilOutline,
  mdiTrashCanOutline,
  mdiVectorPolylineEdit,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportRow } from '../../components/library/ExportRow';
import { RenameRouteSheet } from '../../components/library/RenameRouteSheet';
import { ActionRow, LinkRow, SwitchRow } from '../../components/ListRow';
import { OfflineRows } from '../../components/offline/OfflineRows';
import { ListSection } from '../../components/Section';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import { ShadowPlannerRow } from '../line-detail/ShadowPlannerRow';

export function RouteActions({ route }: { route: Route }) {
  const { t } = useTranslation();
  const { routes } = useStores();
  const navigation = useNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const routeId = route.id;
  const setVisibility = useAsyncAction((isVisibleOnMap: boolean) =>
    routes.updateRoute(routeId, { isVisibleOnMap }),
  );
  const deletion = useConfirmedDeletion(() => navigation.goBack());

  return (
    <>
      <ListSection>
        <SwitchRow
          icon={mdiEyeOutline}
          title={t('routes.showOnMap')}
          value={route.isVisibleOnMap}
          onChange={setVisibility.runAction}
        />
        <OfflineRows track={route.track} source={{ routeId }} />
        <ShadowPlannerRow source={{ routeId }} />
      </ListSection>
      <ListSection>
        <LinkRow
          icon={mdiVectorPolylineEdit}
          title={t('routes.detail.edit')}
          onPress={() => navigation.navigate('Planner', { routeId })}
        />
        <ActionRow
          icon={mdiPencilOutline}
          title={t('routes.rename')}
          subtitle={t('routes.renameHint')}
          onPress={() => setIsRenaming(true)}
        />
        <ExportRow request={{ title: route.name, routeIds: [routeId] }} />
        <ActionRow
          isDestructive
          icon={mdiTrashCanOutline}
          title={t('common.delete')}
          onPress={() => deletion.runAction(route)}
        />
      </ListSection>
      {isRenaming && <RenameRouteSheet route={route} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
