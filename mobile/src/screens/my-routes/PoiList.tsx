import type { Poi } from '@forcella/core/model/poi';
import { mdiDotsVertical, mdiMapMarkerStarOutline, mdiMapOutline, mdiTrayArrowDown } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import { definePoiList } from './listDefinitions';
import { PoiBadge } from './PoiBadge';
import { PoiMenu } from './PoiMenu';
import { type LibraryListProps, SearchableList } from './SearchableList';

export function PoiList({ queryControl, notice, onImport }: LibraryListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pois } = useStoreState(useStores().pois);
  const [menuPoiId, setMenuPoiId] = useState<string | null>(null);
  const menuPoi = pois.find(({ id }) => id === menuPoiId);

  if (pois.length === 0) {
    return (
      <EmptyState
        icon={mdiMapMarkerStarOutline}
        title={t('routes.poi.empty')}
        message={t('routes.poi.emptyHint')}
      >
        <Button
          icon={mdiMapOutline}
          label={t('routes.poi.openMap')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
        />
        <Button
          variant="secondary"
          icon={mdiTrayArrowDown}
          label={t('routes.import.action')}
          onPress={onImport}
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
        items={pois}
        defineList={definePoiList}
        renderItem={(poi) => <PoiListItem poi={poi} onMenuOpened={setMenuPoiId} />}
      />
      {menuPoi && <PoiMenu poi={menuPoi} onClose={() => setMenuPoiId(null)} />}
    </>
  );
}

interface PoiListItemProps {
  poi: Poi;
  onMenuOpened: (poiId: string) => void;
}

const PoiListItem = memo(function PoiListItem({ poi, onMenuOpened }: PoiListItemProps) {
  const { id, name, category, note } = poi;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categoryName = t(`routes.poi.category.${category}`);
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('PoiEditor', { poiId: id })}
        style={styles.content}
      >
        <PoiBadge category={category} />
        <View style={styles.texts}>
          <AppText variant="subheading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="detail" color="textMuted" numberOfLines={2}>
            {note ? `${categoryName} · ${note}` : categoryName}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={mdiDotsVertical}
        color="textMuted"
        label={t('routes.moreActions', { name })}
        onPress={() => onMenuOpened(id)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    paddingRight: 0,
  },
  texts: { flex: 1 },
});
