import type { Poi } from '@forcella/core/model/poi';
import { mdiEyeOutline, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ExportRow } from '../../components/library/ExportRow';
import { ActionRow } from '../../components/ListRow';
import { ListSection } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';

const MAP_ZOOM = 15;

export function PoiMenu({ poi, onClose }: { poi: Poi; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useConfirmedDeletion();

  function showOnMap(): void {
    onClose();
    const camera = { center: { lat: poi.lat, lon: poi.lon }, zoom: MAP_ZOOM };
    navigation.navigate('Tabs', { screen: 'Map', params: { camera } });
  }

  function openEditor(): void {
    onClose();
    navigation.navigate('PoiEditor', { poiId: poi.id });
  }

  return (
    <Sheet title={poi.name} onClose={onClose}>
      <ListSection>
        <ActionRow icon={mdiEyeOutline} title={t('routes.showOnMap')} onPress={showOnMap} />
        <ActionRow icon={mdiPencilOutline} title={t('routes.poi.edit')} onPress={openEditor} />
        <ExportRow request={{ title: poi.name, waypoints: [poi] }} onShared={onClose} />
        <ActionRow
          isDestructive
          icon={mdiTrashCanOutline}
          title={t('common.delete')}
          onPress={() => deletion.runAction(poi)}
        />
      </ListSection>
    </Sheet>
  );
}
