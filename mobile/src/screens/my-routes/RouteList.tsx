import {
  mdiDotsVertical,
  mdiEyeOutline,
  mdiMapMarkerPath,
  mdiTrayArrowDown,
  mdiVectorPolylinePlus,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LineCard } from '../../components/LineCard';
import { useStores } from '../../context/AppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useStoreState } from '../../hooks/useStoreState';
import { decodeOutline, type StoredSummary } from '../../stores/routes/routeDocuments';
import { defineRouteList } from './listDefinitions';
import { RouteMenu } from './RouteMenu';
import { type LibraryListProps, SearchableList } from './SearchableList';

export function RouteList({ queryControl, notice, onImport }: LibraryListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { summaries } = useStoreState(useStores().routes);
  const [menuRouteId, setMenuRouteId] = useState<string | null>(null);
  const menuRoute = summaries.find(({ id }) => id === menuRouteId);

  if (summaries.length === 0) {
    return (
      <EmptyState icon={mdiMapMarkerPath} title={t('routes.empty')}>
        <Button icon={mdiTrayArrowDown} label={t('routes.import.action')} onPress={onImport} />
        <Button
          variant="secondary"
          icon={mdiVectorPolylinePlus}
          label={t('routes.plan')}
          onPress={() => navigation.navigate('Planner')}
        />
        {notice}
      </EmptyState>
    );
  }
  return (
    <>
      <SearchableList
        {...queryControl}
        notice={notice}
        items={summaries}
        defineList={defineRouteList}
        renderItem={(summary) => <RouteListItem summary={summary} onMenuOpened={setMenuRouteId} />}
      />
      {menuRoute && <RouteMenu route={menuRoute} onClose={() => setMenuRouteId(null)} />}
    </>
  );
}

interface RouteListItemProps {
  summary: StoredSummary;
  onMenuOpened: (routeId: string) => void;
}

const RouteListItem = memo(function RouteListItem({ summary, onMenuOpened }: RouteListItemProps) {
  const { id, name, type, isVisibleOnMap, createdAtMs } = summary;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  return (
    <LineCard
      line={{ ...summary, outline: decodeOutline(summary) }}
      onPress={() => navigation.navigate('RouteDetail', { routeId: id })}
      action={
        <IconButton
          icon={mdiDotsVertical}
          color="textMuted"
          label={t('routes.moreActions', { name })}
          onPress={() => onMenuOpened(id)}
        />
      }
    >
      <Badge label={t(`routes.type.${type}`)} />
      <AppText variant="caption" color="textMuted">
        {formatDate(createdAtMs)}
      </AppText>
      {isVisibleOnMap && <Badge tone="success" icon={mdiEyeOutline} label={t('routes.onMap')} />}
    </LineCard>
  );
});
